import { expect, test } from "@jest/globals";

import { MINUTE_MS } from "@/domain/days";
import { deleteAttack, updateAttack } from "@/services/database/diary/attackWrites";
import {
  ATTACK,
  attackOn,
  editAttack,
  goOffline,
  inCloud,
  notesOn,
  sharedAttack,
  sync,
  zoneOf,
} from "@/testing/cloudKit/scenario";

const apart = async () => {
  const scene = await sharedAttack();
  await sync(scene.phone);
  goOffline(scene.phone, scene.tablet);
  scene.clock.leap(1000);
  return scene;
};

test.each(["earlier", "later"])(
  "the later edit wins when the %s one syncs first",
  async (first) => {
    const { clock, phone, tablet, id } = await apart();
    await editAttack(phone, id, { notes: "earlier" });
    clock.leap(1);
    await editAttack(tablet, id, { notes: "later" });
    await (first === "earlier" ? sync(phone, tablet, phone) : sync(tablet, phone, tablet));
    expect([await notesOn(phone), await notesOn(tablet)]).toEqual([["later"], ["later"]]);
  },
);

test("of two edits with one stamp, the one already in iCloud stays", async () => {
  const { phone, tablet, id } = await apart();
  await editAttack(phone, id, { notes: "phone" });
  await editAttack(tablet, id, { notes: "tablet" });
  await sync(phone, tablet, phone);
  expect([await notesOn(phone), await notesOn(tablet)]).toEqual([["phone"], ["phone"]]);
});

test.each([
  ["an edit after a delete revives the attack", -500, ["edited"]],
  ["a delete after an edit removes the attack", 500, []],
])("%s", async (_, deleteSkewMs, notes) => {
  const { phone, tablet, id } = await apart();
  phone.clockSkewMs = deleteSkewMs;
  await deleteAttack(phone.database, id);
  await editAttack(tablet, id, { notes: "edited" });
  await sync(phone, tablet, phone);
  expect([await notesOn(phone), await notesOn(tablet)]).toEqual([notes, notes]);
});

test("a row with no unsent change takes iCloud's version even if that is older", async () => {
  const { world, clock, phone, id } = await apart();
  const older = { ...inCloud(world)[id], updatedAt: 1, data: { ...ATTACK, notes: "older" } };
  zoneOf(world).put(id, JSON.stringify(older), clock.now);
  await sync(phone);
  expect(await notesOn(phone)).toEqual(["older"]);
});

test.each(["fetchRecords", "modifyRecords"])(
  "a later edit that lands just before this device's %s is not overwritten",
  async (call) => {
    const { clock, phone, tablet, id } = await apart();
    await editAttack(phone, id, { notes: "earlier" });
    phone.connection.once(call, { delayBefore: 500 });
    await sync(phone);
    clock.leap(1);
    await editAttack(tablet, id, { notes: "later" });
    await sync(tablet);
    await clock.advance(MINUTE_MS);
    expect([await notesOn(phone), await notesOn(tablet)]).toEqual([["later"], ["later"]]);
  },
);

test("a form opened before a pull saves only the field that was typed in", async () => {
  const { phone, tablet, id } = await apart();
  const opened = { ...ATTACK, doses: [] };
  await editAttack(phone, id, { severity: 9 });
  await sync(phone, tablet);
  await updateAttack(tablet.database, id, opened, { ...opened, notes: "typed" });
  await sync(tablet, phone);
  expect(await attackOn(phone, id)).toMatchObject({ severity: 9, notes: "typed" });
});

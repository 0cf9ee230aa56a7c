import { describe, expect, test } from "@jest/globals";

import { HOUR_MS, MINUTE_MS } from "@/domain/days";
import { deleteAttack, endAttack } from "@/services/database/diary/attackWrites";
import { addPeriod, updatePeriod } from "@/services/database/diary/periodWrites";
import { renameTag, setTagArchived } from "@/services/database/diary/tagWrites";
import { MARKER_ID, encodeMarker } from "@/services/sync/payload";
import {
  ATTACK,
  DOSE,
  attackOn,
  editApart,
  editAttack,
  editDose,
  goOffline,
  inCloud,
  notesOn,
  phoneAndTablet,
  recordsOn,
  replacedOn,
  sharedAttack,
  sync,
  syncingDevice,
  tagsOn,
  zoneOf,
} from "@/testing/cloudKit/scenario";
import { drain } from "@/testing/VirtualClock";

const expectOnBoth = async ({ phone, tablet }, fields) => {
  expect(await recordsOn(phone)).toContainEqual(expect.objectContaining(fields));
  expect(await recordsOn(tablet)).toEqual(await recordsOn(phone));
  expect([await replacedOn(phone), await replacedOn(tablet)]).toEqual([[], []]);
};

describe.each(["phone", "tablet"])("with the %s first to sync, both edits stay", (first) => {
  test("an attack's end and a note", async () => {
    const { id, ...scene } = await sharedAttack({ endAt: null });
    const edits = {
      tablet: (device) => editAttack(device, id, { notes: "a note" }),
      phone: (device) => endAttack(device.database, { id, endAt: ATTACK.endAt }),
    };
    await editApart(scene, edits, first);
    await expectOnBoth(scene, { endAt: ATTACK.endAt, notes: "a note" });
  });

  test("a dose's amount and its relief", async () => {
    const { id, ...scene } = await sharedAttack({ doses: [{ ...DOSE, id: "" }] });
    const edits = {
      tablet: (device) => editDose(device, id, { dose: "100 mg" }),
      phone: (device) => editDose(device, id, { relief: 2 }),
    };
    await editApart(scene, edits, first);
    await expectOnBoth(scene, { dose: "100 mg", relief: 2 });
  });

  test("a period's two dates", async () => {
    const scene = await phoneAndTablet();
    const dates = { startDate: "2026-05-02", endDate: null };
    const id = await addPeriod(scene.phone.database, dates);
    const edit = (changes) => (device) =>
      updatePeriod(device.database, [id], { ...dates, ...changes });
    const [start, end] = [{ startDate: "2026-05-01" }, { endDate: "2026-05-06" }];
    await editApart(scene, { tablet: edit(start), phone: edit(end) }, first);
    await expectOnBoth(scene, { ...start, ...end });
  });

  test("a tag's new name and its archiving", async () => {
    const scene = await phoneAndTablet();
    const [tag] = await tagsOn(scene.phone);
    const edits = {
      tablet: (device) => renameTag(device.database, tag, "zigzags"),
      phone: (device) => setTagArchived(device.database, tag, true),
    };
    await editApart(scene, edits, first);
    await expectOnBoth(scene, { name: "zigzags", archived: true });
  });

  test("symptoms added and removed on each", async () => {
    const { id, ...scene } = await sharedAttack({ symptomIds: ["a", "b", "c"] });
    const edit = (symptomIds) => (device) => editAttack(device, id, { symptomIds });
    await editApart(scene, { tablet: edit(["b", "c", "d"]), phone: edit(["a", "c", "e"]) }, first);
    await expectOnBoth(scene, { id });
    expect((await attackOn(scene.phone, id)).symptomIds.sort()).toEqual(["c", "d", "e"]);
  });
});

test("a merge does not outrank a delete that a third device made after both edits", async () => {
  const { id, ...scene } = await sharedAttack();
  const third = await syncingDevice(scene.world);
  goOffline(third);
  third.clockSkewMs = 2500;
  await deleteAttack(third.database, id);
  const edit = (changes) => (device) => editAttack(device, id, changes);
  await editApart(scene, { tablet: edit({ severity: 1 }), phone: edit({ notes: "a note" }) });
  await sync(third, scene.phone);
  expect(await notesOn(scene.phone)).toEqual([]);
});

describe("a push that was stored although its answer was lost", () => {
  const unanswered = async () => {
    const scene = await sharedAttack();
    scene.phone.connection.once("modifyRecords", { code: "serverResponseLost", afterCommit: true });
    await editAttack(scene.phone, scene.id, { severity: 9 });
    goOffline(scene.phone);
    return scene;
  };

  test.each([
    ["changed again", 2],
    ["changed back", ATTACK.severity],
  ])("is no rival to the value that another device then %s", async (_, severity) => {
    const scene = await unanswered();
    await scene.clock.advance(MINUTE_MS);
    for (const notes of ["one", "two"])
      await editAttack(scene.tablet, scene.id, { severity, notes });
    await sync(scene.phone, scene.tablet);
    await expectOnBoth(scene, { severity, notes: "two" });
  });

  test("is known by its content where the first release has dropped the receipts", async () => {
    const scene = await unanswered();
    const zone = zoneOf(scene.world);
    const { diaryId } = JSON.parse(zone.records.get(MARKER_ID).payload);
    zone.put(MARKER_ID, encodeMarker({ diaryId, nonce: "plain" }), scene.clock.now);
    await editAttack(scene.phone, scene.id, { severity: 3 });
    await sync(scene.phone, scene.tablet);
    await expectOnBoth(scene, { severity: 3 });
  });
});

test.each(["phone", "tablet"])(
  "after a key reset that the %s answers first, the later version stands with no notice",
  async (first) => {
    const scene = await sharedAttack({ notes: "old" });
    const { world, clock, cloud, phone, tablet, id } = scene;
    goOffline(tablet);
    await clock.advance(HOUR_MS);
    await editAttack(phone, id, { notes: "new" });
    cloud.loseZone("own", "keyReset");
    await sync(phone, tablet);
    for (const device of first === "phone" ? [phone, tablet] : [tablet, phone]) {
      device.sync.agree();
      await drain();
    }
    await sync(phone, tablet);
    await expectOnBoth(scene, { notes: "new" });
    expect(inCloud(world)[id].data.notes).toBe("new");
  },
);

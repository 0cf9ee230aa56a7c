import { expect, test } from "@jest/globals";

import { deleteAttack } from "@/services/database/diary/attackWrites";
import {
  ATTACK,
  attackOn,
  editAttack,
  goOffline,
  relaunch,
  sharedAttack,
  sync,
} from "@/testing/cloudKit/scenario";

import { dismissReplacedEdit, readReplacedEdits, restoreReplacedEdit } from "./replacedEdits";

const replacedOn = (device) => device.database.read(readReplacedEdits);

/** The offline tablet edits first, so its edit loses to the phone's when it reconnects. */
const clash = async (onTablet, onPhone) => {
  const scene = await sharedAttack();
  const { clock, phone, tablet, id } = scene;
  goOffline(tablet);
  await editAttack(tablet, id, onTablet);
  clock.leap(1000);
  await editAttack(phone, id, onPhone);
  await sync(tablet, phone);
  return { ...scene, edits: await replacedOn(tablet) };
};

test("the device that meets both versions keeps the losing one, across a relaunch", async () => {
  const { phone, tablet, id } = await clash({ notes: "lost" }, { severity: 9 });
  await relaunch(tablet);
  expect(await attackOn(tablet, id)).toMatchObject({ notes: "", severity: 9 });
  expect(await replacedOn(tablet)).toMatchObject([
    { attackId: id, changed: ["notes"], version: { notes: "lost" } },
  ]);
  expect(await replacedOn(phone)).toEqual([]);
});

test("restoring brings back what the loser changed, and keeps the winner's other changes", async () => {
  const { phone, tablet, id, edits } = await clash({ notes: "lost" }, { severity: 9 });
  await restoreReplacedEdit(tablet.database, edits[0]);
  await sync(tablet, phone);
  expect(await attackOn(phone, id)).toMatchObject({ notes: "lost", severity: 9 });
  expect(await replacedOn(tablet)).toEqual([]);
});

test("restoring a start that falls after the winner's end brings back both times", async () => {
  const startAt = "2026-06-01T09:30:00+00:00";
  const { tablet, id, edits } = await clash({ startAt }, { endAt: "2026-06-01T09:00:00+00:00" });
  await restoreReplacedEdit(tablet.database, edits[0]);
  expect(await attackOn(tablet, id)).toMatchObject({ startAt, endAt: ATTACK.endAt });
});

test("dismissing forgets the edit and leaves the attack as it is", async () => {
  const { tablet, id, edits } = await clash({ notes: "lost" }, { severity: 9 });
  const before = await attackOn(tablet, id);
  await dismissReplacedEdit(tablet.database, edits[0]);
  expect(await replacedOn(tablet)).toEqual([]);
  expect(await attackOn(tablet, id)).toEqual(before);
});

test("the same change made on both devices is no clash", async () => {
  expect((await clash({ severity: 9 }, { severity: 9, notes: "more" })).edits).toEqual([]);
});

test.each(["phone", "tablet"])("the edit goes when the %s deletes the attack", async (name) => {
  const scene = await clash({ notes: "lost" }, { severity: 9 });
  expect(scene.edits).toHaveLength(1);
  await deleteAttack(scene[name].database, scene.id);
  await sync(scene.phone, scene.tablet);
  expect(await replacedOn(scene.tablet)).toEqual([]);
});

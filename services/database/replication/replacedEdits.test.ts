import { describe, expect, test } from "@jest/globals";

import { deleteAttack } from "@/services/database/diary/attackWrites";
import { addPeriod, updatePeriod } from "@/services/database/diary/periodWrites";
import { renameTag } from "@/services/database/diary/tagWrites";
import {
  ATTACK,
  DOSE,
  attackOn,
  editApart,
  editAttack,
  editDose,
  phoneAndTablet,
  recordsOn,
  relaunch,
  replacedOn,
  sharedAttack,
  sync,
  tagsOn,
} from "@/testing/cloudKit/scenario";

import { dismissReplacedEdit, restoreReplacedEdit } from "./replacedEdits";

/** The tablet edits first, so its value loses. The device that syncs second meets both. */
const clash = async (onTablet, onPhone, firstToSync = "phone") => {
  const scene = await sharedAttack();
  const edit = (changes) => (device) => editAttack(device, scene.id, changes);
  await editApart(scene, { tablet: edit(onTablet), phone: edit(onPhone) }, firstToSync);
  const keeper = firstToSync === "phone" ? scene.tablet : scene.phone;
  return { ...scene, keeper, edits: await replacedOn(keeper) };
};

const clashOfNotes = (firstToSync) =>
  clash({ notes: "lost", severity: 2 }, { notes: "won" }, firstToSync);

test.each(["phone", "tablet"])(
  "with the %s first, the later value wins its field alone, and the other is kept",
  async (first) => {
    const scene = await clashOfNotes(first);
    await relaunch(scene.keeper);
    for (const device of [scene.phone, scene.tablet]) {
      expect(await attackOn(device, scene.id)).toMatchObject({ notes: "won", severity: 2 });
    }
    expect(await replacedOn(scene.keeper)).toMatchObject([
      { recordId: scene.id, changed: ["notes"], version: { notes: "lost" } },
    ]);
    expect(await replacedOn(scene[first])).toEqual([]);
  },
);

test("Restore brings the value back and keeps the one that it replaces, once", async () => {
  const { phone, tablet, id, edits } = await clashOfNotes();
  await restoreReplacedEdit(tablet.database, edits[0]);
  await restoreReplacedEdit(tablet.database, edits[0]);
  await sync(tablet, phone);
  expect(await attackOn(phone, id)).toMatchObject({ notes: "lost", severity: 2 });
  expect(await replacedOn(tablet)).toMatchObject([
    { changed: ["notes"], version: { notes: "won" } },
  ]);
});

test("a start and an end that do not fit together: the later stands, and Restore swaps both", async () => {
  const [startAt, endAt] = ["2026-06-01T09:30:00+00:00", "2026-06-01T09:00:00+00:00"];
  const { tablet, id, edits } = await clash({ startAt }, { endAt });
  expect(await attackOn(tablet, id)).toMatchObject({ startAt: ATTACK.startAt, endAt });
  expect(edits).toMatchObject([{ changed: ["startAt"] }]);
  await restoreReplacedEdit(tablet.database, edits[0]);
  expect(await attackOn(tablet, id)).toMatchObject({ startAt, endAt: ATTACK.endAt });
  expect(await replacedOn(tablet)).toMatchObject([{ changed: ["startAt", "endAt"] }]);
});

test("Dismiss forgets the value and leaves the attack as it is", async () => {
  const { tablet, id, edits } = await clashOfNotes();
  const before = await attackOn(tablet, id);
  await dismissReplacedEdit(tablet.database, edits[0]);
  expect(await replacedOn(tablet)).toEqual([]);
  expect(await attackOn(tablet, id)).toEqual(before);
});

test("the same change made on both devices is no clash", async () => {
  expect((await clash({ severity: 9 }, { severity: 9, notes: "more" })).edits).toEqual([]);
});

test("a notice goes for good once the record holds its value again", async () => {
  const { phone, tablet, id } = await clashOfNotes();
  for (const notes of ["lost", "something else"]) {
    await editAttack(phone, id, { notes });
    await sync(tablet);
    expect(await replacedOn(tablet)).toEqual([]);
  }
});

test.each(["phone", "tablet"])("the notice goes when the %s deletes the attack", async (name) => {
  const scene = await clashOfNotes();
  expect(scene.edits).toHaveLength(1);
  await deleteAttack(scene[name].database, scene.id);
  await sync(scene.phone, scene.tablet);
  expect(await replacedOn(scene.tablet)).toEqual([]);
});

describe("every other kind of record keeps and restores a value too", () => {
  const expectRestorable = async (scene, edit, kind, field, [lost, won]) => {
    const { phone, tablet } = scene;
    await editApart(scene, { tablet: edit(lost), phone: edit(won) });
    const [notice] = await replacedOn(tablet);
    expect(notice).toMatchObject({ kind, changed: [field], current: { [field]: won } });
    await restoreReplacedEdit(tablet.database, notice);
    await sync(tablet, phone);
    expect((await recordsOn(phone)).find(({ id }) => id === notice.recordId)[field]).toBe(lost);
  };

  test("a dose", async () => {
    const doses = [{ ...DOSE, id: "" }];
    const scene = await sharedAttack({ doses });
    const edit = (relief) => (device) => editDose(device, scene.id, { relief });
    await expectRestorable(scene, edit, "dose", "relief", [1, 3]);
  });

  test("a period", async () => {
    const scene = await phoneAndTablet();
    const startDate = "2026-05-01";
    const id = await addPeriod(scene.phone.database, { startDate, endDate: null });
    const edit = (endDate) => (device) =>
      updatePeriod(device.database, [id], { startDate, endDate });
    await expectRestorable(scene, edit, "period", "endDate", ["2026-05-04", "2026-05-06"]);
  });

  test("a starter tag", async () => {
    const scene = await phoneAndTablet();
    const [tag] = await tagsOn(scene.phone);
    const edit = (name) => (device) => renameTag(device.database, tag, name);
    await expectRestorable(scene, edit, "tag", "name", ["zigzags", "lights"]);
  });
});

import { expect, test } from "@jest/globals";

import { deleteAttack } from "@/services/database/diary/attackWrites";
import { importRecords } from "@/services/database/diary/importRecords";
import {
  ATTACK,
  attackOn,
  editAttack,
  goOffline,
  inCloud,
  notesOn,
  replacedOn,
  sharedAttack,
  sync,
} from "@/testing/cloudKit/scenario";
import { Device } from "@/testing/Device";
import { storeDiary } from "@/testing/storeDiary";
import { drain } from "@/testing/VirtualClock";

const exported = async () => {
  const scene = await sharedAttack({ notes: "in the file" });
  const { attacks } = await scene.phone.diary();
  scene.clock.leap(1000);
  return { ...scene, attacks };
};

/** A new device imports the file and only then turns sync on. */
const importOnNewDevice = async (world, attacks) => {
  world.clock.leap(1000);
  const device = await Device.install(world);
  await storeDiary(device.database, { attacks });
  device.sync.turnOn();
  await drain();
  return device;
};

test("an old file on a new device does not undo a later edit", async () => {
  const { world, phone, id, attacks } = await exported();
  await editAttack(phone, id, { notes: "edited since" });
  const fresh = await importOnNewDevice(world, attacks);
  await sync(phone);
  expect([await notesOn(phone), await notesOn(fresh)]).toEqual([
    ["edited since"],
    ["edited since"],
  ]);
});

test("an imported row outlives a tombstone it had not seen, but not a later delete", async () => {
  const { world, phone, id, attacks } = await exported();
  await deleteAttack(phone.database, id);
  await drain();
  const fresh = await importOnNewDevice(world, attacks);
  await sync(phone);
  expect(await notesOn(phone)).toEqual(["in the file"]);

  await deleteAttack(phone.database, id);
  await sync(phone, fresh);
  expect(await notesOn(fresh)).toEqual([]);
});

test("a row that the import left as it was outlives an unseen tombstone too", async () => {
  const { phone, tablet, id, attacks } = await exported();
  goOffline(tablet);
  await deleteAttack(phone.database, id);
  await storeDiary(tablet.database, { attacks });
  await sync(phone, tablet, phone);
  expect(await notesOn(phone)).toEqual(["in the file"]);
});

test("a row imported over a local tombstone is stamped above it", async () => {
  const { world, phone, id, attacks } = await exported();
  await deleteAttack(phone.database, id);
  await sync(phone, phone);
  const tombstone = inCloud(world)[id];
  await storeDiary(phone.database, { attacks });
  await drain();
  expect(inCloud(world)[id].updatedAt).toBeGreaterThan(tombstone.updatedAt);
});

test("a row changed in a spreadsheet reaches the other device as a new edit", async () => {
  const { clock, phone, tablet, id, attacks } = await exported();
  await storeDiary(phone.database, { attacks: [{ ...attacks[0], notes: "changed" }] });
  await sync(phone, tablet);
  expect(await attackOn(tablet, id)).toMatchObject({ notes: "changed", updatedAt: clock.now });
});

test.each([
  ["keep", "edited since"],
  ["replace", "in the file"],
])("choosing to %s newer rows leaves '%s' on the other device", async (choice, notes) => {
  const { phone, tablet, id, attacks } = await exported();
  await editAttack(phone, id, { notes: "edited since" });
  const data = { ...ATTACK, notes: "in the file" };
  const row = { id, kind: "attack", updatedAt: attacks[0].updatedAt, data };
  await importRecords(phone.database, [row], choice);
  await sync(phone, tablet);
  expect(await notesOn(tablet)).toEqual([notes]);
});

test("a row with no stamp ranks below an earlier edit on another device", async () => {
  const { world, phone, id } = await exported();
  const fresh = await Device.install(world);
  const row = { id, kind: "attack", updatedAt: null, data: { ...ATTACK, notes: "no stamp" } };
  await importRecords(fresh.database, [row], "keep");
  fresh.sync.turnOn();
  await sync(fresh, phone);
  for (const device of [phone, fresh]) expect(await notesOn(device)).toEqual(["in the file"]);
});

test("her own version, from a push that failed, is no rival when it comes by way of a file", async () => {
  const { world, phone, tablet, id } = await exported();
  phone.connection.once("modifyRecords", { code: "networkFailure" });
  await editAttack(phone, id, { notes: "exported" });
  goOffline(phone);
  await storeDiary(tablet.database, { attacks: (await phone.diary()).attacks });
  await editAttack(phone, id, { notes: "rewritten" });
  expect(inCloud(world)[id].data.notes).toBe("exported");
  await sync(phone, tablet);
  expect(await notesOn(tablet)).toEqual(["rewritten"]);
  expect(await replacedOn(phone)).toEqual([]);
});

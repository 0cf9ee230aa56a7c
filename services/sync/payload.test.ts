import { expect, test } from "@jest/globals";

import { deleteAttack } from "@/services/database/diary/attackWrites";
import { deleteAll } from "@/services/database/diary/deleteAll";
import {
  ATTACK,
  DOSE,
  backlogOf,
  editAttack,
  goOffline,
  inCloud,
  logAttack,
  notesOn,
  phoneAndTablet,
  sync,
  zoneOf,
} from "@/testing/cloudKit/scenario";
import { storeDiary } from "@/testing/storeDiary";
import { drain } from "@/testing/VirtualClock";

/** Stores a record as a later release of the app might. */
const putNewer = (world, id, fields) => {
  const envelope = { kind: "attack", format: 1, updatedAt: world.clock.now + 10, deleted: false };
  zoneOf(world).put(id, JSON.stringify({ ...envelope, ...fields }), world.clock.now);
};

test("a live record and its tombstone have the documented form", async () => {
  const { world, clock, phone } = await phoneAndTablet();
  const id = await logAttack(phone);
  const envelope = { kind: "attack", format: 1 };
  expect(inCloud(world)).toEqual({
    [id]: { ...envelope, updatedAt: clock.now, deleted: false, data: ATTACK },
  });
  await deleteAttack(phone.database, id);
  await drain();
  expect(inCloud(world)).toEqual({
    [id]: { ...envelope, updatedAt: clock.now + 1, deleted: true },
  });
});

test("a field from a newer release survives an edit here", async () => {
  const { world, random, phone } = await phoneAndTablet();
  const id = random.uuid();
  putNewer(world, id, { data: { ...ATTACK, weather: { pressure: 990 } } });
  await sync(phone);
  await editAttack(phone, id, { notes: "edited" });
  expect(inCloud(world)[id].data).toEqual({
    ...ATTACK,
    notes: "edited",
    weather: { pressure: 990 },
  });
});

test.each([
  ["an unknown kind", { kind: "sleep", data: { hours: 7 } }],
  ["a later format", { format: 2, data: ATTACK }],
  ["an invalid field", { data: { ...ATTACK, severity: 12 } }],
  ["an invalid stamp", { updatedAt: "noon", data: ATTACK }],
])("a record with %s is set aside, with its dose untouched, as sync goes on", async (_, fields) => {
  const { world, random, phone } = await phoneAndTablet();
  const [id, doseId] = [random.uuid(), random.uuid()];
  putNewer(world, id, fields);
  putNewer(world, doseId, { kind: "dose", data: { ...DOSE, attackId: id } });
  const before = inCloud(world);

  const own = await logAttack(phone, { notes: "own" });

  expect(await notesOn(phone)).toEqual(["own"]);
  expect(await backlogOf(phone)).toEqual({ waiting: 0, setAside: 1 });
  expect(inCloud(world)).toEqual({ ...before, [own]: expect.anything() });
});

test("a record that is not JSON is set aside until a readable version comes", async () => {
  const { world, clock, random, phone } = await phoneAndTablet();
  const id = random.uuid();
  zoneOf(world).put(id, "{cut off", clock.now);
  await sync(phone);
  expect((await backlogOf(phone)).setAside).toBe(1);
  putNewer(world, id, { data: { ...ATTACK, notes: "mended" } });
  await sync(phone);
  expect((await backlogOf(phone)).setAside).toBe(0);
  expect(await notesOn(phone)).toEqual(["mended"]);
});

test("an edit to an attack that a newer release has rewritten waits", async () => {
  const { world, clock, phone } = await phoneAndTablet();
  const id = await logAttack(phone);
  putNewer(world, id, { format: 2, data: { shape: "new" } });
  clock.leap(1000);
  await editAttack(phone, id, { notes: "waits" });
  expect(inCloud(world)[id].data).toEqual({ shape: "new" });
  expect(await backlogOf(phone)).toEqual({ waiting: 1, setAside: 1 });
});

test("delete all reaches the records that were set aside", async () => {
  const { world, random, phone } = await phoneAndTablet();
  const id = random.uuid();
  putNewer(world, id, { kind: "sleep", data: { hours: 7 } });
  await sync(phone);
  await deleteAll(phone.database, "everywhere");
  await drain();
  expect(inCloud(world)[id]).toMatchObject({ kind: "sleep", deleted: true });
});

test("deleting an attack that a newer release has rewritten outranks that version", async () => {
  const { world, clock, phone } = await phoneAndTablet();
  const id = await logAttack(phone);
  const updatedAt = clock.now + 60_000;
  putNewer(world, id, { format: 2, updatedAt, data: { shape: "new" } });
  await sync(phone);
  await deleteAttack(phone.database, id);
  await drain();
  expect(inCloud(world)[id]).toMatchObject({ deleted: true, updatedAt: updatedAt + 1 });
});

test("delete all never lowers the stamp of a waiting delete of such an attack", async () => {
  const { world, clock, phone } = await phoneAndTablet();
  const id = await logAttack(phone);
  putNewer(world, id, { format: 2, data: { shape: "new" } });
  await sync(phone);
  phone.connection.isOnline = false;
  phone.clockSkewMs = 60_000;
  await deleteAttack(phone.database, id);
  phone.clockSkewMs = 0;
  await deleteAll(phone.database, "everywhere");
  await sync(phone);
  expect(inCloud(world)[id].updatedAt).toBeGreaterThanOrEqual(clock.now + 60_000);
});

test.each([
  ["is imported", ({ phone }, dose) => storeDiary(phone.database, { doses: [dose] })],
  ["arrives", ({ world }, { id, ...data }) => putNewer(world, id, { kind: "dose", data })],
])("a dose that %s after such an attack was deleted here goes with it", async (_, bring) => {
  const scene = await phoneAndTablet();
  const { world, clock, random, phone } = scene;
  const attackId = await logAttack(phone);
  putNewer(world, attackId, { format: 2, data: { shape: "new" } });
  await sync(phone);
  goOffline(phone);
  await deleteAttack(phone.database, attackId);
  const id = random.uuid();
  await bring(scene, { ...DOSE, id, attackId, updatedAt: clock.now });
  await drain();
  await sync(phone);
  expect(inCloud(world)).toMatchObject({ [attackId]: { deleted: true }, [id]: { deleted: true } });
});

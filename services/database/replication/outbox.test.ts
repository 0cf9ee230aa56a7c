import { expect, test } from "@jest/globals";

import { DAY_MS, MINUTE_MS } from "@/domain/days";
import { STARTER_TAGS } from "@/domain/tags";
import { deleteAttack } from "@/services/database/diary/attackWrites";
import { deleteAll } from "@/services/database/diary/deleteAll";
import { addPeriod } from "@/services/database/diary/periodWrites";
import { addTag } from "@/services/database/diary/tagWrites";
import { rowsWithIds } from "@/services/database/rows";
import {
  editAttack,
  goOffline,
  inCloud,
  logAttack,
  manyRecords,
  notesOn,
  phoneAndTablet,
  recordsOn,
  relaunch,
  sharedAttack,
  sync,
} from "@/testing/cloudKit/scenario";
import { Device, makeWorld } from "@/testing/Device";
import { storeDiary } from "@/testing/storeDiary";
import { drain } from "@/testing/VirtualClock";

import { readBinding } from "./binding";
import { purgeIfNeverSynced } from "./outbox";

const hasRow = async (device, id) =>
  (await device.database.read((sql) => rowsWithIds(sql, [id]))).has(id);

const deletedAttack = async (device) => {
  const id = await logAttack(device);
  await deleteAttack(device.database, id);
  await drain();
  return id;
};

test("a device that never synced purges a tombstone after 90 days by its own clock", async () => {
  const world = makeWorld();
  const phone = await Device.install(world);
  const id = await deletedAttack(phone);
  await logAttack(phone, { notes: "live" });
  world.clock.leap(89 * DAY_MS);
  await purgeIfNeverSynced(phone.database);
  expect(await hasRow(phone, id)).toBe(true);
  world.clock.leap(2 * DAY_MS);
  await purgeIfNeverSynced(phone.database);
  expect(await hasRow(phone, id)).toBe(false);
  expect(await notesOn(phone)).toEqual(["live"]);
});

test("a device that has synced keeps an unsent tombstone however old it is", async () => {
  const { clock, phone } = await phoneAndTablet();
  phone.sync.turnOff();
  const id = await deletedAttack(phone);
  clock.leap(400 * DAY_MS);
  await purgeIfNeverSynced(phone.database);
  expect(await hasRow(phone, id)).toBe(true);
});

test("a tombstone leaves iCloud after 90 of the server's days, whatever the clock says", async () => {
  const { world, clock, phone, tablet } = await phoneAndTablet();
  phone.clockSkewMs = -365 * DAY_MS;
  const id = await deletedAttack(phone);
  phone.clockSkewMs = 365 * DAY_MS;
  clock.leap(89 * DAY_MS);
  await logAttack(phone);
  await sync(tablet);
  expect(inCloud(world)).toHaveProperty(id);

  clock.leap(DAY_MS);
  await logAttack(phone);
  await sync(tablet);
  expect(inCloud(world)).not.toHaveProperty(id);
  expect([await hasRow(phone, id), await hasRow(tablet, id)]).toEqual([false, false]);
});

test("a change queued before the app was killed is sent at the next launch", async () => {
  const { world, phone } = await phoneAndTablet();
  phone.connection.once("accountStatus", () => phone.kill());
  const id = await logAttack(phone);
  expect(inCloud(world)).toEqual({});
  await relaunch(phone);
  expect(inCloud(world)).toHaveProperty(id);
});

test("delete all while offline empties iCloud and the other device on reconnecting", async () => {
  const { world, phone, tablet } = await phoneAndTablet();
  await storeDiary(phone.database, manyRecords(world, 3, 3));
  await addPeriod(phone.database, { startDate: "2026-05-01", endDate: null });
  await addTag(phone.database, "trigger", "Weather");
  await sync(phone, tablet);
  goOffline(phone);
  const binding = await phone.database.read(readBinding);
  await deleteAll(phone.database, "everywhere");
  expect(await phone.database.read(readBinding)).toEqual({ ...binding, erasedAt: world.clock.now });

  await sync(phone, tablet);

  expect(Object.values(inCloud(world)).map(({ deleted }) => deleted)).toEqual(Array(8).fill(true));
  for (const device of [phone, tablet]) expect(await recordsOn(device)).toEqual(STARTER_TAGS);
});

test("an old tombstone is not purged while iCloud's version of it cannot be fetched", async () => {
  const { world, clock, cloud, phone, tablet, id } = await sharedAttack();
  goOffline(tablet);
  await deleteAttack(phone.database, id);
  await clock.advance(MINUTE_MS);
  await editAttack(tablet, id, { notes: "back" });
  await sync(tablet);
  cloud.failingIds.add(id);
  await clock.advance(3 * MINUTE_MS);
  clock.leap(100 * DAY_MS);
  await logAttack(phone);
  await clock.advance(MINUTE_MS);
  expect(inCloud(world)[id]).toMatchObject({ data: { notes: "back" } });
});

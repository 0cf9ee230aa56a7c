import { expect, test } from "@jest/globals";

import { HOUR_MS, MINUTE_MS } from "@/domain/days";
import { STARTER_TAGS } from "@/domain/tags";
import { readBinding } from "@/services/database/replication/binding";
import {
  DOSE,
  backlogOf,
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
import { Device } from "@/testing/Device";
import { selectFrom } from "@/testing/sqlJs";
import { storeDiary } from "@/testing/storeDiary";
import { drain } from "@/testing/VirtualClock";

import { deleteAttack } from "./attackWrites";
import { deleteAll } from "./deleteAll";

const liveInCloud = (world) => Object.values(inCloud(world)).filter(({ deleted }) => !deleted);

const turnOn = async (device) => {
  device.sync.turnOn();
  await drain();
};

test.each([
  ["runs Delete all", (device) => deleteAll(device.database, "device")],
  [
    "runs Delete all with sync on but signed out",
    (device) => deleteAll(device.database, "everywhere"),
  ],
  ["deletes the attack", (device, id) => deleteAttack(device.database, id)],
])(
  "a tablet that never synced imports an export, %s, and later downloads the diary",
  async (_, remove) => {
    const { world, clock, phone, id } = await sharedAttack({ notes: "kept" });
    const tablet = await Device.install(world);
    await storeDiary(tablet.database, await phone.diary());
    clock.leap(HOUR_MS);
    await remove(tablet, id);
    await turnOn(tablet);
    await sync(phone);
    expect([await notesOn(phone), await notesOn(tablet)]).toEqual([["kept"], ["kept"]]);
  },
);

test("with sync off it empties this device alone, and leaves no row of any table", async () => {
  const { phone, tablet, id } = await sharedAttack({ notes: "kept" });
  tablet.sync.turnOff();
  await editAttack(tablet, id, { startAt: "2026-06-01T07:00:00+00:00" });
  await deleteAll(tablet.database, "device");
  const tables = selectFrom(tablet.sqlite, "SELECT name FROM sqlite_schema WHERE type = 'table'");
  const filled = tables.filter(({ name }) => selectFrom(tablet.sqlite, `SELECT 1 FROM ${name}`)[0]);
  expect(filled).toEqual([{ name: "imports" }]);
  expect(await tablet.database.read(readBinding)).toBeNull();

  await turnOn(tablet);
  await sync(phone);
  expect([await notesOn(phone), await notesOn(tablet)]).toEqual([["kept"], ["kept"]]);
});

test("during a first pull it clears iCloud of the pages that had and had not come", async () => {
  const { world, clock, phone } = await phoneAndTablet();
  await storeDiary(phone.database, manyRecords(world, 300, 200));
  await clock.advance(MINUTE_MS);
  const tablet = await Device.install(world);
  let pages = 0;
  tablet.connection.mishap = (call) => {
    if (call === "fetchChanges" && ++pages === 2) void deleteAll(tablet.database, "everywhere");
  };
  await turnOn(tablet);
  await sync(phone);
  expect(liveInCloud(world)).toEqual([]);
  for (const device of [phone, tablet]) expect(await recordsOn(device)).toEqual(STARTER_TAGS);
});

test.each([0, HOUR_MS])(
  "it takes what the other device had sent unseen, on a clock %i ms fast, even after a relaunch",
  async (skew) => {
    const { world, clock, phone, tablet } = await sharedAttack();
    goOffline(phone);
    tablet.clockSkewMs = skew;
    await logAttack(tablet, { notes: "unseen", doses: [{ ...DOSE, id: "" }] });
    clock.leap(1000);
    await deleteAll(phone.database, "everywhere");
    await relaunch(phone);
    await sync(phone, tablet);
    expect(liveInCloud(world)).toEqual([]);
    for (const device of [phone, tablet]) expect(await recordsOn(device)).toEqual(STARTER_TAGS);
  },
);

test("it leaves what was logged after it, and what comes after its one pull", async () => {
  const { world, clock, phone, tablet } = await phoneAndTablet();
  const third = await Device.install(world);
  await logAttack(third, { notes: "not yet sent" });
  goOffline(phone);
  clock.leap(1000);
  await deleteAll(phone.database, "everywhere");
  clock.leap(1000);
  await logAttack(tablet, { notes: "after" });
  await sync(phone);
  await turnOn(third);
  await sync(phone);
  expect(await notesOn(phone)).toEqual(["after", "not yet sent"]);
});

test("it is not carried out on another account's diary", async () => {
  const { world, clock, phone } = await phoneAndTablet();
  const stranger = await Device.install(world, "other");
  await turnOn(stranger);
  await logAttack(stranger, { notes: "theirs" });
  phone.connection.changeAccount("other");
  await clock.advance(1000);
  await deleteAll(phone.database, "everywhere");
  await drain();
  phone.sync.agree();
  await sync(phone, stranger);
  expect([await notesOn(phone), await notesOn(stranger)]).toEqual([["theirs"], ["theirs"]]);
  expect((await backlogOf(phone)).waiting).toBe(0);
});

test("it takes a record that outlived her earlier delete and could not be fetched", async () => {
  const { world, clock, cloud, phone, tablet, id } = await sharedAttack();
  goOffline(phone);
  await deleteAttack(phone.database, id);
  clock.leap(1000);
  await editAttack(tablet, id, { notes: "later" });
  cloud.failingIds.add(id);
  await sync(phone);
  await clock.advance(3 * MINUTE_MS);
  await deleteAll(phone.database, "everywhere");
  await clock.advance(MINUTE_MS);
  cloud.failingIds.clear();
  await clock.advance(3 * MINUTE_MS);
  expect(liveInCloud(world)).toEqual([]);
  expect([await notesOn(phone), await notesOn(tablet)]).toEqual([[], []]);
});

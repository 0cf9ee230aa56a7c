import { expect, test } from "@jest/globals";

import { HOUR_MS, MINUTE_MS } from "@/domain/days";
import {
  callsDuring,
  editAttack,
  goOffline,
  inCloud,
  logAttack,
  notesOn,
  phoneAndTablet,
  pushesIn,
  sync,
  syncingDevice,
} from "@/testing/cloudKit/scenario";
import { Device, makeWorld } from "@/testing/Device";
import { drain } from "@/testing/VirtualClock";

/** The times at which the device's passes begin, from now on. */
const watchPasses = (device, clock) => {
  const [start, times] = [clock.now, []];
  device.connection.mishap = (call) => {
    if (call === "accountStatus") times.push(clock.now - start);
  };
  return times;
};

test("an app in front polls every 30 seconds, and so shows another device's attack", async () => {
  const { clock, phone, tablet } = await phoneAndTablet();
  const times = watchPasses(tablet, clock);
  await logAttack(phone, { notes: "new" });
  await clock.advance(95_000);
  expect(times).toEqual([30_000, 60_000, 90_000]);
  expect(await notesOn(tablet)).toEqual(["new"]);
});

test("polling stops in the background, and coming to the front syncs at once", async () => {
  const { clock, phone } = await phoneAndTablet();
  const times = watchPasses(phone, clock);
  phone.sync.setInFront(false);
  await clock.advance(HOUR_MS);
  phone.sync.setInFront(true);
  await drain();
  expect(times).toEqual([HOUR_MS]);
});

test("retries double up to a minute, with jitter, and a success resets them", async () => {
  const { clock, phone } = await phoneAndTablet();
  const times = watchPasses(phone, clock);
  goOffline(phone);
  await logAttack(phone);
  await clock.advance(10 * MINUTE_MS);
  const gaps = times.slice(1).map((time, index) => time - times[index]);
  [2, 4, 8, 16, 32, 60, 60, 60].forEach((seconds, index) => {
    expect(gaps[index]).toBeGreaterThanOrEqual(seconds * 500);
    expect(gaps[index]).toBeLessThanOrEqual(seconds * 1000);
  });
  expect(new Set(gaps.slice(5)).size).toBeGreaterThan(1);

  await sync(phone);
  goOffline(phone);
  await logAttack(phone);
  expect(await callsDuring(phone, () => clock.advance(2000))).not.toEqual([]);
});

test.each([
  ["a save", (device) => logAttack(device)],
  ["Sync now", (device) => device.sync.syncNow()],
  ["a reconnect", (device) => device.sync.request()],
  ["an account event", (device) => device.connection.changeAccount("own")],
  ["a return to the front", (device) => [false, true].forEach((is) => device.sync.setInFront(is))],
  ["turning sync off and on", (device) => [device.sync.turnOff(), device.sync.turnOn()]],
])("%s does not shorten the server's delay", async (_, trigger) => {
  const { clock, phone } = await phoneAndTablet();
  phone.connection.once("fetchChanges", { code: "requestRateLimited", retryAfterSeconds: 120 });
  await sync(phone);
  const times = watchPasses(phone, clock);
  await clock.advance(1000);
  await trigger(phone);
  await clock.advance(119_000);
  expect(times).toEqual([120_000]);
});

test.each([
  ["ends the app's own pause", undefined, 1],
  ["leaves a delay that the server set", 600, 0],
])("with iCloud full, Sync now %s", async (_, retryAfterSeconds, pushes) => {
  const { phone } = await phoneAndTablet();
  phone.connection.once("modifyRecords", { code: "quotaExceeded", retryAfterSeconds });
  await logAttack(phone);
  expect(pushesIn(await callsDuring(phone, () => phone.sync.syncNow()))).toHaveLength(pushes);
});

test("requests during a pass wait for it and become one more pass", async () => {
  const { clock, phone } = await phoneAndTablet();
  phone.connection.once("fetchChanges", { delayAfter: 5000 });
  await sync(phone);
  const times = watchPasses(phone, clock);
  for (const notes of ["a", "b", "c"]) await logAttack(phone, { notes });
  expect(phone.status).toEqual({ state: "syncing" });
  await clock.advance(6000);
  expect(times).toEqual([5000]);
});

test("a call is given up after 45 seconds, and its late answer changes nothing", async () => {
  const { clock, phone, tablet } = await phoneAndTablet();
  const id = await logAttack(phone, { notes: "old" });
  tablet.connection.once("fetchChanges", { delayAfter: 100_000 });
  await sync(tablet);
  await editAttack(phone, id, { notes: "new" });
  await clock.advance(44_999);
  expect(tablet.status).toEqual({ state: "syncing" });
  await clock.advance(1);
  expect(tablet.status).toEqual({ state: "waiting" });
  await clock.advance(55_000);
  expect(await notesOn(tablet)).toEqual(["new"]);
});

test.each(["never turned on", "turned off"])("sync that is %s makes no call", async (state) => {
  const world = makeWorld();
  const phone = await (state === "turned off" ? syncingDevice(world) : Device.install(world));
  if (state === "turned off") phone.sync.turnOff();
  const calls = await callsDuring(phone, async () => {
    await logAttack(phone);
    phone.sync.syncNow();
    phone.sync.setInFront(true);
    phone.connection.changeAccount("other");
    await world.clock.advance(HOUR_MS);
  });
  expect(calls).toEqual([]);
  expect(phone.status).toEqual({ state: "off" });
});

test("turning sync off during a pull applies nothing and sends nothing", async () => {
  const { world, phone, tablet } = await phoneAndTablet();
  const id = await logAttack(tablet, { notes: "tablet" });
  phone.connection.once("fetchChanges", () => phone.sync.turnOff());
  await logAttack(phone, { notes: "phone" });
  expect(await notesOn(phone)).toEqual(["phone"]);
  expect(Object.keys(inCloud(world))).toEqual([id]);
  expect(phone.status).toEqual({ state: "off" });
});

import { describe, expect, test } from "@jest/globals";

import { MINUTE_MS } from "@/domain/days";
import {
  ATTACK,
  backlogOf,
  callsDuring,
  editAttack,
  goOffline,
  inCloud,
  logAttack,
  notesOn,
  phoneAndTablet,
  recordsOn,
  relaunch,
  sharedAttack,
  sync,
  syncingDevice,
  zoneOf,
} from "@/testing/cloudKit/scenario";
import { Device, makeWorld } from "@/testing/Device";
import { generateDiary } from "@/testing/generateDiary";
import { storeDiary } from "@/testing/storeDiary";
import { drain } from "@/testing/VirtualClock";

import { describeStatus } from "./statusWording";

describe("a ten-year first pull finishes, and the new device's own attack is sent", () => {
  const beforeFirstPull = async () => {
    const world = makeWorld();
    const owner = await syncingDevice(world);
    const shape = { days: 3650, attacks: 1500, doses: 2500, periods: 130 };
    await storeDiary(owner.database, generateDiary(1, shape, world.clock.now));
    await drain();
    owner.sync.turnOff();
    const tablet = await Device.install(world);
    const id = await logAttack(tablet);
    const expectFinished = async (missing = 0) => {
      expect(inCloud(world)).toHaveProperty(id);
      expect(await recordsOn(tablet)).toHaveLength((await recordsOn(owner)).length + 1 - missing);
    };
    return { ...world, owner, tablet, expectFinished };
  };

  test("throttled every 20 calls", async () => {
    const { clock, tablet, expectFinished } = await beforeFirstPull();
    const { connection } = tablet;
    connection.mishap = () =>
      connection.calls.length % 20 === 0
        ? { code: "requestRateLimited", retryAfterSeconds: 5 }
        : undefined;
    tablet.sync.turnOn();
    await drain();
    expect(await notesOn(tablet)).toHaveLength(1);
    await clock.advance(MINUTE_MS);
    await expectFinished();
  });

  test("in launches of 20 seconds", async () => {
    const { clock, tablet, expectFinished } = await beforeFirstPull();
    tablet.connection.mishap = () => ({ delayAfter: 1000 });
    tablet.sync.turnOn();
    for (let launch = 0; launch < 5; launch++) {
      await clock.advance(20_000);
      await relaunch(tablet);
    }
    await expectFinished();
  });

  test("with one item that always fails, which is counted, and comes when it can", async () => {
    const { clock, cloud, owner, tablet, expectFinished } = await beforeFirstPull();
    cloud.failingIds.add((await owner.diary()).attacks[700].id);
    tablet.sync.turnOn();
    await clock.advance(MINUTE_MS);
    await expectFinished(1);
    expect(await backlogOf(tablet)).toEqual({ waiting: 0, setAside: 1 });
    cloud.failingIds.clear();
    await clock.advance(MINUTE_MS);
    await expectFinished();
    expect(await backlogOf(tablet)).toEqual({ waiting: 0, setAside: 0 });
  });
});

test("a record that keeps failing on its way up holds up no other, and is sent when it can", async () => {
  const { world, clock, cloud, phone, id } = await sharedAttack();
  await sync(phone);
  cloud.failingIds.add(id);
  await editAttack(phone, id, { notes: "held" });
  const other = await logAttack(phone);
  await clock.advance(MINUTE_MS);
  expect(inCloud(world)).toHaveProperty(other);
  cloud.failingIds.clear();
  await clock.advance(3 * MINUTE_MS);
  expect(inCloud(world)[id].data.notes).toBe("held");
});

test.each([
  ["database is locked", /busy/],
  ["database or disk is full", /Free some space/],
  ["database disk image is malformed", /damaged/],
  ["undefined is not a function", /unexpected/],
])("one passing '%s' is named, and sync recovers by itself", async (message, cause) => {
  const { clock, phone, tablet } = await phoneAndTablet();
  await logAttack(phone, { notes: "arrives" });
  tablet.onStatement = (source) => {
    if (source !== "COMMIT") return;
    tablet.onStatement = undefined;
    throw new Error(message);
  };
  await sync(tablet);
  expect(describeStatus(tablet.status, 0).detail).toMatch(cause);
  await clock.advance(2000);
  expect(await notesOn(tablet)).toEqual(["arrives"]);
});

test.each(["fetchChanges", "modifyRecords"])(
  "one passing serverRejectedRequest at %s is named as a refusal, and ends by itself",
  async (call) => {
    const { world, clock, phone } = await phoneAndTablet();
    phone.connection.once(call, { code: "serverRejectedRequest" });
    const id = await logAttack(phone);
    expect(Object.values(describeStatus(phone.status, 1)).join()).toContain("iCloud refused");
    await clock.advance(3 * MINUTE_MS);
    expect(inCloud(world)).toHaveProperty(id);
    expect(phone.status).toEqual({ state: "upToDate", refused: 0 });
  },
);

test.each([
  ["coming to the front", (device) => device.sync.setInFront(true)],
  ["Sync now", (device) => device.sync.syncNow()],
  ["a launch", relaunch],
])(
  "a replaced zone that takes the old token raises the question on %s, and it stays",
  async (_, act) => {
    const { world, clock, cloud, tablet } = await sharedAttack();
    cloud.believesOldTokens = true;
    cloud.loseZone("own", "userDeletedZone");
    await syncingDevice(world);
    await act(tablet);
    await drain();
    const question = { state: "question", question: "diaryGone" };
    expect(tablet.status).toEqual(question);
    await clock.advance(10 * MINUTE_MS);
    expect(tablet.status).toEqual(question);
  },
);

const envelope = (data) =>
  `{"kind":"attack","format":1,"updatedAt":1,"deleted":false,"data":${data}}`;
const NESTED = "[".repeat(1100) + "]".repeat(1100);

test.each([
  ["is cut off", "{cut off"],
  ["has lost its payload", undefined],
  ["is invalid", envelope(JSON.stringify({ ...ATTACK, severity: 12 }))],
  ["is nested 1,100 deep", envelope(JSON.stringify(ATTACK).replace("{", `{"x":${NESTED},`))],
])("when iCloud's copy %s, sync goes on and the next edit mends it", async (_, payload) => {
  const { world, clock, phone, tablet, id } = await sharedAttack({ notes: "before" });
  zoneOf(world).put(id, payload, clock.now);
  await logAttack(phone, { notes: "other" });
  await sync(tablet);
  expect(await notesOn(tablet)).toEqual(["before", "other"]);
  expect(await backlogOf(tablet)).toEqual({ waiting: 0, setAside: 1 });

  await editAttack(phone, id, { notes: "mended" });
  await sync(tablet);
  expect(await notesOn(tablet)).toEqual(["mended", "other"]);
  expect(await backlogOf(tablet)).toEqual({ waiting: 0, setAside: 0 });
});

test("a page is dropped if the account changed and changed back while it was on its way", async () => {
  const { world, clock, cloud, phone } = await phoneAndTablet();
  const stranger = await syncingDevice(world, "other");
  for (const notes of ["theirs", "also theirs"]) await logAttack(stranger, { notes });
  await logAttack(await syncingDevice(world), { notes: "own" });
  Object.assign(cloud, { believesOldTokens: true, pageStyle: "single" });
  phone.connection.once("fetchChanges", () => {
    phone.connection.changeAccount("other");
    return { delayAfter: 1000 };
  });
  await sync(phone);
  phone.connection.changeAccount("own");
  await clock.advance(MINUTE_MS);
  expect(await notesOn(phone)).toEqual(["own"]);
});

test("once disconnected, sync hears neither a save nor an account change", async () => {
  const { phone } = await phoneAndTablet();
  goOffline(phone);
  phone.sync.disconnect();
  // A schedule that is running would answer either with a pass.
  phone.sync.resume();
  await drain();
  const calls = await callsDuring(phone, async () => {
    await logAttack(phone);
    phone.connection.changeAccount("own");
  });
  expect(calls).toEqual([]);
});

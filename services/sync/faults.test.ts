import { expect, test } from "@jest/globals";

import { MINUTE_MS } from "@/domain/days";
import {
  DOSE,
  backlogOf,
  callsDuring,
  editAttack,
  goOffline,
  inCloud,
  logAttack,
  manyRecords,
  notesOn,
  phoneAndTablet,
  pushesIn,
  sync,
  syncingDevice,
  zoneOf,
} from "@/testing/cloudKit/scenario";
import { makeWorld } from "@/testing/Device";
import { storeDiary } from "@/testing/storeDiary";
import { drain } from "@/testing/VirtualClock";

import { MARKER_ID } from "./payload";
import { describeStatus } from "./statusWording";

/** Logs an attack on a phone whose every push meets the mishap, until `mend` is called. */
const failingPush = async (mishap) => {
  const scene = await phoneAndTablet();
  const { connection } = scene.phone;
  connection.mishap = (call) => (call === "modifyRecords" ? mishap : undefined);
  const id = await logAttack(scene.phone, { notes: "kept" });
  return { ...scene, id, mend: () => (connection.mishap = () => undefined) };
};

const THROTTLES = ["serviceUnavailable", "requestRateLimited", "zoneBusy"];

test.each([
  "networkUnavailable",
  "networkFailure",
  "serverResponseLost",
  "operationCancelled",
  "internalError",
  "unknown",
  "aCodeFromTheFuture",
  ...THROTTLES,
])("%s keeps the change queued and tries again soon", async (code) => {
  const { world, clock, phone, id, mend } = await failingPush({ code });
  expect(phone.status).toEqual({ state: "waiting" });
  expect((await backlogOf(phone)).waiting).toBe(1);
  mend();
  await clock.advance(2000);
  expect(inCloud(world)).toHaveProperty(id);
});

test.each(THROTTLES)("%s with a delay is tried again exactly when that is over", async (code) => {
  const { world, clock, phone, id, mend } = await failingPush({ code, retryAfterSeconds: 200 });
  mend();
  expect(await callsDuring(phone, () => clock.advance(199_999))).toEqual([]);
  await clock.advance(1);
  expect(inCloud(world)).toHaveProperty(id);
});

test("limitExceeded halves a push until it fits", async () => {
  const { world, cloud, phone } = await phoneAndTablet();
  cloud.maxItems = 30;
  const calls = await callsDuring(phone, () => storeDiary(phone.database, manyRecords(world, 100)));
  expect(pushesIn(calls).map(({ length }) => length)).toEqual([25, 25, 25, 25]);
  expect(Object.keys(inCloud(world))).toHaveLength(100);
});

test("limitExceeded halves a page", async () => {
  const { phone, tablet } = await phoneAndTablet();
  await logAttack(phone, { notes: "arrives" });
  tablet.connection.mishap = (_, { limit }) => (limit > 50 ? { code: "limitExceeded" } : undefined);
  const calls = await callsDuring(tablet, () => sync(tablet));
  expect(calls.flatMap(({ request }) => request.limit ?? [])).toEqual([200, 100, 50]);
  expect(await notesOn(tablet)).toEqual(["arrives"]);
});

test.each(["serverRecordChanged", "unknownItem"])(
  "%s on a save pulls and retries",
  async (code) => {
    const { world, phone } = await phoneAndTablet();
    phone.connection.once("modifyRecords", { code });
    const calls = await callsDuring(phone, () => logAttack(phone));
    expect(calls.map(({ call }) => call).filter((call) => /Changes|modify/.test(call))).toEqual([
      "fetchChanges",
      "modifyRecords",
      "fetchChanges",
      "modifyRecords",
    ]);
    expect(Object.keys(inCloud(world))).toHaveLength(1);
  },
);

test("a push that always loses the race stops after four rounds and backs off", async () => {
  const { phone } = await failingPush({ code: "serverRecordChanged" });
  expect(pushesIn(await callsDuring(phone, () => sync(phone)))).toHaveLength(4);
  expect(phone.status).toEqual({ state: "waiting" });
});

test("changeTokenExpired reads the zone again from its start", async () => {
  const { world, phone, tablet } = await phoneAndTablet();
  await logAttack(phone, { notes: "arrives" });
  zoneOf(world).expireTokens();
  const calls = await callsDuring(tablet, () => sync(tablet));
  const pages = calls.filter(({ call }) => call === "fetchChanges");
  expect(pages.map(({ request }) => "token" in request)).toEqual([true, false]);
  expect(await notesOn(tablet)).toEqual(["arrives"]);
});

test.each([
  ["zoneNotFound", ["createZone"]],
  ["userDeletedZone", ["createZone"]],
  ["keyReset", ["deleteZone", "createZone"]],
])("consent after %s calls %j and makes the marker", async (loss, expected) => {
  const world = makeWorld();
  world.cloud.loseZone("own", loss);
  const { connection, status } = await syncingDevice(world);
  const names = connection.calls.map(({ call }) => call);
  expect(names.filter((name) => name.endsWith("Zone"))).toEqual(expected);
  expect([...zoneOf(world).records.keys()]).toEqual([MARKER_ID]);
  expect(status.state).toBe("upToDate");
});

test("quotaExceeded pauses sending while pulling goes on", async () => {
  const { clock, phone, tablet } = await failingPush({ code: "quotaExceeded" });
  await logAttack(tablet, { notes: "pulled" });
  expect(pushesIn(await callsDuring(phone, () => clock.advance(4 * MINUTE_MS)))).toEqual([]);
  expect(await notesOn(phone)).toEqual(["kept", "pulled"]);
  expect(phone.status).toEqual({ state: "paused", cause: "full" });
});

test.each([
  ["notAuthenticated", "signedOut"],
  ["accountTemporarilyUnavailable", "unavailable"],
  ["managedAccountRestricted", "restricted"],
  ["permissionFailure", "restricted"],
])("%s pauses as %s, deletes nothing, and ends by itself", async (code, cause) => {
  const { world, clock, phone, id, mend } = await failingPush({ code });
  expect(phone.status).toEqual({ state: "paused", cause });
  expect(describeStatus(phone.status, 1).title).toBe("Sync paused: not signed in to iCloud");
  expect(await notesOn(phone)).toEqual(["kept"]);
  mend();
  await clock.advance(30_000);
  expect(inCloud(world)).toHaveProperty(id);
});

test.each([
  ["noAccount", { state: "paused", cause: "signedOut" }],
  ["restricted", { state: "paused", cause: "restricted" }],
  ["temporarilyUnavailable", { state: "paused", cause: "unavailable" }],
  ["couldNotDetermine", { state: "waiting" }],
])("the account status %s asks nothing more of iCloud", async (account, status) => {
  const { phone } = await phoneAndTablet();
  phone.connection.status = account;
  const calls = await callsDuring(phone, () => logAttack(phone));
  expect(calls.map(({ call }) => call)).toEqual(["accountStatus"]);
  expect(phone.status).toEqual(status);
});

test("a user id that cannot be read is not taken for another account", async () => {
  const { phone } = await phoneAndTablet();
  phone.connection.once("userId", { code: "networkFailure" });
  await sync(phone);
  expect(phone.status).toEqual({ state: "waiting" });
});

test.each(["invalidArguments", "serverRejectedRequest"])(
  "%s for one record is shown, blocks no other, and rests before it is tried again",
  async (code) => {
    const { world, clock, phone } = await phoneAndTablet();
    goOffline(phone);
    const [bad, good] = [await logAttack(phone), await logAttack(phone)];
    phone.connection.mishap = (_, { save = [] }) =>
      save.some(({ id }) => id === bad) ? { code } : undefined;
    await sync(phone);
    expect(Object.keys(inCloud(world))).toEqual([good]);
    expect(describeStatus(phone.status, 1).title).toBe("iCloud refused 1 change");
    expect(pushesIn(await callsDuring(phone, () => clock.advance(MINUTE_MS)))).toEqual([]);

    phone.connection.mishap = () => undefined;
    phone.sync.syncNow();
    await drain();
    expect(inCloud(world)).toHaveProperty(bad);
  },
);

test("the doses of a refused attack wait for it, and an edit earns it another try", async () => {
  const { world, cloud, random, phone } = await phoneAndTablet();
  goOffline(phone);
  const id = await logAttack(phone, { doses: [{ ...DOSE, id: random.uuid() }] });
  cloud.rejectedIds.add(id);
  await sync(phone);
  expect(inCloud(world)).toEqual({});
  cloud.rejectedIds.clear();
  await editAttack(phone, id, { severity: 2 });
  expect(Object.keys(inCloud(world))).toHaveLength(2);
});

test("a server that refuses every record is reported as a fault", async () => {
  const { world, phone } = await failingPush({ code: "serverRejectedRequest" });
  await storeDiary(phone.database, manyRecords(world, 20));
  await drain();
  expect(phone.status).toEqual({
    state: "fault",
    cause: "rejected",
    code: "serverRejectedRequest",
  });
  expect((await backlogOf(phone)).waiting).toBe(21);
});

test.each(["badContainer", "badDatabase", "missingEntitlement", "incompatibleVersion"])(
  "%s is named, rests for two minutes, and ends by itself",
  async (code) => {
    const { world, clock, phone, id, mend } = await failingPush({ code });
    expect(describeStatus(phone.status, 1).detail).toContain(code);
    mend();
    expect(await callsDuring(phone, () => clock.advance(2 * MINUTE_MS - 1))).toEqual([]);
    await clock.advance(1);
    expect(inCloud(world)).toHaveProperty(id);
  },
);

test("a page with one failed record is read again from the old token", async () => {
  const { clock, phone, tablet } = await phoneAndTablet();
  for (const notes of ["a", "b"]) await logAttack(phone, { notes });
  tablet.connection.once("fetchChanges", { spoilsOneRecord: true });
  await sync(tablet);
  expect(await notesOn(tablet)).toEqual([]);
  await clock.advance(2000);
  expect(await notesOn(tablet)).toEqual(["a", "b"]);
});

import { expect, test } from "@jest/globals";

import { MINUTE_MS } from "@/domain/days";
import {
  callsDuring,
  inCloud,
  logAttack,
  manyRecords,
  notesOn,
  phoneAndTablet,
  pushesIn,
  sync,
  syncingDevice,
} from "@/testing/cloudKit/scenario";
import { Device, makeWorld } from "@/testing/Device";
import { storeDiary } from "@/testing/storeDiary";
import { drain } from "@/testing/VirtualClock";

test("agreeing to another account sends it the whole diary and reads the whole of its own", async () => {
  const { world, cloud, phone } = await phoneAndTablet();
  cloud.believesOldTokens = true;
  const stranger = await syncingDevice(world, "other");
  await logAttack(stranger, { notes: "theirs" });
  for (const notes of ["a", "b"]) await logAttack(phone, { notes });
  await sync(phone);
  phone.connection.changeAccount("other");
  await drain();

  phone.sync.agree();
  await sync(phone, stranger);

  expect(await notesOn(phone)).toEqual(["a", "b", "theirs"]);
  expect(await notesOn(stranger)).toEqual(["a", "b", "theirs"]);
});

test("turning sync back on for the same diary sends nothing again", async () => {
  const { phone } = await phoneAndTablet();
  await logAttack(phone);
  phone.sync.turnOff();
  const calls = await callsDuring(phone, () => phone.sync.turnOn());
  expect(pushesIn(calls)).toEqual([]);
  expect(calls.find(({ call }) => call === "fetchChanges").request.token).toBeDefined();
});

test("turning sync off and on is no answer to the question about another account", async () => {
  const { cloud, phone } = await phoneAndTablet();
  await logAttack(phone);
  phone.sync.turnOff();
  phone.connection.changeAccount("other");
  phone.sync.turnOn();
  await drain();
  expect(phone.status).toEqual({ state: "question", question: "otherAccount" });
  expect(cloud.account("other").zone).toBeNull();
});

test("a yes for one account does not carry over to the next", async () => {
  const { cloud, phone } = await phoneAndTablet();
  phone.connection.changeAccount("second");
  await drain();
  phone.connection.account = "third";
  phone.sync.agree();
  await drain();
  expect(phone.status).toEqual({ state: "question", question: "otherAccount" });
  expect(cloud.account("third").zone).toBeNull();
});

test("sync turned on while signed out asks before it uses the account that signs in", async () => {
  const world = makeWorld();
  const phone = await Device.install(world);
  phone.connection.status = "noAccount";
  phone.sync.turnOn();
  await logAttack(phone);
  phone.connection.changeAccount("own");
  await drain();
  expect(phone.status).toEqual({ state: "question", question: "firstAccount" });
  expect(inCloud(world)).toEqual({});
});

test("a zone that another device made anew is not read, even if the old token works", async () => {
  const { world, cloud, phone } = await phoneAndTablet();
  await logAttack(phone, { notes: "mine" });
  cloud.believesOldTokens = true;
  cloud.loseZone("own", "userDeletedZone");
  await storeDiary((await syncingDevice(world)).database, manyRecords(world, 10));
  await drain();
  await sync(phone);
  expect(phone.status).toEqual({ state: "question", question: "diaryGone" });
  expect(await notesOn(phone)).toEqual(["mine"]);
});

test("two devices that turn sync on at once end in one diary", async () => {
  const world = makeWorld();
  const devices = [await Device.install(world), await Device.install(world)];
  for (const [index, device] of devices.entries()) await logAttack(device, { notes: `${index}` });
  for (const device of devices) device.sync.turnOn();
  await world.clock.advance(MINUTE_MS);
  for (const device of devices) expect(await notesOn(device)).toEqual(["0", "1"]);
});

test("a yes to a question about a diary that is still there keeps the token and sends nothing", async () => {
  const { phone } = await phoneAndTablet();
  await logAttack(phone);
  phone.connection.once("fetchChanges", { code: "zoneNotFound" });
  await sync(phone);
  expect(phone.status).toEqual({ state: "question", question: "diaryGone" });
  const calls = await callsDuring(phone, () => phone.sync.agree());
  expect(pushesIn(calls)).toEqual([]);
  expect(calls.find(({ call }) => call === "fetchChanges").request.token).toBeDefined();
  expect(phone.status.state).toBe("upToDate");
});

test("a page from an account that signs in and out again in mid-pull is not applied", async () => {
  const { world, cloud, phone } = await phoneAndTablet();
  const stranger = await syncingDevice(world, "other");
  // The second save moves the marker, so the first page holds only an attack.
  for (const notes of ["theirs", "also theirs"]) await logAttack(stranger, { notes });
  Object.assign(cloud, { believesOldTokens: true, pageStyle: "single" });
  let pages = 0;
  phone.connection.mishap = (call) => {
    if (call === "fetchChanges") phone.connection.account = ++pages === 1 ? "other" : "own";
  };
  await sync(phone);
  expect(await notesOn(phone)).toEqual([]);
  expect(phone.status).toEqual({ state: "question", question: "otherAccount" });
});

test("an empty page from another account does not cut a whole re-fetch short", async () => {
  const { world, cloud, phone } = await phoneAndTablet();
  await syncingDevice(world, "other");
  for (const notes of ["a", "b", "c"]) await logAttack(phone, { notes });
  Object.assign(cloud, { believesOldTokens: true, pageStyle: "single" });
  cloud.account("own").zone.expireTokens();
  const { connection } = phone;
  let pages = 0;
  // The first request meets the expired token, and the second brings one attack.
  connection.mishap = (call) => {
    if (call === "userId") return;
    connection.account = call === "fetchChanges" && ++pages === 3 ? "other" : "own";
  };
  await sync(phone);
  expect(await notesOn(phone)).toEqual(["a", "b", "c"]);
});

import { expect, jest, test } from "@jest/globals";

import { ACCOUNT_STATUSES, wireAnswer } from "@/modules/diary-cloud/pipe";
import { makeWorld } from "@/testing/Device";

import { FakeConnection } from "./FakeConnection";

const connect = (isAlive) => {
  const { cloud, clock } = makeWorld();
  const connection = new FakeConnection(cloud, (ms, action) => clock.after(ms, action), "own");
  const pipe = connection.pipe(isAlive);
  const call = async (name) => wireAnswer.parse(JSON.parse(await pipe[name]("{}")));
  return { clock, connection, pipe, call, hasZone: () => cloud.account("own").zone !== null };
};

test.each(ACCOUNT_STATUSES)("the status %s is reported and decides access", async (status) => {
  const { connection, call, hasZone } = connect();
  connection.status = status;
  expect((await call("accountStatus")).status).toBe(status);
  await call("createZone");
  expect(hasZone()).toBe(status === "available");
});

test("offline, only the account status answers", async () => {
  const { connection, call } = connect();
  connection.isOnline = false;
  expect((await call("accountStatus")).status).toBe("available");
  expect((await call("userId")).failures).toEqual([{ code: "networkUnavailable" }]);
});

test.each([false, true])("a failure with afterCommit %s strikes once", async (afterCommit) => {
  const { connection, call, hasZone } = connect();
  const failure = { code: "zoneBusy", retryAfterSeconds: 3 };
  connection.once("createZone", { ...failure, afterCommit });
  expect((await call("createZone")).failures).toEqual([failure]);
  expect(hasZone()).toBe(afterCommit);
  expect((await call("createZone")).failures).toEqual([]);
});

test("delays fall before the server's work and before its answer", async () => {
  const { clock, connection, call, hasZone } = connect();
  const answered = jest.fn();
  connection.once("createZone", { delayBefore: 10, delayAfter: 10 });
  void call("createZone").then(answered);
  const states = [];
  for (const ms of [9, 1, 10]) {
    await clock.advance(ms);
    states.push({ isDone: hasZone(), answers: answered.mock.calls.length });
  }
  expect(states).toEqual([
    { isDone: false, answers: 0 },
    { isDone: true, answers: 0 },
    { isDone: true, answers: 1 },
  ]);
});

test.each(["a hung call", "a dead process"])("%s never hears an answer", async (cause) => {
  const { clock, connection, call } = connect(() => cause !== "a dead process");
  if (cause === "a hung call") connection.once("userId", { neverSettles: true });
  const settled = jest.fn();
  void call("userId").then(settled, settled);
  await clock.advance(1e9);
  expect(settled).not.toHaveBeenCalled();
});

test("a change of account is announced to listeners until they leave", async () => {
  const { connection, pipe, call } = connect();
  const listener = jest.fn();
  const subscription = pipe.addListener("onAccountChanged", listener);
  connection.changeAccount("second");
  subscription.remove();
  connection.changeAccount("third");
  expect(listener).toHaveBeenCalledTimes(1);
  expect((await call("userId")).userId).toBe("third");
});

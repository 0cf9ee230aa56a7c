import { expect, test } from "@jest/globals";

import { makeWorld } from "@/testing/Device";

const withZone = () => {
  const { cloud, clock } = makeWorld();
  const call = (name, request = {}) => cloud.serve("own", name, request);
  call("createZone");
  const save = (...ids) => call("modifyRecords", { save: ids.map((id) => ({ id, payload: id })) });
  return { cloud, clock, call, save };
};
const codesOf = ({ failures }) => Object.fromEntries(failures.map(({ id, code }) => [id, code]));
const manyIds = (length) => Array.from({ length }, (_, index) => `r${index}`);

test("a fetch gives the payload with the server's date, and fails for an absent id", () => {
  const { clock, call, save } = withZone();
  save("a");
  expect(call("fetchRecords", { ids: ["a", "b"] })).toMatchObject({
    records: [{ id: "a", payload: "a", modifiedAt: clock.now }],
    failures: [{ id: "b", code: "unknownItem" }],
  });
});

test("a save needs the record's current change tag", () => {
  const { call, save } = withZone();
  const { records } = save("a");
  expect(codesOf(save("a"))).toEqual({ a: "serverRecordChanged" });
  expect(call("modifyRecords", { save: records }).failures).toBeUndefined();
  expect(codesOf(call("modifyRecords", { save: records }))).toEqual({ a: "serverRecordChanged" });
  call("modifyRecords", { delete: ["a"] });
  expect(codesOf(call("modifyRecords", { save: records }))).toEqual({ a: "unknownItem" });
});

test("one refused record fails its whole batch, deletes included", () => {
  const { cloud, call, save } = withZone();
  save("old");
  cloud.rejectedIds.add("bad");
  const answer = call("modifyRecords", { save: [{ id: "good" }, { id: "bad" }], delete: ["old"] });
  expect(codesOf(answer)).toEqual({
    bad: "invalidArguments",
    good: "batchRequestFailed",
    old: "batchRequestFailed",
  });
  expect([...cloud.account("own").zone.records.keys()]).toEqual(["old"]);
});

const sized = (length) => (id) => ({ id, payload: "x".repeat(length) });

test.each([
  ["401 items", manyIds(401).map(sized(1)), "limitExceeded"],
  ["a record over 1 MB", ["a"].map(sized(1_000_001)), "limitExceeded"],
  ["a request over 2 MB", manyIds(3).map(sized(900_000)), "limitExceeded"],
  ["an id given twice", ["a", "a"].map(sized(1)), "invalidArguments"],
])("%s is refused", (_, save, code) => {
  expect(withZone().call("modifyRecords", { save }).failures).toMatchObject([{ code }]);
});

test("a full account refuses saves and can still be read", () => {
  const { cloud, call, save } = withZone();
  save("a");
  cloud.account("own").isFull = true;
  expect(codesOf(save("b"))).toEqual({ b: "quotaExceeded" });
  expect(call("fetchChanges").records).toMatchObject([{ id: "a" }]);
});

test.each(["full", "ragged", "single"])("%s pages bring each record once, unordered", (style) => {
  const { cloud, call, save } = withZone();
  const ids = manyIds(60);
  save(...ids);
  cloud.pageStyle = style;
  const pages = [];
  do pages.push(call("fetchChanges", { token: pages.at(-1)?.token, limit: 3 }));
  while (pages.at(-1).moreComing);

  const arrived = pages.flatMap(({ records }) => records.map(({ id }) => id));
  expect(arrived).not.toEqual(ids);
  expect(arrived.sort()).toEqual(ids.sort());
  const sizes = [...new Set(pages.map(({ records }) => records.length))].sort();
  expect(sizes).toEqual({ full: [3], ragged: [0, 1, 2, 3], single: [1] }[style]);
});

test("the feed reports a hard delete until its tokens expire", () => {
  const { cloud, call, save } = withZone();
  save("a");
  const { token } = call("fetchChanges");
  call("modifyRecords", { delete: ["a"] });
  expect(call("fetchChanges", { token }).deletedIds).toEqual(["a"]);
  cloud.account("own").zone.expireTokens();
  expect(call("fetchChanges", { token }).failures).toEqual([{ code: "changeTokenExpired" }]);
  expect(call("fetchChanges")).toMatchObject({ records: [], deletedIds: [] });
});

test("accounts do not see each other's zones", () => {
  const { cloud, save } = withZone();
  save("a");
  cloud.serve("other", "createZone", {});
  expect(cloud.serve("other", "fetchChanges", {}).records).toEqual([]);
});

test.each(["zoneNotFound", "userDeletedZone"])("a zone lost as %s comes back empty", (code) => {
  const { cloud, call, save } = withZone();
  save("a");
  cloud.loseZone("own", code);
  expect(call("fetchChanges").failures).toEqual([{ code }]);
  call("createZone");
  expect(call("fetchChanges").records).toEqual([]);
});

test("after a key reset the zone must be deleted before it can be made", () => {
  const { cloud, call } = withZone();
  cloud.loseZone("own", "keyReset");
  expect(call("createZone").failures).toEqual([{ code: "zoneNotFound", keyReset: true }]);
  call("deleteZone");
  expect(call("createZone")).toEqual({});
});

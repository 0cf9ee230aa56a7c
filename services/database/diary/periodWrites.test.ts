import { expect, test } from "@jest/globals";

import { period } from "@/domain/examples.test.support";
import { fieldsOfSpan, joinPeriods } from "@/domain/periods";
import { Device, makeWorld } from "@/testing/Device";

import { addPeriod, deletePeriod, updatePeriod } from "./periodWrites";
import { readPeriods } from "./queries";

const APRIL = period("04-01", "04-05");

/** `ids` are the rows of the first period as it is read. */
const diaryWith = async (...periods) => {
  const { database } = await Device.install(makeWorld());
  for (const fields of periods) await addPeriod(database, fields);
  const rows = () => database.read(readPeriods);
  const shown = async () => joinPeriods(await rows()).map(fieldsOfSpan);
  return { database, rows, shown, ids: joinPeriods(await rows())[0].ids };
};

const loggedTwice = () => diaryWith(period("03-01", "03-04"), period("03-03", "03-06"), APRIL);

test("a period logged twice is deleted as one, and the next is left alone", async () => {
  const { database, shown, ids } = await loggedTwice();
  expect(await shown()).toEqual([period("03-01", "03-06"), APRIL]);
  await deletePeriod(database, ids);
  expect(await shown()).toEqual([APRIL]);
});

test.each([
  [{ endDate: "2026-03-02" }, period("03-01", "03-02")],
  [{ endDate: null }, period("03-01")],
  [{ startDate: "2026-03-05" }, period("03-05", "03-06")],
  [period("02-01", "02-03"), period("02-01", "02-03")],
])("a period logged twice takes the change %j as one", async (changes, fields) => {
  const { database, rows, shown, ids } = await loggedTwice();
  await updatePeriod(database, ids, fields, changes);
  expect(await shown()).toEqual([fields, APRIL]);
  expect(await rows()).toMatchObject([fields, fields, APRIL]);
});

test("an edit keeps a date that changed while its form was open", async () => {
  const { database, shown, ids } = await diaryWith(period("03-02"));
  await updatePeriod(database, ids, period("03-02", "03-06"));
  await updatePeriod(database, ids, period("03-01"), { startDate: "2026-03-01" });
  expect(await shown()).toEqual([period("03-01", "03-06")]);
});

test("an edit to a period that was deleted while its form was open saves it whole", async () => {
  const { database, shown, ids } = await diaryWith(period("03-02"));
  await deletePeriod(database, ids);
  await updatePeriod(database, ids, period("03-02", "03-06"), { endDate: "2026-03-06" });
  expect(await shown()).toEqual([period("03-02", "03-06")]);
});

test("unchanged dates write nothing, nor does an end before the start", async () => {
  const { database, rows, ids } = await diaryWith(APRIL);
  const before = await rows();
  await updatePeriod(database, ids, APRIL);
  await expect(updatePeriod(database, ids, period("04-01", "03-31"))).rejects.toThrow("before");
  expect(await rows()).toEqual(before);
});

import { expect, test } from "@jest/globals";

import { at, day, period, spans } from "./examples.test.support";
import { isUnusuallyLong, periodProblems, periodStepOn, planPeriodSave } from "./periodEntry";
import { daysOfPeriod, fieldsOfSpan } from "./periods";

const OVERLAP = "These days overlap a period that is logged: 1 Mar 2026 – 5 Mar 2026.";

test.each([
  [period("04-21"), {}],
  [period("03-06", "03-06"), {}],
  [period("04-21", "05-01"), {}],
  [period("04-21", "05-02"), { endDate: "The end can’t be more than 10 days from today." }],
  [period("04-22"), { startDate: "The start can’t be in the future." }],
  [period("04-10", "04-09"), { endDate: "The end can’t be before the start." }],
  [period("03-05"), { startDate: OVERLAP }],
  [period("02-27", "03-01"), { endDate: OVERLAP }],
  [period("02-01", "03-06"), { endDate: OVERLAP }],
])("beside 1–5 March, %j has the faults %j", (fields, problems) => {
  expect(periodProblems(fields, spans(["03-01", "03-05"]), at("04-21"))).toEqual(problems);
});

test("a period with no end can be entered again with one, but not be swallowed by another", () => {
  const faults = (fields) => Object.keys(periodProblems(fields, spans("03-01"), at("04-21")));
  expect(faults(period("03-01", "03-05"))).toEqual([]);
  expect(faults(period("03-01"))).toEqual(["startDate"]);
  expect(faults(period("02-01", "03-05"))).toEqual(["endDate"]);
});

test("a period of over 15 days is unusually long", () => {
  const entries = [period("03-01", "03-15"), period("03-01", "03-16"), period("03-01")];
  expect(entries.map(daysOfPeriod).map(isUnusuallyLong)).toEqual([false, true, false]);
});

test.each([
  [["03-01", "03-04"], period("03-07", "03-08"), period("03-01", "03-08")],
  [["03-01", "03-04"], period("03-10"), period("03-01")],
  [["03-01", "03-04"], period("02-26"), period("02-26", "03-04")],
  [["03-01"], period("03-03"), period("03-01")],
  [["03-01", "03-04"], period("03-11"), null],
  [["03-01", "03-06"], period("03-03"), period("03-01", "03-06")],
  [["03-01", "03-04"], period("02-27", "03-06"), period("02-27", "03-06")],
  [["01-04"], period("01-02", "01-03"), period("01-02")],
  [["03-24", "04-03"], period("04-04", "04-05"), period("03-24", "04-05")],
])("%j and the entry %j are joined as %j", (logged, entry, expected) => {
  const plan = planPeriodSave({ fields: entry, edited: null }, spans(logged), 5);
  expect(plan.isJoined ? fieldsOfSpan(plan.period) : null).toEqual(expected);
});

test.each([
  [["01-04"], period("01-02", "01-03"), { ids: ["p0"], fields: period("01-02") }],
  [["01-04"], period("01-04", "01-08"), { ids: ["p0"], fields: period("01-04", "01-08") }],
  [["01-01", "01-04"], period("01-08"), { ids: [], fields: period("01-08") }],
])("joining %j and %j writes %j, which loses no logged day", (logged, fields, write) => {
  expect(planPeriodSave({ fields, edited: null }, spans(logged), 5).write).toEqual(write);
});

test.each([
  [[], "03-04", period("03-04")],
  [["03-01"], "03-01", period("03-01", "03-01")],
  [["03-01"], "03-10", period("03-01", "03-10")],
  [["03-01"], "03-11", period("03-11")],
  [["03-01", "04-01"], "03-04", period("03-01", "03-04")],
  [["03-01"], "02-28", period("02-28")],
  [[["03-01", "03-05"]], "03-04", period("03-01", "03-04")],
  [[["03-01", "03-05"]], "03-05", undefined],
  [[["03-01", "03-05"]], "03-06", period("03-06")],
  [[["03-01", "12-05"]], "03-29", period("03-29")],
])("with %j, one tap on %s enters %j", (logged, date, fields) => {
  expect(periodStepOn(day(date), spans(...logged))?.fields).toEqual(fields);
});

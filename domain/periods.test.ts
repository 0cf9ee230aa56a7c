import { expect, test } from "@jest/globals";

import { at, datesOf, day, period, spans } from "./examples.test.support";
import { bleedingDays, extensionFor, fieldsOfSpan, periodProblems } from "./periods";

const OVERLAP = { startDate: "These days overlap a period that is already logged." };

test.each([
  ["the same start", ["03-01", ["03-01", "03-04"]], [period("03-01", "03-04")]],
  ["starts a day apart", ["03-02", "03-01"], [period("03-01")]],
  ["a later start past the end", [["03-01", "03-03"], "03-06"], [period("03-01", "03-06")]],
  ["a start inside a long period", [["03-01", "03-14"], "03-13"], [period("03-01", "03-14")]],
  ["starts far apart", ["03-12", "03-01"], [period("03-01"), period("03-12")]],
])("reading rows with %s", (_, entries, read) => {
  expect(spans(...entries).map(fieldsOfSpan)).toEqual(read);
});

test("a joined period knows all of its rows", () => {
  expect(spans("03-02", "03-01")[0].ids).toEqual(["p1", "p0"]);
});

test("without an end, shading lasts the typical length, up to today and the next start", () => {
  const periods = spans(["01-05", "01-07"], "02-01", "03-01", "03-12", "04-01");
  expect(bleedingDays(periods, 12, day("04-02")).map(datesOf)).toEqual([
    ["01-05", "01-07"],
    ["02-01", "02-12"],
    ["03-01", "03-11"],
    ["03-12", "03-23"],
    ["04-01", "04-02"],
  ]);
});

test.each([
  [period("04-21"), {}],
  [period("03-06", "03-06"), {}],
  [period("04-22"), { startDate: "The start can’t be in the future." }],
  [period("04-10", "04-09"), { endDate: "The end can’t be before the start." }],
  [period("03-05"), OVERLAP],
  [period("02-27", "03-01"), OVERLAP],
])("beside 1–5 March, %j has the faults %j", (fields, problems) => {
  expect(periodProblems(fields, spans(["03-01", "03-05"]), at("04-21"))).toEqual(problems);
});

test.each([
  [["03-01", "03-04"], period("03-07", "03-08"), period("03-01", "03-08")],
  [["03-01", "03-04"], period("03-11"), period("03-01", "03-11")],
  [["03-01", "03-04"], period("02-26"), period("02-26", "03-04")],
  [["03-01"], period("03-03"), period("03-01")],
  [["03-01", "03-04"], period("03-12"), undefined],
  [["03-01", "03-06"], period("03-03"), period("03-01", "03-06")],
  [["03-01", "03-04"], period("02-27", "03-06"), period("02-27", "03-06")],
])("%j extended by %j becomes %j", (logged, entry, extended) => {
  expect(extensionFor(entry, spans(logged), 5)?.fields).toEqual(extended);
});

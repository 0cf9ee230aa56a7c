import { expect, test } from "@jest/globals";

import { datesOf, day, period, spans } from "./examples.test.support";
import { bleedingDays, fieldsOfSpan, joinPeriods, runningPeriod, runsIntoAnother } from "./periods";

test.each([
  ["the same start", ["03-01", ["03-01", "03-04"]], [period("03-01", "03-04")]],
  ["starts a day apart", ["03-02", "03-01"], [period("03-01")]],
  ["a later start past the end", [["03-01", "03-03"], "03-06"], [period("03-01")]],
  ["a start on the last day", [["03-01", "03-03"], "03-03"], [period("03-01", "03-03")]],
  ["starts 9 days apart", ["03-01", "03-10"], [period("03-01")]],
  ["starts 10 days apart", ["03-01", "03-11"], [period("03-01"), period("03-11")]],
  ["a chain of starts", ["03-01", "03-08", "03-15"], [period("03-01"), period("03-15")]],
  [
    "adjoining days",
    [
      ["03-24", "04-03"],
      ["04-04", "04-05"],
    ],
    [period("03-24", "04-05")],
  ],
  [
    "one clear day",
    [
      ["03-01", "03-11"],
      ["03-13", "03-14"],
    ],
    [period("03-01", "03-14")],
  ],
  ["two clear days", [["03-01", "03-11"], "03-14"], [period("03-01", "03-11"), period("03-14")]],
  ["adjoining starts 20 days apart", [["03-01", "03-20"], "03-21"], [period("03-01")]],
  [
    "adjoining starts 21 days apart",
    [["03-01", "03-21"], "03-22"],
    [period("03-01", "03-21"), period("03-22")],
  ],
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

test("an end that is a year out hides no period, and is cut before the next", () => {
  const read = joinPeriods([
    { id: "a", startDate: "2026-01-05", endDate: "2027-01-09" },
    { id: "b", ...period("02-02", "02-06") },
    { id: "c", ...period("03-02", "03-06") },
  ]);
  expect(read.map(({ ids }) => ids)).toEqual([["a"], ["b"], ["c"]]);
  expect(read.map(fieldsOfSpan)).toEqual([
    period("01-05", "02-01"),
    period("02-02", "02-06"),
    period("03-02", "03-06"),
  ]);
});

test("a period with no end is shaded through every day that was logged", () => {
  const periods = spans(["03-01", "03-04"], "03-08");
  expect(bleedingDays(periods, 5, day("03-20")).map(datesOf)).toEqual([["03-01", "03-08"]]);
});

test.each([
  [["03-01"], "03-10", true],
  [["03-01"], "03-11", false],
  [[["03-01", "03-04"]], "03-03", false],
  [[], "03-03", false],
])("with %j on %s, a period is running: %s", (entries, today, isRunning) => {
  expect(runningPeriod(spans(...entries), day(today)) !== null).toBe(isRunning);
});

test.each([
  [["01-05", "02-02"], true],
  [["01-05", "02-01"], false],
  [["01-30", "02-03"], false],
  [["03-01", "03-05"], false],
])("%j runs into a period from 2 February: %s", (entry, runsInto) => {
  expect(runsIntoAnother(spans(entry)[0], spans("02-02"))).toBe(runsInto);
});

import { expect, test } from "@jest/globals";

import {
  bandOf,
  daysOf,
  durationMs,
  endingBefore,
  endingNow,
  isEndUnknown,
  splitOpenAttacks,
} from "./attacks";
import { HOUR_MS } from "./days";
import { at, attack, datesOf } from "./examples.test.support";
import { describeLength } from "./wording";

const NOW = at("04-21 12:00");

test.each([
  ["within a day", "03-01 08:00", "03-01 20:00", ["03-01", "03-01"]],
  ["over two midnights", "02-28 23:00", "03-02 00:01", ["02-28", "03-02"]],
  ["that ends at midnight", "03-01 20:00", "03-02 00:00", ["03-01", "03-01"]],
  ["of no length at midnight", "03-02 00:00", "03-02 00:00", ["03-02", "03-02"]],
  ["that is still open", "04-19 23:00", null, ["04-19", "04-21"]],
])("the days of an attack %s", (_, start, end, days) => {
  expect(datesOf(daysOf(attack(at(start), end && at(end)), NOW))).toEqual(days);
});

test("a flight east over the date line leaves an attack its first day", () => {
  const flown = attack(at("03-02 08:00", "+13:00"), at("03-01 15:00", "-08:00"));
  expect(datesOf(daysOf(flown, NOW))).toEqual(["03-02", "03-02"]);
  expect(durationMs(flown, NOW) / HOUR_MS).toBe(4);
});

test("a forgotten attack counts its first day and no hours, and is given no end", () => {
  const forgotten = attack(at("04-01 12:00"), null);
  expect(durationMs(forgotten, NOW) / HOUR_MS).toBe(0);
  expect(datesOf(daysOf(forgotten, NOW))).toEqual(["04-01", "04-01"]);
  expect(isEndUnknown(forgotten, NOW)).toBe(true);
  expect(describeLength(forgotten)).toBe("no end recorded");
});

test("an attack with no end counts up to now for exactly 7 days", () => {
  const open = attack(at("04-14 12:00"), null);
  expect(durationMs(open, NOW) / HOUR_MS).toBe(168);
  expect(durationMs(open, at("04-21 12:01"))).toBe(0);
});

test("an attack of no length has no duration to show", () => {
  expect(describeLength(attack(at("04-14"), at("04-14")))).toBeNull();
});

test("the end is asked for only of attacks that began in the last 30 days", () => {
  const [recent, old] = [attack(at("03-22"), null), attack(at("03-21"), null)];
  expect(splitOpenAttacks([old, recent], NOW).unended).toEqual([recent]);
});

test("End takes the later of now and the start", () => {
  expect(endingNow(at("04-21 09:00"), NOW)).toBe("2026-04-21T12:00:00+00:00");
  expect(endingNow(at("04-21 12:04"), NOW)).toBe("2026-04-21T12:04:00+00:00");
});

test.each([
  [0, "light"],
  [3, "light"],
  [4, "medium"],
  [6, "medium"],
  [7, "strong"],
  [10, "strong"],
])("severity %d is %s", (severity, band) => {
  expect(bandOf(severity)).toBe(band);
});

test("of several open attacks, the one with the latest instant is ongoing", () => {
  const east = attack(at("04-21 10:00", "+09:00"), null, { id: "east" });
  const west = attack(at("04-20 22:00", "-07:00"), null, { id: "west" });
  expect(splitOpenAttacks([west, east], NOW)).toEqual({ ongoing: west, unended: [east] });
});

test("an attack is ongoing for exactly 7 days", () => {
  const open = attack(at("04-14 12:00"), null);
  expect(splitOpenAttacks([open], NOW)).toEqual({ ongoing: open, unended: [] });
  expect(splitOpenAttacks([open], at("04-21 12:01"))).toEqual({ ongoing: null, unended: [open] });
});

test.each([
  ["at the start of one that began last night", "04-20 23:00", "04-20 23:00"],
  ["now, for one that is a little ahead of the clock", "04-21 12:03", "04-21 12:00"],
  ["now, for one that began before it", "04-19 08:00", "04-21 12:00"],
])("an ongoing attack makes way for another by ending %s", (_, nextStart, end) => {
  expect(endingBefore(attack(at("04-20 08:00"), null), at(nextStart), NOW)).toBe(at(end));
});

import { expect, test } from "@jest/globals";
import * as fc from "fast-check";

import { cycleDayOn, cycleLength } from "./cycle";
import { TYPICAL, day, spans } from "./examples.test.support";

const withGaps = (gaps) =>
  [0, ...gaps].map((_, index) => ({
    start: gaps.slice(0, index).reduce((sum, gap) => sum + gap, 0),
    end: null,
  }));

test.each([
  ["one period", [], 33],
  ["a half, which rounds up", [28, 29], 29],
  ["gaps at both limits and just past them", [20, 21, 45, 46, 24], 30],
  ["30 periods, of which six count", [...Array(24).fill(45), 35, 25, 25, 25, 25], 27],
])("the cycle length with %s", (_, gaps, length) => {
  expect(cycleLength(withGaps(gaps), { ...TYPICAL, typicalCycleLen: 33 })).toBe(length);
});

test("a missed entry does not stretch the length", () => {
  expect(cycleLength(spans("01-05", "02-02", "03-30", "04-27"), TYPICAL)).toBe(28);
});

test("with no usable gap the typical length serves", () => {
  const typical = { ...TYPICAL, typicalCycleLen: 35 };
  expect(cycleLength(spans("01-01", "02-20", "04-13"), typical)).toBe(35);
});

const initials = (periods, typical, days) =>
  Array.from({ length: days }, (_, index) => cycleDayOn(day("01-01") + index, periods, typical))
    .map(({ phase }) => phase?.[0] ?? "?")
    .join("");

test("a usual cycle stays luteal through day 38, and is unknown after", () => {
  expect(initials(spans("01-01"), TYPICAL, 40)).toBe("mmmmmfffffffooolllllllllllllllllllllll??");
});

test("the period's own length counts, and wins over ovulation", () => {
  const short = { ...TYPICAL, typicalCycleLen: 21 };
  expect(initials(spans(["01-01", "01-03"]), short, 10)).toBe("mmmffoooll");
  expect(initials(spans(["01-01", "01-07"]), short, 10)).toBe("mmmmmmmoll");
});

test("a date belongs to the latest start on or before it", () => {
  const periods = spans("01-05", "02-02");
  expect(cycleDayOn(day("01-04"), periods, TYPICAL)).toBeNull();
  expect(cycleDayOn(day("02-01"), periods, TYPICAL).cycleDay).toBe(28);
  expect(cycleDayOn(day("02-02"), periods, TYPICAL).cycleDay).toBe(1);
});

test("every day has exactly one phase, and the phases come in order", () => {
  const lengths = fc.record({
    typicalCycleLen: fc.integer({ min: 21, max: 45 }),
    typicalPeriodLen: fc.integer({ min: 2, max: 10 }),
  });
  const property = fc.property(lengths, (typical) => {
    const { typicalCycleLen: cycle, typicalPeriodLen: bleeding } = typical;
    const days = initials(spans("01-01"), typical, cycle + 11);
    expect(days).toMatch(new RegExp(`^m{${bleeding}}f*o{0,3}l+\\?$`));
    expect(days.indexOf("l")).toBe(Math.max(bleeding, cycle - 13));
    expect(days.split("f").length - 1).toBe(Math.max(0, cycle - 16 - bleeding));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

import { expect, test } from "@jest/globals";

import { describePicture, describeRow, dotsOf, pictureCycles } from "./cyclePicture";
import { shapesOf } from "./cyclePictureShapes";
import { dayOf } from "./days";
import { TYPICAL, at, attack, datesOf, day, range, spans } from "./examples.test.support";

const picture = (periods, today, within) => pictureCycles(periods, TYPICAL, day(today), within);
const during = (first, last, severity) => attack(at(first), at(`${last} 18:00`), { severity });

test("there is a row from the first period on, and none before", () => {
  expect(picture([], "01-06")).toBeNull();
  const [row] = picture(spans("01-10"), "01-11").rows;
  expect([row.days, row.bleeding].map(datesOf)).toEqual([
    ["01-05", "01-11"],
    ["01-10", "01-11"],
  ]);
});

test("an attack just before a period is drawn once, in that period's row", () => {
  const drawn = picture(spans("01-10", "02-07"), "02-20");
  const attacks = [during("01-23", "01-23", 2), during("02-06", "02-07", 8)];
  const dots = dotsOf(drawn, attacks, at("02-20"));
  expect(drawn.rows.map((row, index) => describeRow(row, dots[index]))).toEqual([
    "Period of 10 January 2026, 28 days until the next. Attacks: day 14, light.",
    "Period of 7 February 2026, current cycle. Attacks: 1 day before, strong; day 1, strong.",
  ]);
});

test("only the last twelve cycles are drawn", () => {
  const periods = Array.from({ length: 15 }, (_, index) => ({
    start: dayOf("2025-01-01") + 28 * index,
    end: null,
  }));
  const { rows } = picture(periods, "02-01");
  expect(rows.map(({ start }) => start)).toEqual(periods.slice(3).map(({ start }) => start));
});

test("a long cycle is drawn whole, and a gap of over 90 days is cut and said to be", () => {
  const drawn = picture(spans("01-10", "03-11", "10-01"), "10-05");
  expect(drawn.columns).toBe(60);
  expect(drawn.rows.map(({ isCut }) => isCut)).toEqual([false, true, false]);
  expect(describeRow(drawn.rows[1], [])).toContain("204 days until the next, shown up to day 55.");
  expect(describePicture(drawn)).toContain("over 90 days");
});

test("a report's picture holds only the days of its range", () => {
  const periods = spans("01-10", "02-07", "03-07", "04-04");
  const { rows } = picture(periods, "05-01", range("02-09", "03-20"));
  expect(rows.map(({ days }) => datesOf(days))).toEqual([
    ["02-09", "03-01"],
    ["03-02", "03-20"],
  ]);
});

test("dots fall inside the window's box on its five days, in cycles of any length", () => {
  const drawn = picture(spans("01-10", "03-01"), "03-20");
  for (const [index, { start }] of drawn.rows.entries()) {
    const isInside = [-3, -2, 0, 2, 3].map((offset) => {
      const dots = Object.assign([], { [index]: [{ day: start + offset, band: "light" }] });
      const { bands, window } = shapesOf(drawn, dots, 300, 20);
      const x = parseFloat(bands.light.slice(1));
      return window.x < x && x < window.x + window.width;
    });
    expect(isInside).toEqual([false, true, true, true, false]);
  }
});

import { expect, test } from "@jest/globals";

import { THREEFOLD_RISK, UNRELATED_HABITS, shareWithPattern } from "@/testing/cycleHabits";

const DIARIES = 1000;
/** 1 in 20, and two standard errors of a sample of this size. */
const MOST_FLAGGED = 0.05 + 2 * Math.sqrt((0.05 * 0.95) / DIARIES);

const CASES = Object.keys(UNRELATED_HABITS).flatMap((name) =>
  [4, 12].map((cycles) => [name, cycles]),
);

test.each(CASES)("unrelated attacks seldom make a pattern: %s, %d cycles", (name, cycles) => {
  const share = shareWithPattern(UNRELATED_HABITS[name], cycles, DIARIES, cycles);
  expect(share).toBeLessThan(MOST_FLAGGED);
});

test("a threefold risk around periods is found in four of five 12-cycle diaries", () => {
  expect(shareWithPattern(THREEFOLD_RISK, 12, DIARIES, 1)).toBeGreaterThanOrEqual(0.8);
});

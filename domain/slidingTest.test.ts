import { expect, test } from "@jest/globals";

import { seededRandom } from "@/testing/random";

import { slidingTest } from "./slidingTest";

const ring = (marks, rowDays) => ({ marks: Uint8Array.from(marks, Number), rowDays });

/** The test as it is defined, with no short cut: each count's chance, cycle after cycle. */
const chancesByDefinition = (rings) => {
  let totals = [1];
  for (const { marks, rowDays } of rings) {
    const next = Array(totals.length + rowDays).fill(0);
    for (let turn = 0; turn < marks.length; turn++) {
      const turned = [...marks.slice(turn), ...marks.slice(0, turn)];
      const landed = turned.slice(0, rowDays).filter(Boolean).length;
      totals.forEach((chance, total) => (next[total + landed] += chance / marks.length));
    }
    totals = next;
  }
  return totals;
};

/** The worst error over the counts that can be seen. */
const worstError = (rings) => {
  let [worst, above] = [0, 1];
  chancesByDefinition(rings).forEach((chance, seen) => {
    above -= chance;
    if (chance < 1e-6) return;
    worst = Math.max(worst, Math.abs(slidingTest(rings, seen) - (above + chance / 2)));
  });
  return worst;
};

const SHAPES = {
  rare: (random) => () => random.chance(0.02),
  steady: (random) => () => random.chance(0.15),
  "nearly daily": (random) => () => random.chance(0.93),
  "one run in some cycles": (random) => {
    const length = random.pick([0, 0, 0, 2, 12]);
    return (day) => day < length;
  },
};

const randomRings = (random, count, shape, rowDays) =>
  Array.from({ length: count }, () => {
    const isMarked = shape(random);
    const marks = Array.from({ length: random.between(21, 35) }, (_, day) => isMarked(day));
    return ring(marks, rowDays);
  });

test("two neighbouring starts land in a row of two on one turn in ten", () => {
  expect(slidingTest([ring("1100000000", 2)], 2)).toBeCloseTo(0.05, 12);
  expect(slidingTest([ring("1100000000", 2)], 1)).toBeCloseTo(0.1 + 0.2 / 2, 12);
});

test("a count that no turn can change is even odds", () => {
  expect(slidingTest([ring("0000", 2), ring("1111", 3), ring("101", 3)], 5)).toBeCloseTo(0.5, 12);
});

test.each(Object.keys(SHAPES))("it is exact for a year of cycles: %s", (name) => {
  expect(worstError(randomRings(seededRandom(1), 13, SHAPES[name], 5))).toBeLessThan(1e-9);
});

test.each(Object.keys(SHAPES))("it is right to 0.001 for many years of cycles: %s", (name) => {
  const random = seededRandom(2);
  for (const [count, rowDays] of [
    [50, 5],
    [60, 13],
    [90, 3],
    [130, 5],
    [250, 3],
  ]) {
    expect(worstError(randomRings(random, count, SHAPES[name], rowDays))).toBeLessThan(0.001);
  }
});

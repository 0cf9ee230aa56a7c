import { expect, test } from "@jest/globals";
import * as fc from "fast-check";

import { fisherMidP } from "./fisher";

const choose = (n, k) =>
  k < 0 || k > n ? 0n : k === 0 ? 1n : (choose(n - 1, k - 1) * BigInt(n)) / BigInt(k);

const byCounting = (population, marked, drawn, hits) => {
  const ways = (count) => choose(marked, count) * choose(population - marked, drawn - count);
  let doubled = ways(hits);
  for (let count = hits + 1; count <= drawn; count++) doubled += 2n * ways(count);
  return Number((doubled * 10n ** 15n) / (2n * choose(population, drawn))) / 1e15;
};

test("three of four cups named rightly has a mid-p of 9 in 70", () => {
  expect(fisherMidP(8, 4, 4, 3)).toBeCloseTo(9 / 70, 12);
});

test("it agrees with exact counting on any table", () => {
  const cell = fc.nat(60);
  const property = fc.property(cell, cell, cell, cell, (a, b, c, d) => {
    const table = [a + b + c + d, a + b, a + c, a];
    expect(fisherMidP(...table)).toBeCloseTo(byCounting(...table), 10);
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test("ten years of days do not overflow it", () => {
  expect(fisherMidP(3650, 1200, 650, 240)).toBeCloseTo(byCounting(3650, 1200, 650, 240), 10);
});

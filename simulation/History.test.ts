import { expect, test } from "@jest/globals";

import { History } from "./History";

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9])("random history %i breaks no invariant", async (seed) => {
  await expect(new History(seed).run()).resolves.toBeInstanceOf(Set);
});

// Each once failed. A seed names its case only while the steps stay as they are.
test.each([
  ["a newer release's dose is taken back from a delete", 493820708],
  ["her own version comes back through a file", 493825137],
  ["an unanswered tombstone is purged, and an older one follows", 493828769],
  ["an import is sent, deleted and purged before its next pull", 493829701],
  ["two records of one page fail, for different reasons", 493830349],
  ["one pull reads a dose and takes it back from Delete all", 493832651],
  ["a later pull takes such a dose back", 493833268],
  ["a dose goes with its attack here, and by itself elsewhere", 493833046],
  ["a dose is removed by itself just before Delete all", 493833130],
  ["a pulled tombstone of a dose is taken back in a new diary", 530371954],
  ["Delete all takes a dose that cannot be fetched, after its attack", 664278204],
  ["an edit made after Delete all is still merged by field", 664274461],
  ["such an edit is not merged with the version that she deleted", 183203525],
])("the oracle accepts a history in which %s", async (_, seed) => {
  await expect(new History(seed).run()).resolves.toBeInstanceOf(Set);
});

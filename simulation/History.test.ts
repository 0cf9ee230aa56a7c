import { expect, test } from "@jest/globals";

import { History } from "./History";

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9])("random history %i breaks no invariant", async (seed) => {
  await expect(new History(seed).run()).resolves.toBeInstanceOf(Set);
});

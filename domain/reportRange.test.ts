import { expect, test } from "@jest/globals";

import { day } from "./examples.test.support";
import { presetCovering } from "./reportRange";

test.each([
  ["08-09", 1],
  ["08-08", 3],
  ["06-09", 3],
  ["06-08", 6],
  ["01-01", 6],
  [null, 1],
])("on 8 September, a diary from %s opens on %d months", (first, months) => {
  expect(presetCovering(first && day(first), day("09-08"))).toBe(months);
});

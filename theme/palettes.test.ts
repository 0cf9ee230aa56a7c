import { describe, expect, test } from "@jest/globals";

import { CALM_PALETTE, DAY_PALETTE, NIGHT_PALETTE } from "./palettes";

const luminance = (hex) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);

const contrast = (...colors) => {
  const [dark, light] = colors.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
};

const pairs = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));
const TEXT = [
  ...pairs(
    ["ink", "quietInk", "accent", "caution"],
    ["page", "panel", "card", "accentWash", "cautionWash"],
  ),
  ["ink", "periodWash"],
  ["onAction", "action"],
];
const MARKS = [
  ...pairs(["light", "medium", "strong", "period"], ["page", "card", "accentWash", "periodWash"]),
  ...pairs(["light", "periodMark"], ["page", "panel", "card"]),
];

describe.each([
  ["light", DAY_PALETTE, 21],
  ["dark", NIGHT_PALETTE, 21],
  ["Calm Mode", CALM_PALETTE, 8],
])("the %s palette", (_, palette, ceiling) => {
  const outside = (list, floor) =>
    list.filter(([ink, ground]) => {
      const ratio = contrast(palette[ink], palette[ground]);
      return ratio < floor || ratio > ceiling;
    });

  test(`keeps text between 4.5:1 and ${ceiling}:1`, () => expect(outside(TEXT, 4.5)).toEqual([]));
  test("keeps dots and bars at 3:1", () => expect(outside(MARKS, 3)).toEqual([]));
});

import type { SeverityBand } from "./attacks";
import { LEAD_DAYS, type CyclePicture, type Dot } from "./cyclePicture";
import type { DayRange } from "./days";
import { DOT_SIZES } from "./severityDots";
import { WINDOW_DAYS, WINDOW_REACH, lengthOf } from "./trackedCycles";

const PERIOD_HEIGHT = 15;
/** Dots shrink once a day is narrower than this, but stay large enough to tell apart. */
const FULL_DOT_DAY_WIDTH = 10;
const LEAST_DOT_SCALE = 0.75;
/** Room for a dot on the first day, and for the mark after a row that is cut. */
const EDGES = { left: 3, right: 9 };
const CHEVRON = "m4 -4l4 4l-4 4";
const WEEK = 7;
const LEAST_TICK_GAP = 44;

const rounded = (value: number) => Math.round(value * 10) / 10;

const capsule = (left: number, right: number, middle: number, height: number) => {
  const radius = rounded(Math.min(height, right - left) / 2);
  const [across, down] = [rounded(right - left - 2 * radius), rounded(height - 2 * radius)];
  const corner = (x: number, y: number) => `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`;
  return `M${rounded(left + radius)} ${rounded(middle - height / 2)}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`;
};

/** The picture as a few SVG paths, which the screen and the report each paint in their own way. */
export const shapesOf = (
  { rows, columns }: CyclePicture,
  dots: readonly (readonly Dot[])[],
  width: number,
  rowHeight: number,
) => {
  const dayWidth = (width - EDGES.left - EDGES.right) / columns;
  const dotScale = Math.max(LEAST_DOT_SCALE, Math.min(1, dayWidth / FULL_DOT_DAY_WIDTH));
  /** Where a day begins, given in days after the period's start. */
  const leftOf = (offset: number) => rounded(EDGES.left + (offset + LEAD_DAYS) * dayWidth);

  let [lines, cuts, periods] = ["", "", ""];
  const bands: Record<SeverityBand, string> = { light: "", medium: "", strong: "" };
  rows.forEach(({ start, days, bleeding, isCut }, index) => {
    const middle = (index + 0.5) * rowHeight;
    const edgesOf = ({ from, to }: DayRange) =>
      [leftOf(from - start), leftOf(to + 1 - start)] as const;
    const [left, right] = edgesOf(days);
    lines += `M${left} ${middle}H${right}`;
    if (isCut) cuts += `M${right} ${middle}${CHEVRON}`;
    if (lengthOf(bleeding) > 0) periods += capsule(...edgesOf(bleeding), middle, PERIOD_HEIGHT);
    for (const { day, band } of dots[index] ?? []) {
      const [centre, size] = [leftOf(day - start + 0.5), DOT_SIZES[band] * dotScale];
      bands[band] += capsule(centre - size / 2, centre + size / 2, middle, size);
    }
  });

  const step = WEEK * Math.ceil(LEAST_TICK_GAP / (WEEK * dayWidth));
  const ticks = Array.from({ length: Math.ceil(columns / step) }, (_, index) => ({
    label: index === 0 ? "Day 1" : String(index * step + 1),
    x: leftOf(index * step + 0.5),
  })).filter(({ x }) => x < width - LEAST_TICK_GAP / 6);

  const window = {
    x: leftOf(-WINDOW_REACH),
    y: 1,
    width: rounded(WINDOW_DAYS * dayWidth),
    height: rows.length * rowHeight - 2,
  };
  return { lines, cuts, periods, bands, window, ticks };
};

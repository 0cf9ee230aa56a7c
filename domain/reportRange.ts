import { lastMonths, type Day } from "./days";

export const PRESET_MONTHS = [1, 3, 6];

/** The shortest preset that holds the whole diary, or else the longest. */
export const presetCovering = (firstDay: Day | null, today: Day) =>
  PRESET_MONTHS.find((months) => lastMonths(months, today).from <= (firstDay ?? today)) ??
  PRESET_MONTHS.at(-1)!;

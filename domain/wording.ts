import type { AttackTimes } from "./attacks";
import {
  MINUTE_MS,
  calendarOf,
  dayOf,
  rangeOfMonths,
  type Day,
  type DayRange,
  type Month,
  type Timestamp,
} from "./days";
import type { Statistics } from "./statistics";

export const DASH = "–";

export const DISCLAIMER =
  "This app is for tracking and personal insight only. It gives no medical advice, diagnosis, treatment or prevention. Talk to a doctor about your symptoms and your medication.";

export const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? "" : "s"}`;

/** 2,000. The number is grouped here because loading `Intl` is slow. */
export const describeCount = (count: number) => String(count).replace(/\B(?=(\d{3})+$)/g, ",");

const MONTH_NAMES = Array.from({ length: 12 }, (_, month) => calendarOf(month * 31).format("MMM"));

/** Written from the text of the date, because a report formats hundreds of these. */
export const describeDate = (value: string) =>
  `${Number(value.slice(8, 10))} ${MONTH_NAMES[Number(value.slice(5, 7)) - 1]} ${value.slice(0, 4)}`;

export const describeDay = (day: Day, pattern = "D MMM YYYY") => calendarOf(day).format(pattern);

export const describeRange = ({ from, to }: DayRange) =>
  from === to ? describeDay(from) : `${describeDay(from)} – ${describeDay(to)}`;

export const describeMonth = (month: Month, pattern = "MMMM YYYY") =>
  describeDay(rangeOfMonths(month).from, pattern);

export const describeTime = (value: Timestamp, uses24Hours: boolean) => {
  if (uses24Hours) return value.slice(11, 16);
  const hour = Number(value.slice(11, 13));
  return `${hour % 12 || 12}${value.slice(13, 16)}\u00a0${hour < 12 ? "AM" : "PM"}`;
};

export const describeMoment = (value: Timestamp, uses24Hours: boolean) =>
  `${describeDate(value)}, ${describeTime(value, uses24Hours)}`;

/** Leaves out the date where it is that of `day`. */
export const describeMomentFrom = (day: Day, value: Timestamp, uses24Hours: boolean) =>
  (dayOf(value) === day ? describeTime : describeMoment)(value, uses24Hours);

export const describeDuration = (ms: number) => {
  const minutes = Math.floor(ms / MINUTE_MS);
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  if (hours === 0) return `${rest} min`;
  return rest === 0 ? `${hours} h` : `${hours} h ${rest} min`;
};

/** Null for an attack of no length: that is how one known only by its date is stored. */
export const describeLength = ({ startAt, endAt }: AttackTimes) => {
  if (endAt === null) return "no end recorded";
  const ms = Date.parse(endAt) - Date.parse(startAt);
  return ms === 0 ? null : describeDuration(ms);
};

const toTenths = (value: number) => Math.round(value * 10) / 10;

export const describeMean = (mean: number | null) =>
  mean === null ? DASH : toTenths(mean).toFixed(1);

export const BEFORE_FIRST_ATTACK = "Before the first logged attack";

export const FIGURE_NAMES = {
  attackDays: "Attack days",
  medicationDays: "Medication days",
  attacks: "Attacks",
  mean: "Mean severity",
  max: "Highest severity",
  hours: "Attack hours",
} as const;

/** The one rounding of each figure, so that every screen and the report agree. */
export const describeFigures = (stats: Statistics): Record<keyof typeof FIGURE_NAMES, string> => ({
  attackDays: String(stats.attackDays),
  medicationDays: String(stats.medicationDays),
  attacks: String(stats.attacks),
  mean: describeMean(stats.meanSeverity),
  max: String(stats.maxSeverity ?? DASH),
  hours: String(toTenths(stats.hours)),
});

export const describeEndsUnknown = ({ endsUnknown }: Statistics) =>
  endsUnknown === 0
    ? null
    : `${counted(endsUnknown, "attack")} with no end recorded, counted as one day and no hours${endsUnknown === 1 ? "" : " each"}.`;

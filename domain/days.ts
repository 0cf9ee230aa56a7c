import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";

dayjs.extend(utc);

/** `2026-05-11T23:30:00-07:00`: a moment, with the offset at which it happened. */
export type Timestamp = string;
/** `2026-05-11`, in no time zone. */
export type PlainDate = string;
/** Days since 1970-01-01. Loops count in these, because date objects are slow on Hermes. */
export type Day = number;
/** Months since January of year 0. */
export type Month = number;
/** Both ends included. */
export type DayRange = { from: Day; to: Day };

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const TIMESTAMP_FORMAT = "YYYY-MM-DDTHH:mm:ssZ";

/** The calendar day as written, so travel moves nothing. */
export const dayOf = (value: Timestamp | PlainDate): Day => Date.parse(value.slice(0, 10)) / DAY_MS;
export const dateOf = (day: Day): PlainDate => new Date(day * DAY_MS).toISOString().slice(0, 10);
export const instantOf = (value: Timestamp): number => Date.parse(value);

/** `2026-05-11T23:30:00`: what the clock on the wall showed. */
const wallClockOf = (value: Timestamp) => value.slice(0, 19);
export const offsetMsOf = (value: Timestamp) =>
  Date.parse(`${wallClockOf(value)}Z`) - instantOf(value);

/** Whole minutes, as the pickers offer, so that no hidden second puts an end before its start. */
export const timestampAt = (instant: number): Timestamp =>
  dayjs(instant - (instant % MINUTE_MS)).format(TIMESTAMP_FORMAT);

/** Reads a wall-clock time in the device's zone on that date. */
export const timestampFromWallClock = (wallClock: string): Timestamp =>
  dayjs(wallClock).format(TIMESTAMP_FORMAT);

/** A later moment, written at the same offset. */
export const timestampAfter = (value: Timestamp, ms: number): Timestamp =>
  wallClockOf(new Date(Date.parse(`${wallClockOf(value)}Z`) + ms).toISOString()) + value.slice(19);

export const laterOf = (a: Timestamp, b: Timestamp) => (instantOf(b) > instantOf(a) ? b : a);

export const calendarOf = (day: Day) => dayjs.utc(day * DAY_MS);

export const monthOf = (day: Day): Month => {
  const date = new Date(day * DAY_MS);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
};

const firstDayOf = (month: Month): Day => Date.UTC(Math.floor(month / 12), month % 12) / DAY_MS;

export const rangeOfMonths = (first: Month, last: Month = first): DayRange => ({
  from: firstDayOf(first),
  to: firstDayOf(last + 1) - 1,
});

export const monthsOf = ({ from, to }: DayRange): Month[] =>
  Array.from({ length: monthOf(to) - monthOf(from) + 1 }, (_, index) => monthOf(from) + index);

/** From the day after the same date some months ago, through today. */
export const lastMonths = (count: number, today: Day): DayRange => ({
  from: calendarOf(today).subtract(count, "month").valueOf() / DAY_MS + 1,
  to: today,
});

export const includesDay = ({ from, to }: DayRange, day: Day) => from <= day && day <= to;

export const intersect = (a: DayRange, b: DayRange): DayRange => ({
  from: Math.max(a.from, b.from),
  to: Math.min(a.to, b.to),
});

export const overlaps = (a: DayRange, b: DayRange) => a.from <= b.to && b.from <= a.to;

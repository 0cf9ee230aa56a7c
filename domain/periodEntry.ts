import { dateOf, dayOf, type Day, type Timestamp } from "./days";
import {
  MAX_END_AHEAD_DAYS,
  continuesPeriod,
  daysOfPeriod,
  endsTooFarAhead,
  fieldsOfSpan,
  joinSpans,
  lastLoggedDay,
  runningPeriod,
  type PeriodDays,
  type PeriodSpan,
} from "./periods";
import { describePeriod } from "./periodWording";
import { entryProblems, type Problems } from "./problems";
import type { PeriodFields } from "./records";

/** Periods do last longer than this, but a wrong month is likelier, so the form asks. */
export const LONG_PERIOD_DAYS = 15;

export const isUnusuallyLong = ({ start, end }: PeriodDays) =>
  end !== null && end - start + 1 > LONG_PERIOD_DAYS;

const clashes = (entry: PeriodDays, other: PeriodSpan) => {
  const overlaps = other.start <= lastLoggedDay(entry) && entry.start <= lastLoggedDay(other);
  // Entering a period again with its end is a way to end it. That is joined, not refused.
  const givesItsEnd =
    other.end === null && entry.end !== null && continuesPeriod(entry, other.start);
  return overlaps && !givesItsEnd;
};

/** The faults of the period form. Only the `entered` dates are held against the clock. */
export const periodProblems = (
  fields: PeriodFields,
  others: readonly PeriodSpan[],
  now: Timestamp,
  entered: Partial<PeriodFields> = fields,
): Problems => {
  const problems = entryProblems("period", fields, now, entered);
  if (problems.startDate || problems.endDate) return problems;
  const entry = daysOfPeriod(fields);
  if (entered.endDate && endsTooFarAhead(entry, dayOf(now))) {
    return { endDate: `The end can’t be more than ${MAX_END_AHEAD_DAYS} days from today.` };
  }
  const other = others.find((each) => clashes(entry, each));
  if (!other) return {};
  const field = other.start > entry.start ? "endDate" : "startDate";
  return { [field]: `These days overlap a period that is logged: ${describePeriod(other)}.` };
};

/** Dates that she gives, for a new period or for the `edited` one. */
export type PeriodEntry = {
  fields: PeriodFields;
  edited: PeriodSpan | null;
  /** Of an edit, the dates that she changed. */
  changes?: Partial<PeriodFields>;
};

export const othersThan = (edited: PeriodSpan | null, periods: readonly PeriodSpan[]) =>
  periods.filter(({ ids }) => !ids.some((id) => edited?.ids.includes(id)));

/** What one tap can say of a day: that a period ended on it, or started. Null if it ended already. */
export const periodStepOn = (day: Day, periods: readonly PeriodSpan[]): PeriodEntry | null => {
  const begun = periods.filter(({ start }) => start <= day);
  const latest = begun.at(-1);
  if (latest?.end === day) return null;
  const endsLater = latest && day < (latest.end ?? day) && continuesPeriod(latest, day);
  const edited = endsLater ? latest : runningPeriod(begun, day);
  if (!edited) return { fields: fieldsOfSpan({ start: day, end: null }), edited };
  const fields = fieldsOfSpan({ start: edited.start, end: day });
  return { fields, edited, changes: { endDate: dateOf(day) } };
};

/**
 * The `period` that an entry will be read as, and what to write for that: to the rows with these
 * `ids`, or with none to a new row.
 */
export const planPeriodSave = (
  { fields, edited, changes }: PeriodEntry,
  periods: readonly PeriodSpan[],
  typicalLength: number,
) => {
  const own = { ...daysOfPeriod(fields), ids: edited?.ids ?? [] };
  const period =
    joinSpans([...othersThan(edited, periods), own]).findLast(({ start }) => start <= own.start) ??
    own;
  const isJoined = period.ids.length > own.ids.length;
  // A row with no end stands for the typical length. A logged day past that needs its own row.
  const fitsOneRow = period.end !== null || lastLoggedDay(period) < period.start + typicalLength;
  const write =
    isJoined && fitsOneRow
      ? { ids: period.ids, fields: fieldsOfSpan(period) }
      : { ids: own.ids, fields, changes };
  return { period, isJoined, write };
};

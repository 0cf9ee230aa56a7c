import { dayOf, type Timestamp } from "./days";
import {
  MAX_END_AHEAD_DAYS,
  continuesPeriod,
  daysOfPeriod,
  endsTooFarAhead,
  joinSpans,
  lastLoggedDay,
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

/** What an entry and the logged periods that it touches would be read as. Null if it stands alone. */
export const joinedWith = (entry: PeriodDays, others: readonly PeriodSpan[]) => {
  const span = joinSpans([...others, { ...entry, ids: [] }]).findLast(
    ({ start }) => start <= entry.start,
  );
  return span && span.ids.length > 0 ? span : null;
};

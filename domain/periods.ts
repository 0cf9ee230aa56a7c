import { CYCLE_LENGTHS } from "./cycle";
import { dateOf, dayOf, type Day, type DayRange } from "./days";
import type { PeriodFields } from "./records";

/** Bleeding that restarts this soon after a first day is the same period, not a new cycle. */
export const SAME_PERIOD_DAYS = 10;
/** A period may pause for this many days and go on. */
const MAX_CLEAR_DAYS = 1;
/** She may enter the end that she expects. One further ahead than this is a slip. */
export const MAX_END_AHEAD_DAYS = 10;

export type PeriodDays = { start: Day; end: Day | null };

/** A period as it is read: one stored row, or several that describe the same one. */
export type PeriodSpan = PeriodDays & {
  ids: string[];
  /** In a period with no end, the latest day that one of its rows records. */
  loggedThrough?: Day;
  /** The end as it is stored, where `end` was cut because it runs into the next period. */
  uncutEnd?: Day;
};

export const daysOfPeriod = ({ startDate, endDate }: PeriodFields): PeriodDays => ({
  start: dayOf(startDate),
  end: endDate === null ? null : dayOf(endDate),
});

export const fieldsOfSpan = ({ start, end }: PeriodDays): PeriodFields => ({
  startDate: dateOf(start),
  endDate: end === null ? null : dateOf(end),
});

type LoggedDays = Omit<PeriodSpan, "ids">;

export const lastLoggedDay = ({ start, end, loggedThrough }: LoggedDays) =>
  end ?? loggedThrough ?? start;

/** One period or two: whether bleeding from `start` on is still part of the period before it. */
export const continuesPeriod = (period: LoggedDays, start: Day) => {
  const sinceFirstDay = start - period.start;
  const clearDays = start - lastLoggedDay(period) - 1;
  return (
    sinceFirstDay < SAME_PERIOD_DAYS ||
    (sinceFirstDay < CYCLE_LENGTHS.min && clearDays <= MAX_CLEAR_DAYS)
  );
};

/** The part that reaches furthest says whether the period has ended, so no end is invented. */
const joined = (earlier: PeriodSpan, later: PeriodSpan): PeriodSpan => {
  const lastDay = Math.max(lastLoggedDay(earlier), lastLoggedDay(later));
  const span = { ids: [...earlier.ids, ...later.ids], start: earlier.start };
  return earlier.end === lastDay || later.end === lastDay
    ? { ...span, end: lastDay }
    : { ...span, end: null, loggedThrough: lastDay };
};

/** Joins the parts that are one period. Ends are left as they are. */
export const joinSpans = (parts: readonly PeriodSpan[]) => {
  const spans: PeriodSpan[] = [];
  for (const part of [...parts].sort((a, b) => a.start - b.start)) {
    const previous = spans.at(-1);
    if (previous && continuesPeriod(previous, part.start)) {
      spans[spans.length - 1] = joined(previous, part);
    } else {
      spans.push(part);
    }
  }
  return spans;
};

const cutBefore = (span: PeriodSpan, next?: PeriodSpan): PeriodSpan =>
  next && span.end !== null && span.end >= next.start
    ? { ...span, end: next.start - 1, uncutEnd: span.end }
    : span;

/**
 * Stored rows as periods, earliest first. Two devices can log the same period, and an end can be
 * mistyped, so rows are joined and cut on reading, never by a write.
 */
export const joinPeriods = (rows: readonly (PeriodFields & { id: string })[]): PeriodSpan[] =>
  joinSpans(rows.map((row) => ({ ids: [row.id], ...daysOfPeriod(row) }))).map(
    (span, index, spans) => cutBefore(span, spans[index + 1]),
  );

/** The latest period, while it has no end and is recent enough to be still going. */
export const runningPeriod = (periods: readonly PeriodSpan[], today: Day) => {
  const latest = periods.at(-1);
  return latest?.end === null && today - latest.start < SAME_PERIOD_DAYS ? latest : null;
};

export const endsTooFarAhead = ({ end }: PeriodDays, today: Day) =>
  end !== null && end - today > MAX_END_AHEAD_DAYS;

/** Whether a period's end reaches the start of a later one that is not part of it. */
export const runsIntoAnother = (period: PeriodDays, others: readonly PeriodDays[]) =>
  others.some(({ start }) => start <= lastLoggedDay(period) && !continuesPeriod(period, start));

/** The days to shade. Without an end that is the typical length, cut at today and the next start. */
export const bleedingDays = (
  spans: readonly PeriodSpan[],
  typicalLength: number,
  today: Day,
): DayRange[] =>
  spans.map((span, index) => {
    const nextStart = spans[index + 1]?.start ?? Infinity;
    const assumedEnd = Math.min(span.start + typicalLength - 1, today, nextStart - 1);
    return { from: span.start, to: span.end ?? Math.max(assumedEnd, lastLoggedDay(span)) };
  });

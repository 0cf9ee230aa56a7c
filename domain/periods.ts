import { dateOf, dayOf, type Day, type DayRange, type Timestamp } from "./days";
import { entryProblems, type Problems } from "./problems";
import type { Period, PeriodFields } from "./records";

/** Bleeding that restarts this soon belongs to the same period, not to a new cycle. */
export const SAME_PERIOD_DAYS = 10;

/** A period as it is read: one stored row, or several that describe the same one. */
export type PeriodSpan = { ids: string[]; start: Day; end: Day | null };

/** Two devices can each log the same period. They are joined on reading, never by a write. */
export const joinPeriods = (periods: readonly Period[]): PeriodSpan[] => {
  const rows = periods
    .map(({ id, startDate, endDate }) => ({
      id,
      start: dayOf(startDate),
      end: endDate === null ? null : dayOf(endDate),
    }))
    .sort((a, b) => a.start - b.start);
  const spans: PeriodSpan[] = [];
  let previousStart = -Infinity;
  for (const { id, start, end } of rows) {
    const span = spans.at(-1);
    if (span && (start - previousStart < SAME_PERIOD_DAYS || start <= (span.end ?? span.start))) {
      span.ids.push(id);
      if (end !== null || span.end !== null) span.end = Math.max(end ?? start, span.end ?? start);
    } else {
      spans.push({ ids: [id], start, end });
    }
    previousStart = start;
  }
  return spans;
};

export const fieldsOfSpan = ({ start, end }: Omit<PeriodSpan, "ids">): PeriodFields => ({
  startDate: dateOf(start),
  endDate: end === null ? null : dateOf(end),
});

/** The days to shade. Without an end that is the typical length, cut at today and the next start. */
export const bleedingDays = (
  spans: readonly PeriodSpan[],
  typicalLength: number,
  today: Day,
): DayRange[] =>
  spans.map(({ start, end }, index) => {
    const nextStart = spans[index + 1]?.start ?? Infinity;
    const assumedEnd = Math.min(start + typicalLength - 1, Math.max(today, start), nextStart - 1);
    return { from: start, to: end ?? assumedEnd };
  });

export const periodProblems = (
  fields: PeriodFields,
  others: readonly PeriodSpan[],
  now: Timestamp,
  entered?: Partial<PeriodFields>,
): Problems => {
  const start = dayOf(fields.startDate);
  const end = dayOf(fields.endDate ?? fields.startDate);
  const overlapping = others.some(
    (other) => other.start <= end && start <= (other.end ?? other.start),
  );
  return {
    ...(overlapping && { startDate: "These days overlap a period that is already logged." }),
    ...entryProblems("period", fields, now, entered),
  };
};

/** The period that an entry is close enough to extend, and what that period would become. */
export const extensionFor = (
  fields: PeriodFields,
  others: readonly PeriodSpan[],
  typicalLength: number,
) => {
  const entry = {
    start: dayOf(fields.startDate),
    end: fields.endDate ? dayOf(fields.endDate) : null,
  };
  const near = others.find((other) => Math.abs(other.start - entry.start) <= SAME_PERIOD_DAYS);
  if (!near) return null;
  const [first, second] = near.start < entry.start ? [near, entry] : [entry, near];
  // With no end known, the typical length may already cover the later start.
  const covered = first.end === null && second.start < first.start + typicalLength;
  const end = second.end ?? (covered ? null : second.start);
  const latestEnd = end === null ? null : Math.max(end, first.end ?? end);
  return { span: near, fields: fieldsOfSpan({ start: first.start, end: latestEnd }) };
};

import type { Day } from "./days";
import type { PeriodSpan } from "./periods";

export const CYCLE_LENGTHS = { min: 21, max: 45, usual: 28 } as const;
export const PERIOD_LENGTHS = { min: 2, max: 10, usual: 5 } as const;

/** The luteal phase varies least between people, so ovulation is counted back from the end. */
const LUTEAL_DAYS = 14;
/** This long past the expected length, nothing can be said about the phase. */
const OVERRUN_DAYS = 10;
const STARTS_IN_MEAN = 6;

export const PHASES = ["menstrual", "follicular", "ovulatory", "luteal"] as const;
export type Phase = (typeof PHASES)[number];

export type TypicalLengths = { typicalCycleLen: number; typicalPeriodLen: number };

/** Other gaps mean a missed entry or a pregnancy more often than a cycle. */
export const isCycleGap = (days: number) => days >= CYCLE_LENGTHS.min && days <= CYCLE_LENGTHS.max;

export const cycleLength = (periods: readonly PeriodSpan[], typical: TypicalLengths) => {
  const starts = periods.slice(-STARTS_IN_MEAN).map(({ start }) => start);
  const gaps = starts
    .slice(1)
    .map((start, index) => start - starts[index]!)
    .filter(isCycleGap);
  if (gaps.length === 0) return typical.typicalCycleLen;
  return Math.round(gaps.reduce((sum, gap) => sum + gap) / gaps.length);
};

/** Without an end it is the typical length, or longer if later days are logged. */
export const periodLength = (
  { start, end, loggedThrough = start }: PeriodSpan,
  typical: TypicalLengths,
) =>
  end === null ? Math.max(typical.typicalPeriodLen, loggedThrough - start + 1) : end - start + 1;

/** Null is the unknown phase. Day 1 is the day on which the period starts. */
export const phaseOf = (cycleDay: number, periodLen: number, cycleLen: number): Phase | null => {
  const ovulation = cycleLen - LUTEAL_DAYS;
  if (cycleDay <= periodLen) return "menstrual";
  if (cycleDay < ovulation - 1) return "follicular";
  if (cycleDay <= ovulation + 1) return "ovulatory";
  return cycleDay <= cycleLen + OVERRUN_DAYS ? "luteal" : null;
};

export type CycleDay = {
  periodStart: Day;
  cycleDay: number;
  periodLen: number;
  cycleLen: number;
  phase: Phase | null;
};

/** Null before the first period. */
export const cycleDayOn = (
  day: Day,
  periods: readonly PeriodSpan[],
  typical: TypicalLengths,
): CycleDay | null => {
  const period = periods.findLast(({ start }) => start <= day);
  if (!period) return null;
  const cycleDay = day - period.start + 1;
  const [periodLen, cycleLen] = [periodLength(period, typical), cycleLength(periods, typical)];
  const phase = phaseOf(cycleDay, periodLen, cycleLen);
  return { periodStart: period.start, cycleDay, periodLen, cycleLen, phase };
};

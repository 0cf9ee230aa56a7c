import {
  cycleLength,
  isCycleGap,
  periodLength,
  phaseOf,
  type Phase,
  type TypicalLengths,
} from "./cycle";
import { intersect, type Day, type DayRange } from "./days";
import type { PeriodSpan } from "./periods";

/** Headache research counts an attack as menstrual from 2 days before a start through its third. */
export const WINDOW_REACH = 2;
export const WINDOW_DAYS = 2 * WINDOW_REACH + 1;
/** The window needs no estimate of ovulation, so it serves cycles up to this long. */
export const LONGEST_GAP = 90;

/** The days from one period's start to the next, or through today for the latest. */
export type Gap = {
  period: PeriodSpan;
  next: Day | null;
  length: number;
  /** Those of its days that are being compared. */
  days: DayRange;
  /** It has ended, and all of it is being compared. */
  isWhole: boolean;
};

export const lengthOf = ({ from, to }: DayRange) => Math.max(0, to - from + 1);

export const windowAround = (start: Day): DayRange => ({
  from: start - WINDOW_REACH,
  to: start + WINDOW_REACH,
});

export const gapsWithin = (periods: readonly PeriodSpan[], range: DayRange, today: Day): Gap[] =>
  periods
    .map((period, index) => {
      const next = periods[index + 1]?.start ?? null;
      const all = { from: period.start, to: next === null ? today : next - 1 };
      const length = lengthOf(all);
      const days = intersect(all, range);
      return { period, next, length, days, isWhole: next !== null && lengthOf(days) === length };
    })
    .filter(({ days }) => lengthOf(days) > 0);

/** A gap's tracked days, and those of them that fall in a row of the comparison. */
export type TrackedCycle<Row extends string> = {
  days: DayRange;
  isWhole: boolean;
  daysIn(row: Row): DayRange[];
};

/** The window lies at both ends of a gap: after its own period's start, and before the next. */
export const cyclesForWindow = (gaps: readonly Gap[]): TrackedCycle<"around">[] =>
  gaps
    .filter(({ length }) => length <= LONGEST_GAP)
    .map(({ period, next, days, isWhole }) => ({
      days,
      isWhole,
      daysIn: () =>
        (next === null ? [period.start] : [period.start, next]).map((start) =>
          intersect(windowAround(start), days),
        ),
    }));

/** Where each phase lies, in days after the period's start, and how many days have a phase. */
const layOutPhases = (periodLen: number, cycleLen: number) => {
  const phases: Partial<Record<Phase, DayRange>> = {};
  for (let offset = 0; ; offset++) {
    const phase = phaseOf(offset + 1, periodLen, cycleLen);
    if (phase === null) return { phases, knownDays: offset };
    phases[phase] = { from: phases[phase]?.from ?? offset, to: offset };
  }
};

export const suitsPhases = ({ next, length }: Gap) => next === null || isCycleGap(length);

export const cyclesForPhases = (
  gaps: readonly Gap[],
  periods: readonly PeriodSpan[],
  typical: TypicalLengths,
): TrackedCycle<Phase>[] => {
  const cycleLen = cycleLength(periods, typical);
  // Cycles differ only in the period's length, so each layout is worked out once.
  const layouts: ReturnType<typeof layOutPhases>[] = [];
  return gaps
    .filter(suitsPhases)
    .map(({ period, days, isWhole }) => {
      const periodLen = periodLength(period, typical);
      const { phases, knownDays } = (layouts[periodLen] ??= layOutPhases(periodLen, cycleLen));
      const dated = ({ from, to }: DayRange) =>
        intersect({ from: period.start + from, to: period.start + to }, days);
      return {
        days: dated({ from: 0, to: knownDays - 1 }),
        isWhole,
        daysIn: (phase: Phase) => (phases[phase] ? [dated(phases[phase])] : []),
      };
    })
    .filter(({ days }) => lengthOf(days) > 0);
};

import { daysOf, type AttackTimes } from "./attacks";
import { PHASES, type Phase, type TypicalLengths } from "./cycle";
import { DayMarks } from "./DayMarks";
import { dayOf, intersect, type Day, type DayRange, type Timestamp } from "./days";
import type { PeriodSpan } from "./periods";
import { slidingTest } from "./slidingTest";
import {
  WINDOW_DAYS,
  WINDOW_REACH,
  cyclesForPhases,
  cyclesForWindow,
  gapsWithin,
  lengthOf,
  suitsPhases,
  windowAround,
  type TrackedCycle,
} from "./trackedCycles";

export const CYCLES_NEEDED = 3;
export const ATTACKS_NEEDED = 6;
/** One bad week is no pattern, however unlikely: starts must fall in the row this many times. */
const REPEATS_NEEDED = 3;

/** Together these flag at most about 1 in 20 diaries whose attacks are unrelated to the cycle. */
const CONSISTENT_BELOW = { phase: 0.006, window: 0.03 };
const RAISED_FROM = 1.1;

export type RowKey = Phase | "around";

export type ComparisonRow = {
  key: RowKey;
  days: number;
  attackDays: number;
  /** Share of attack days over share of tracked days, to one decimal. Null without days. */
  ratio: number | null;
  /** Only a raised ratio is tested and judged. */
  p: number | null;
  verdict: "consistent" | "chance" | null;
};

/** The phases and the window each have tracked days of their own, and so totals of their own. */
export type Breakdown = {
  enough: boolean;
  cycles: number;
  /** Those that touch a tracked day, up to the number that is needed. */
  attacks: number;
  trackedDays: number;
  attackDays: number;
  gapsLeftOut: number;
  rows: ComparisonRow[];
};

export type PeriodCount = { periods: number; withAttack: number; byChance: number; since: Day };

export type PhaseComparison = {
  /** The row in which attacks cluster. Null while there is not enough data to say. */
  answer: RowKey | "noLink" | null;
  count: PeriodCount | null;
  /** The day of the diary's first attack, whatever the range. */
  firstAttack: Day | null;
  window: Breakdown;
  phases: Breakdown;
};

type Input = {
  attacks: readonly AttackTimes[];
  periods: readonly PeriodSpan[];
  typical: TypicalLengths;
  now: Timestamp;
  /** The whole diary when left out. */
  range?: DayRange;
};

type MarkedAttacks = {
  span: DayRange;
  each: DayRange[];
  days: DayMarks;
  starts: DayMarks;
  /** Infinity without attacks. */
  firstAttack: Day;
};

const markAttacks = ({ attacks, now }: Input, span: DayRange): MarkedAttacks => {
  const each = attacks.map((attack) => daysOf(attack, now));
  const [days, starts] = [new DayMarks(span), new DayMarks(span)];
  let firstAttack = Infinity;
  for (const { from, to } of each) {
    if (from < firstAttack) firstAttack = from;
    days.mark(from, to);
    starts.mark(from);
  }
  return { span, each, days, starts, firstAttack };
};

const sumOf = (ranges: readonly DayRange[], measure: (range: DayRange) => number) =>
  ranges.reduce((sum, range) => sum + measure(range), 0);

const tally = (ranges: readonly DayRange[], marked: MarkedAttacks) => ({
  days: sumOf(ranges, lengthOf),
  attackDays: sumOf(ranges, (range) => marked.days.count(range)),
});

const countAttacksTouching = (ranges: readonly DayRange[], marked: MarkedAttacks) => {
  const tracked = new DayMarks(marked.span);
  for (const { from, to } of ranges) tracked.mark(from, to);
  let count = 0;
  for (const days of marked.each) {
    if (tracked.count(days) > 0 && ++count === ATTACKS_NEEDED) break;
  }
  return count;
};

/** The cycles with a start in the row. The window spans two cycles, so it counts periods. */
const countRepeats = (key: RowKey, ranges: readonly DayRange[], { starts }: MarkedAttacks) => {
  const hits = ranges.filter((range) => starts.count(range) > 0);
  if (key !== "around") return hits.length;
  return hits.filter(({ from }, index) => hits[index - 1]?.to !== from - 1).length;
};

/** `rowByCycle` holds the row's days in each of the `tracked` cycles. */
const judge = (
  key: RowKey,
  tracked: readonly DayRange[],
  rowByCycle: readonly DayRange[][],
  marked: MarkedAttacks,
): Pick<ComparisonRow, "p" | "verdict"> => {
  const ranges = rowByCycle.flat();
  const rings = tracked.map((days, index) => ({
    marks: marked.starts.within(days),
    rowDays: sumOf(rowByCycle[index]!, lengthOf),
  }));
  const seen = sumOf(ranges, (range) => marked.starts.count(range));
  const p = slidingTest(rings, seen);
  const isUnlikely = p < CONSISTENT_BELOW[key === "around" ? "window" : "phase"];
  const repeats = countRepeats(key, ranges, marked) >= REPEATS_NEEDED;
  return { p, verdict: isUnlikely && repeats ? "consistent" : "chance" };
};

const breakDown = <Key extends RowKey>(
  keys: readonly Key[],
  cycles: readonly TrackedCycle<Key>[],
  marked: MarkedAttacks,
): Omit<Breakdown, "gapsLeftOut"> => {
  const tracked = cycles.map(({ days }) => days);
  const all = tally(tracked, marked);
  const attacks = countAttacksTouching(tracked, marked);
  const wholeCycles = cycles.filter(({ isWhole }) => isWhole).length;

  const rows = keys.map((key): ComparisonRow => {
    const rowByCycle = cycles.map((cycle) => cycle.daysIn(key));
    const { days, attackDays } = tally(rowByCycle.flat(), marked);
    const ratio =
      days === 0 || all.attackDays === 0
        ? null
        : Math.round((10 * attackDays * all.days) / (all.attackDays * days)) / 10;
    const isRaised = ratio !== null && ratio >= RAISED_FROM;
    const judgement = isRaised
      ? judge(key, tracked, rowByCycle, marked)
      : { p: null, verdict: null };
    return { key, days, attackDays, ratio, ...judgement };
  });

  return {
    enough: wholeCycles >= CYCLES_NEEDED && attacks >= ATTACKS_NEEDED,
    cycles: wholeCycles,
    attacks,
    trackedDays: all.days,
    attackDays: all.attackDays,
    rows,
  };
};

/** The count that a specialist asks for: at how many periods did an attack begin? */
const countPeriods = (
  { periods, now, range }: Input,
  tracked: readonly DayRange[],
  { span, starts, firstAttack }: MarkedAttacks,
): PeriodCount | null => {
  const hasStart = (window: DayRange) => starts.count(window) > 0;
  // A window that is still running, or that a report's range cuts, may have an attack out of sight.
  const isInSight = ({ from, to }: DayRange) =>
    to < dayOf(now) && (!range || (to <= range.to && Math.max(from, firstAttack) >= range.from));
  const windows = periods
    .map(({ start }) => windowAround(start))
    .filter((window) => window.to >= firstAttack && (hasStart(window) || isInSight(window)));

  const sinceFirst = tracked.map((days) => intersect(days, { from: firstAttack, to: span.to }));
  const days = sumOf(sinceFirst, lengthOf);
  if (!windows[0] || days === 0) return null;
  const dailyChance = sumOf(sinceFirst, (each) => starts.count(each)) / days;
  return {
    periods: windows.length,
    withAttack: windows.filter(hasStart).length,
    byChance: Math.round(windows.length * (1 - (1 - dailyChance) ** WINDOW_DAYS)),
    since: windows[0].from + WINDOW_REACH,
  };
};

const clearestRow = ({ enough, rows }: Breakdown) =>
  rows.filter(({ verdict }) => enough && verdict === "consistent").sort((a, b) => a.p! - b.p!)[0];

const answerFrom = (window: Breakdown, phases: Breakdown): PhaseComparison["answer"] => {
  if (!window.enough && !phases.enough) return null;
  return (clearestRow(window) ?? clearestRow(phases))?.key ?? "noLink";
};

export const comparePhases = (input: Input): PhaseComparison => {
  const { periods, typical } = input;
  const today = dayOf(input.now);
  const logged = { from: windowAround(periods[0]?.start ?? today).from, to: today };
  const span = intersect(logged, input.range ?? logged);
  const gaps = gapsWithin(periods, span, today);
  const marked = markAttacks(input, span);

  const windowCycles = cyclesForWindow(gaps);
  const window = {
    ...breakDown(["around"], windowCycles, marked),
    gapsLeftOut: gaps.length - windowCycles.length,
  };
  const phases = {
    ...breakDown(PHASES, cyclesForPhases(gaps, periods, typical), marked),
    gapsLeftOut: gaps.filter((gap) => !suitsPhases(gap)).length,
  };
  const answer = answerFrom(window, phases);
  const windowDays = windowCycles.map(({ days }) => days);
  return {
    answer,
    count: answer && countPeriods(input, windowDays, marked),
    firstAttack: input.attacks.length === 0 ? null : marked.firstAttack,
    window,
    phases,
  };
};

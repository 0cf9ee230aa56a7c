import type { AttackTimes } from "@/domain/attacks";
import { dateOf, dayOf, type Day } from "@/domain/days";
import type { PeriodSpan } from "@/domain/periods";
import { comparePhases } from "@/domain/phaseComparison";
import { WINDOW_REACH } from "@/domain/trackedCycles";

import { seededRandom, type Random } from "./random";

export type Habit = {
  /** The chance that an attack starts on a day that is free of one. */
  chance: number;
  /** How many days attacks last, each as likely as the next. */
  lengths: number[];
  /** Each day of an attack is logged as a new one. */
  dayByDay?: boolean;
  /** The chance in bad spells, which last a week on average and take up a fifth of the days. */
  badSpellChance?: number;
  /** Her usual cycle length lies between these. */
  cycle?: [least: number, most: number];
  /** How many times as likely a start is in the window around a period. */
  windowRisk?: number;
};

const TWO_A_MONTH = 2 / 30;

export const UNRELATED_HABITS = {
  steady: { chance: 0.1, lengths: [1, 1, 2, 3] },
  frequent: { chance: 0.4, lengths: [1, 1, 2] },
  "day by day": { chance: 0.08, lengths: [1, 2, 3, 4], dayByDay: true },
  "bad weeks": { chance: 0.03, lengths: [1], badSpellChance: 0.6 },
  "long cycles": { chance: 0.1, lengths: [1, 1, 2, 3], cycle: [40, 65] },
} satisfies Record<string, Habit>;

export const THREEFOLD_RISK: Habit = { chance: TWO_A_MONTH, lengths: [1], windowRisk: 3 };

/** Each cycle differs from her usual length by up to this share of it. */
const CYCLE_SPREAD = 0.12;
const SPELL_CHANCES = { begins: 1 / 28, ends: 1 / 7 };

const attackOver = (first: Day, last: Day): AttackTimes => ({
  startAt: `${dateOf(first)}T08:00:00+00:00`,
  endAt: `${dateOf(last)}T20:00:00+00:00`,
});

/** A made-up diary of so many finished cycles, and part of one more. */
export const diaryWithHabit = (random: Random, habit: Habit, cycles: number) => {
  const usual = random.between(...(habit.cycle ?? [25, 33]));
  const spread = Math.round(usual * CYCLE_SPREAD);
  const starts = [dayOf("2026-01-01")];
  while (starts.length <= cycles + 1) {
    starts.push(starts.at(-1)! + usual + random.between(-spread, spread));
  }
  const nextStart = starts.at(-1)!;
  const today = random.between(starts.at(-2)!, nextStart - 1);

  const attacks: AttackTimes[] = [];
  let [isBadSpell, freeFrom] = [false, -Infinity];
  for (let day = starts[0]!; day <= today; day++) {
    if (random.chance(isBadSpell ? SPELL_CHANCES.ends : SPELL_CHANCES.begins)) {
      isBadSpell = !isBadSpell;
    }
    const isInWindow = starts.some((start) => Math.abs(day - start) <= WINDOW_REACH);
    const chance = (isBadSpell && habit.badSpellChance) || habit.chance;
    if (day < freeFrom || !random.chance(chance * ((isInWindow && habit.windowRisk) || 1)))
      continue;
    const last = Math.min(today, day + random.pick(habit.lengths) - 1);
    if (!habit.dayByDay) attacks.push(attackOver(day, last));
    else for (let each = day; each <= last; each++) attacks.push(attackOver(each, each));
    freeFrom = last + 1;
  }

  return {
    attacks,
    periods: starts.slice(0, -1).map((start): PeriodSpan => ({ ids: [], start, end: null })),
    typical: { typicalCycleLen: 28, typicalPeriodLen: 5 },
    now: `${dateOf(today)}T22:00:00+00:00`,
  };
};

/** Among the diaries that have enough data for an answer, the share that names a pattern. */
export const shareWithPattern = (habit: Habit, cycles: number, diaries: number, seed: number) => {
  const random = seededRandom(seed);
  const answers = Array.from(
    { length: diaries },
    () => comparePhases(diaryWithHabit(random, habit, cycles)).answer,
  ).filter((answer) => answer !== null);
  return answers.filter((answer) => answer !== "noLink").length / answers.length;
};

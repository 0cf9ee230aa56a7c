import { groupBy } from "@/utils/groupBy";

import { daysOf, instantsWithin, isEndUnknown } from "./attacks";
import {
  HOUR_MS,
  dayOf,
  includesDay,
  intersect,
  overlaps,
  type Day,
  type DayRange,
  type Timestamp,
} from "./days";
import type { Attack, Dose } from "./records";
import { tagsWithIds, type TagList } from "./tags";

export type Statistics = {
  attacks: number;
  attackDays: number;
  meanSeverity: number | null;
  maxSeverity: number | null;
  hours: number;
  medicationDays: number;
  /** Attacks whose end is unknown, and whose days and hours are therefore too low. */
  endsUnknown: number;
};

type Entries = { attacks: readonly Attack[]; doses: readonly Dose[] };

export const meanOf = (values: readonly number[]) =>
  values.length === 0 ? null : values.reduce((sum, value) => sum + value) / values.length;

export const attacksTouching = <Each extends Attack>(
  attacks: readonly Each[],
  range: DayRange,
  now: Timestamp,
) => attacks.filter((attack) => overlaps(daysOf(attack, now), range));

export const attacksStarting = (attacks: readonly Attack[], range: DayRange) =>
  attacks.filter(({ startAt }) => includesDay(range, dayOf(startAt)));

const dosesTaken = (doses: readonly Dose[], range: DayRange) =>
  doses.filter(({ takenAt }) => includesDay(range, dayOf(takenAt)));

export const countDoseDays = (doses: readonly Dose[]) =>
  new Set(doses.map(({ takenAt }) => dayOf(takenAt))).size;

/** The highest severity of each attack day in the range. */
export const severityByDay = (attacks: readonly Attack[], range: DayRange, now: Timestamp) => {
  const severities = new Map<Day, number>();
  for (const attack of attacks) {
    const { from, to } = intersect(daysOf(attack, now), range);
    for (let day = from; day <= to; day++) {
      severities.set(day, Math.max(attack.severity, severities.get(day) ?? 0));
    }
  }
  return severities;
};

/** An hour in which attacks overlap counts once. */
const countHours = (attacks: readonly Attack[], range: DayRange, now: Timestamp) => {
  const stretches = attacks
    .map((attack) => instantsWithin(attack, range, now))
    .sort((a, b) => a.start - b.start);
  let total = 0;
  let countedUntil = -Infinity;
  for (const { start, end } of stretches) {
    total += Math.max(0, end - Math.max(start, countedUntil));
    countedUntil = Math.max(countedUntil, end);
  }
  return total / HOUR_MS;
};

/** Count and severity go to the range that an attack starts in; days and hours go where they fall. */
export const statisticsFor = (
  { attacks, doses }: Entries,
  range: DayRange,
  now: Timestamp,
): Statistics => {
  const touching = attacksTouching(attacks, range, now);
  const severities = attacksStarting(touching, range).map(({ severity }) => severity);
  return {
    attacks: severities.length,
    attackDays: severityByDay(touching, range, now).size,
    meanSeverity: meanOf(severities),
    maxSeverity: severities.length === 0 ? null : severities.reduce((a, b) => Math.max(a, b)),
    hours: countHours(touching, range, now),
    medicationDays: countDoseDays(dosesTaken(doses, range)),
    endsUnknown: touching.filter((attack) => isEndUnknown(attack, now)).length,
  };
};

/** Null before the diary's first attack: zeros there would read as an illness that is new. */
export const knownStatistics = (
  entries: Entries,
  range: DayRange,
  firstAttack: Day | null,
  now: Timestamp,
) => {
  const statistics = statisticsFor(entries, range, now);
  // A dose may be taken on the eve of its attack.
  const hasBegun =
    (firstAttack !== null && firstAttack <= range.to) || statistics.medicationDays > 0;
  return hasBegun ? statistics : null;
};

const TOP_COUNT = 5;

export const mostLogged = (
  attacks: readonly Attack[],
  field: "symptomIds" | "triggerIds",
  tags: TagList,
) =>
  [
    ...groupBy(
      attacks.flatMap((attack) => tagsWithIds(attack[field], tags)),
      ({ name }) => name,
    ),
  ]
    .map(([name, uses]) => ({ name, count: uses.length }))
    .sort((a, b) => b.count - a.count || a.name.localeCompare(b.name))
    .slice(0, TOP_COUNT);

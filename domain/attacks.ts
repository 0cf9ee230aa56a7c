import {
  DAY_MS,
  dayOf,
  instantOf,
  laterOf,
  offsetMsOf,
  type Day,
  type DayRange,
  type Timestamp,
} from "./days";
import { END_ASKED_DAYS, MAX_ATTACK_MS, MAX_SEVERITY } from "./limits";
import type { Attack, AttackFields } from "./records";

export type AttackTimes = Pick<AttackFields, "startAt" | "endAt">;

export type SeverityBand = "light" | "medium" | "strong";

/** Severity 0 is aura without pain: still an attack, so it is light. */
export const SEVERITY_BANDS: Record<SeverityBand, { name: string; min: number; max: number }> = {
  light: { name: "Light", min: 0, max: 3 },
  medium: { name: "Medium", min: 4, max: 6 },
  strong: { name: "Strong", min: 7, max: MAX_SEVERITY },
};

export const nearestSeverity = (value: number) => Math.min(MAX_SEVERITY, Math.max(0, value));

export const bandOf = (severity: number): SeverityBand =>
  severity >= SEVERITY_BANDS.strong.min
    ? "strong"
    : severity >= SEVERITY_BANDS.medium.min
      ? "medium"
      : "light";

/** What the slider shows before it is touched. */
export const FIRST_SEVERITY = 5;

export const blankAttack = (startAt: Timestamp, now: Timestamp): AttackFields => ({
  startAt,
  endAt: null,
  severity: FIRST_SEVERITY,
  symptomIds: [],
  triggerIds: [],
  notes: "",
  createdAt: new Date(now).toISOString(),
});

/** Too long ago for an attack that began then to be going on still. */
export const isPastLimit = (startAt: Timestamp, now: Timestamp) =>
  instantOf(now) - instantOf(startAt) > MAX_ATTACK_MS;

/** What the End button sets. */
export const endingNow = (startAt: Timestamp, now: Timestamp) => laterOf(now, startAt);

/** It has no end and cannot be going on still, so it counts its first day and no hours. */
export const isEndUnknown = ({ startAt, endAt }: AttackTimes, now: Timestamp) =>
  endAt === null && isPastLimit(startAt, now);

/** The end of an ongoing attack that a new one replaces: now, or the new start if that is earlier. */
export const endingBefore = (ongoing: AttackTimes, nextStart: Timestamp, now: Timestamp) =>
  instantOf(ongoing.startAt) <= instantOf(nextStart) && instantOf(nextStart) < instantOf(now)
    ? nextStart
    : endingNow(ongoing.startAt, now);

export const mayBeOngoing = ({ startAt, endAt }: AttackTimes, now: Timestamp) =>
  endAt === null && !isPastLimit(startAt, now);

/** Where counting stops. An attack that may be going on still counts up to now. */
export const countedEnd = (attack: AttackTimes, now: Timestamp): Timestamp =>
  attack.endAt ?? (isEndUnknown(attack, now) ? attack.startAt : endingNow(attack.startAt, now));

export const durationMs = (attack: AttackTimes, now: Timestamp) =>
  instantOf(countedEnd(attack, now)) - instantOf(attack.startAt);

/** Every calendar day that the attack spans. An end at exactly midnight adds no day. */
export const daysOf = (attack: AttackTimes, now: Timestamp): DayRange => {
  const end = countedEnd(attack, now);
  const from = dayOf(attack.startAt);
  const endsAtMidnight = end.startsWith("00:00:00", 11);
  return { from, to: Math.max(from, dayOf(end) - (endsAtMidnight ? 1 : 0)) };
};

/** The instants between which the attack lies inside the range. */
export const instantsWithin = (attack: AttackTimes, range: DayRange, now: Timestamp) => {
  const end = countedEnd(attack, now);
  const days = daysOf(attack, now);
  const [first, last] = [instantOf(attack.startAt), instantOf(end)];
  const startOf = (day: Day) => {
    if (day <= days.from) return first;
    if (day > days.to) return last;
    // The clocks may have changed during the attack; the nearer end is the better witness.
    const witness = day - days.from <= days.to + 1 - day ? attack.startAt : end;
    return Math.min(last, Math.max(first, day * DAY_MS - offsetMsOf(witness)));
  };
  return { start: startOf(range.from), end: startOf(range.to + 1) };
};

export const byStart = (a: Attack, b: Attack) =>
  instantOf(a.startAt) - instantOf(b.startAt) || (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1);

/**
 * Sync and import can bring several open attacks together. Only the latest is ongoing, and only
 * for 7 days. `unended` are the others that are recent enough for her to remember their end.
 */
export const splitOpenAttacks = (open: readonly Attack[], now: Timestamp) => {
  const latestFirst = [...open].sort(byStart).reverse();
  const [latest] = latestFirst;
  const ongoing = latest && mayBeOngoing(latest, now) ? latest : null;
  const unended = latestFirst.filter(
    (attack) => attack !== ongoing && dayOf(now) - dayOf(attack.startAt) <= END_ASKED_DAYS,
  );
  return { ongoing, unended };
};

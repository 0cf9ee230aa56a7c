import { countedEnd, mayBeOngoing, type AttackTimes } from "./attacks";
import { shiftedBy } from "./clocks";
import { MINUTE_MS, instantOf, timestampAfter, type Timestamp } from "./days";
import { DOSE_REACH_MS, USUAL_DOSE_COUNT } from "./limits";
import type { DoseFields } from "./records";
import { medicationName, type TagList } from "./tags";
import { describeDuration } from "./wording";

export const RELIEF_NAMES = ["None", "A little", "Good", "Complete"] as const;

/** A medicine and its amount. */
export type DosePair = Pick<DoseFields, "medicationId" | "dose">;
type TimedPair = DosePair & { takenAt: Timestamp };

export const describeDose = ({ medicationId, dose }: DosePair, tags: TagList) =>
  `${medicationName(medicationId, tags)} ${dose}`.trim();

/**
 * Her own most recent pairs. They come in the order of their names, so that taking one never moves
 * another under her thumb.
 */
export const usualDoses = (latestFirst: readonly DosePair[], tags: TagList) => {
  const byName = new Map<string, DosePair>();
  for (const pair of latestFirst) {
    if (byName.size === USUAL_DOSE_COUNT) break;
    const name = describeDose(pair, tags).toLowerCase();
    const isOffered = tags.byId.get(pair.medicationId)?.archived === false;
    if (isOffered && !byName.has(name)) byName.set(name, pair);
  }
  return [...byName].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, pair]) => pair);
};

/** Choosing a medicine fills in its last amount. One that she typed before choosing any is kept. */
export const withMedicine = (
  current: DosePair,
  medicationId: string,
  latestFirst: readonly DosePair[],
  tags: TagList,
): DosePair => {
  const lastAmountOf = (id: string) =>
    latestFirst.find((pair) => tags.byId.get(id)?.ids.includes(pair.medicationId))?.dose;
  if (current.dose && !current.medicationId) return { medicationId, dose: current.dose };
  const typed = current.dose === lastAmountOf(current.medicationId) ? "" : current.dose;
  return { medicationId, dose: lastAmountOf(medicationId) ?? typed };
};

const minuteOf = (time: Timestamp) => Math.floor(instantOf(time) / MINUTE_MS);

export const minutesSince = (takenAt: Timestamp, now: Timestamp) =>
  Math.max(0, minuteOf(now) - minuteOf(takenAt));

export const describeTimeSince = (takenAt: Timestamp, now: Timestamp) => {
  const minutes = minutesSince(takenAt, now);
  return minutes === 0 ? "just now" : `${describeDuration(minutes * MINUTE_MS)} ago`;
};

/** The dose that `next` would only repeat. The next minute counts, as a double tap can cross it. */
export const repeatedDose = <Dose extends TimedPair>(doses: readonly Dose[], next: TimedPair) =>
  doses.find(
    ({ medicationId, dose, takenAt }) =>
      medicationId === next.medicationId &&
      dose === next.dose &&
      Math.abs(minuteOf(takenAt) - minuteOf(next.takenAt)) <= 1,
  );

/** Doses of one minute are stored a second apart, which keeps their order on every device. */
export const afterOthersInMinute = (takenAt: Timestamp, others: readonly TimedPair[]) => {
  const taken = others
    .filter((other) => minuteOf(other.takenAt) === minuteOf(takenAt))
    .map((other) => instantOf(other.takenAt));
  if (taken.length === 0) return takenAt;
  const lastSecond = (minuteOf(takenAt) + 1) * MINUTE_MS - 1000;
  const instant = Math.min(Math.max(...taken) + 1000, lastSecond);
  return timestampAfter(takenAt, instant - instantOf(takenAt));
};

/** Now while the attack may be going on, and otherwise its start. */
export const defaultDoseTime = (attack: AttackTimes, now: Timestamp) =>
  mayBeOngoing(attack, now) ? now : attack.startAt || now;

export const DOSE_TOO_FAR = "A dose must lie within a day of its attack.";

export const isNearAttack = (takenAt: Timestamp, attack: AttackTimes, now: Timestamp) => {
  const start = instantOf(attack.startAt);
  // A form's end can be unfinished, or before the start, while the dates are being corrected.
  const end = Math.max(start, instantOf(countedEnd(attack, now)) || start);
  return start - DOSE_REACH_MS <= instantOf(takenAt) && instantOf(takenAt) <= end + DOSE_REACH_MS;
};

/** A dose that its attack would leave behind keeps its distance from the start. */
export const timeAfterMove = (
  { takenAt, startAt }: { takenAt: Timestamp; startAt: Timestamp },
  moved: AttackTimes,
  now: Timestamp,
) => {
  if (!takenAt || !startAt || !moved.startAt || isNearAttack(takenAt, moved, now)) return takenAt;
  const followed = shiftedBy(moved.startAt, instantOf(takenAt) - instantOf(startAt));
  return isNearAttack(followed, moved, now) ? followed : takenAt;
};

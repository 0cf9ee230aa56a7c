import { isPastLimit, type AttackTimes } from "./attacks";
import { shiftedBy } from "./clocks";
import { DAY_MS, HOUR_MS, type Timestamp } from "./days";
import { counted } from "./wording";

/** An answer to "How long?": a length in milliseconds, or that there is no end to record. */
export type LengthAnswer = number | "noEnd";

export const LENGTH_MISSING = "Choose how long it lasted.";

export const LENGTH_CHOICES = [
  ...[2, 4, 8].map((hours) => ({ ms: hours * HOUR_MS, label: counted(hours, "hour") })),
  ...[1, 2].map((days) => ({ ms: days * DAY_MS, label: counted(days, "day") })),
];

export const describeNoEnd = (startAt: Timestamp, now: Timestamp) =>
  isPastLimit(startAt, now) ? "Don’t know" : "Still going";

export const timesFrom = (startAt: Timestamp, answer: LengthAnswer): AttackTimes => ({
  startAt,
  endAt: startAt && answer !== "noEnd" ? shiftedBy(startAt, answer) : null,
});

/** With no start given, a length counts back from the present. */
export const timesUntil = (now: Timestamp, answer: LengthAnswer): AttackTimes =>
  answer === "noEnd"
    ? { startAt: now, endAt: null }
    : { startAt: shiftedBy(now, -answer), endAt: now };

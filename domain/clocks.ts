import dayjs from "dayjs";

import {
  DAY_MS,
  MINUTE_MS,
  instantOf,
  offsetMsOf,
  timestampAfter,
  timestampFromWallClock,
  type Timestamp,
} from "./days";

// A time is edited on the clock that it was recorded on, which after a flight is not the device's.

const deviceOffsetAt = (instant: number) => dayjs(instant).format("Z");

/** Its offset is not the one that the device's zone had at that moment. */
export const isOnOtherClock = (time: Timestamp) =>
  offsetMsOf(time) !== dayjs(instantOf(time)).utcOffset() * MINUTE_MS;

/** "UTC−4", "UTC+5:30". */
export const describeClock = (time: Timestamp) => {
  const minutes = offsetMsOf(time) / MINUTE_MS;
  if (minutes === 0) return "UTC";
  const [hours, rest] = [Math.floor(Math.abs(minutes) / 60), Math.abs(minutes) % 60];
  return `UTC${minutes < 0 ? "−" : "+"}${hours}${rest ? `:${String(rest).padStart(2, "0")}` : ""}`;
};

/** That much later, or earlier, on the same clock. The device's clock follows summer time. */
export const shiftedBy = (time: Timestamp, ms: number): Timestamp =>
  isOnOtherClock(time) ? timestampAfter(time, ms) : dayjs(instantOf(time) + ms).format();

/**
 * Reads picked digits (`2026-05-11T23:30`) on the clock of `time`. The hour that autumn repeats has
 * two readings: the one at the offset of `time` is taken, unless it lies before `notBefore`.
 */
export const readOnClockOf = (time: Timestamp, digits: string, notBefore?: Timestamp) => {
  const atSameOffset = `${digits}:00${time.slice(19)}`;
  if (isOnOtherClock(time)) return atSameOffset;
  const atNearbyOffsets = [-DAY_MS, DAY_MS].map(
    (ms) => `${digits}:00${deviceOffsetAt(instantOf(atSameOffset) + ms)}`,
  );
  const readings = [atSameOffset, ...atNearbyOffsets].filter((each) => !isOnOtherClock(each));
  return (
    readings.find((each) => !notBefore || instantOf(each) >= instantOf(notBefore)) ??
    readings[0] ??
    // The hour that spring skips has no reading.
    timestampFromWallClock(digits)
  );
};

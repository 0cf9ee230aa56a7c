import { describe, expect, test } from "@jest/globals";

import { describeClock, isOnOtherClock, readOnClockOf, shiftedBy } from "./clocks";
import { DAY_MS, HOUR_MS } from "./days";
import { at, inTimeZone } from "./examples.test.support";
import { describeLength } from "./wording";

describe("in Berlin", () => {
  inTimeZone("Europe/Berlin", 1);

  test("the end of a New York attack is changed on New York's clock", () => {
    const [startAt, endAt] = [at("04-02 08:00", "-04:00"), at("04-02 18:00", "-04:00")];
    expect(isOnOtherClock(endAt)).toBe(true);
    const changed = readOnClockOf(endAt, "2026-04-02T18:30");
    expect(describeLength({ startAt, endAt: changed })).toBe("10 h 30 min");
    expect(shiftedBy(endAt, -2 * HOUR_MS)).toBe(at("04-02 16:00", "-04:00"));
  });

  test("a time from home takes the offset of the date that it is moved to", () => {
    const summer = at("04-02 08:00", "+02:00");
    expect(isOnOtherClock(summer)).toBe(false);
    expect(readOnClockOf(summer, "2026-03-26T08:00")).toBe(at("03-26 08:00", "+01:00"));
    expect(shiftedBy(summer, -7 * DAY_MS)).toBe(at("03-26 07:00", "+01:00"));
  });

  test.each(["+02:00", "+01:00"])("a time in the repeated hour stays at %s", (offset) => {
    expect(readOnClockOf(at("10-25 02:10", offset), "2026-10-25T02:20")).toBe(
      at("10-25 02:20", offset),
    );
  });

  test("an end in the repeated hour is read as the one after its start", () => {
    const startAt = at("10-25 02:40", "+02:00");
    expect(readOnClockOf(startAt, "2026-10-25T02:20", startAt)).toBe(at("10-25 02:20", "+01:00"));
  });

  test("the hour that spring skips is read as the next", () => {
    expect(readOnClockOf(at("03-28", "+01:00"), "2026-03-29T02:30")).toBe(
      at("03-29 03:30", "+02:00"),
    );
  });
});

test.each([
  ["-04:00", "UTC−4"],
  ["+05:30", "UTC+5:30"],
  ["Z", "UTC"],
])("the offset %s is shown as %s", (offset, shown) => {
  expect(describeClock(at("04-02", offset))).toBe(shown);
});

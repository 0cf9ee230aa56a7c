import { describe, expect, test } from "@jest/globals";

import { daysOf, durationMs } from "./attacks";
import { cycleDayOn } from "./cycle";
import {
  HOUR_MS,
  dateOf,
  dayOf,
  lastMonths,
  monthOf,
  rangeOfMonths,
  timestampAt,
  timestampFromWallClock,
} from "./days";
import {
  TYPICAL,
  at,
  attack,
  datesOf,
  day,
  inTimeZone,
  range,
  spans,
} from "./examples.test.support";
import { bleedingDays } from "./periods";
import { statisticsFor } from "./statistics";
import { describeDay, describeMoment } from "./wording";

const NOW = at("12-31");

// `changes`: the eve of a clock change, its day, the day after, and the hours that its day has.
const ZONES = [
  {
    zone: "America/Los_Angeles",
    january: -8,
    stamps: ["2026-01-14T23:30:00-08:00", "2026-07-14T13:00:00-07:00"],
    changes: [
      ["03-07", "03-08", "03-09", 23],
      ["10-31", "11-01", "11-02", 25],
    ],
  },
  {
    zone: "Europe/Berlin",
    january: 1,
    stamps: ["2026-01-15T08:30:00+01:00", "2026-07-14T22:00:00+02:00"],
    changes: [
      ["03-28", "03-29", "03-30", 23],
      ["10-24", "10-25", "10-26", 25],
    ],
  },
  {
    zone: "Asia/Kolkata",
    january: 5.5,
    stamps: ["2026-01-15T13:00:00+05:30", "2026-07-15T01:30:00+05:30"],
    changes: [["03-28", "03-29", "03-30", 24]],
  },
  {
    zone: "Pacific/Auckland",
    january: 13,
    stamps: ["2026-01-15T20:30:00+13:00", "2026-07-15T08:00:00+12:00"],
    changes: [
      ["04-04", "04-05", "04-06", 25],
      ["09-26", "09-27", "09-28", 23],
    ],
  },
];

describe.each(ZONES)("in $zone", ({ zone, january, stamps, changes }) => {
  inTimeZone(zone, january);
  const local = (date, time) => timestampFromWallClock(`2026-${date}T${time}:00`);

  test("a moment is written in whole minutes, with the offset of its own date", () => {
    const instants = ["2026-01-15T07:30:59Z", "2026-07-14T20:00:00Z"].map(Date.parse);
    expect(instants.map(timestampAt)).toEqual(stamps);
    expect(stamps.map((stamp) => timestampFromWallClock(stamp.slice(0, 19)))).toEqual(stamps);
  });

  test("a period from 12 May is shaded from 12 May, its day 1", () => {
    const periods = spans("05-12");
    expect(bleedingDays(periods, 5, day("06-01")).map(datesOf)).toEqual([["05-12", "05-16"]]);
    expect(describeDay(periods[0].start)).toBe("12 May 2026");
    expect(cycleDayOn(dayOf(local("05-12", "00:00")), periods, TYPICAL).cycleDay).toBe(1);
    expect(cycleDayOn(dayOf(local("05-12", "23:59")), periods, TYPICAL).cycleDay).toBe(1);
  });

  test("an attack logged elsewhere keeps its date and its time of day", () => {
    const startAt = "2026-05-11T23:30:00-07:00";
    expect(dateOf(dayOf(startAt))).toBe("2026-05-11");
    expect(describeMoment(startAt, true)).toBe("11 May 2026, 23:30");
  });

  test.each(changes)("from %s through %s to %s, the middle day has %d hours", (...change) => {
    const [eve, date, next, hours] = change;
    const long = attack(local(eve, "22:00"), local(next, "01:00"));
    expect(durationMs(long, NOW) / HOUR_MS).toBe(hours + 3);
    expect(datesOf(daysOf(long, NOW))).toEqual([eve, next]);
    const hoursOn = (each) =>
      statisticsFor({ attacks: [long], doses: [] }, range(each, each), NOW).hours;
    expect([eve, date, next].map(hoursOn)).toEqual([2, hours, 1]);
    expect(cycleDayOn(dayOf(local(next, "00:00")), spans(eve), TYPICAL).cycleDay).toBe(3);
  });
});

describe("in the hour that Berlin repeats", () => {
  inTimeZone("Europe/Berlin", 1);

  test("an end can read earlier than its start", () => {
    const [start, end] = ["2026-10-25T00:45:00Z", "2026-10-25T01:15:00Z"]
      .map(Date.parse)
      .map(timestampAt);
    expect([start, end]).toEqual(["2026-10-25T02:45:00+02:00", "2026-10-25T02:15:00+01:00"]);
    expect(durationMs(attack(start, end), NOW) / HOUR_MS).toBe(0.5);
  });
});

describe("in London", () => {
  inTimeZone("Europe/London", 0);

  test("14 June is day 14 of a cycle that began on 1 June in Berlin", () => {
    const today = dayOf(timestampAt(Date.parse("2026-06-13T23:30:00Z")));
    expect(cycleDayOn(today, spans("06-01"), TYPICAL)).toMatchObject({
      cycleDay: 14,
      phase: "ovulatory",
    });
  });
});

test.each([
  [1, "04-08", "03-09"],
  [3, "04-08", "01-09"],
  [1, "03-31", "03-01"],
  [6, "12-31", "07-01"],
])("the last %d month(s) up to %s begin on %s", (count, today, from) => {
  expect(datesOf(lastMonths(count, day(today)))).toEqual([from, today]);
});

test("a leap February ends on the 29th", () => {
  expect(dateOf(rangeOfMonths(monthOf(dayOf("2028-02-10"))).to)).toBe("2028-02-29");
});

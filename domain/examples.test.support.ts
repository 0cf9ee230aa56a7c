import { runInThisContext } from "node:vm";

import { afterAll, beforeAll, expect } from "@jest/globals";

import { dateOf, dayOf } from "./days";
import { joinPeriods } from "./periods";

export const TYPICAL = { typicalCycleLen: 28, typicalPeriodLen: 5 };

/** `at("03-14 21:30")` is that time in 2026. */
export const at = (text, offset = "+00:00") =>
  `2026-${text.slice(0, 5)}T${text.slice(6) || "12:00"}:00${offset}`;
export const day = (text) => dayOf(`2026-${text}`);
export const range = (from, to) => ({ from: day(from), to: day(to) });
export const datesOf = ({ from, to }) => [from, to].map((each) => dateOf(each).slice(5));

export const attack = (startAt, endAt, fields = {}) => ({
  startAt,
  endAt,
  severity: 5,
  symptomIds: [],
  triggerIds: [],
  notes: "",
  createdAt: "2026-01-01T00:00:00.000Z",
  ...fields,
});

export const period = (start, end) => ({
  startDate: `2026-${start}`,
  endDate: end ? `2026-${end}` : null,
});

/** Each entry is a start, or a start and an end. */
export const spans = (...entries) =>
  joinPeriods(entries.map((entry, index) => ({ id: `p${index}`, ...period(...[entry].flat()) })));

/** Jest hands tests a copy of `process`, and only the real one moves Node's time zone. */
const setTimeZone = (zone) => {
  const { env } = runInThisContext("process");
  if (zone === undefined) delete env.TZ;
  else env.TZ = zone;
};

/** Runs the enclosing tests in a zone, after checking by its January offset that it took effect. */
export const inTimeZone = (zone, januaryHours) => {
  const original = process.env.TZ;
  beforeAll(() => {
    setTimeZone(zone);
    expect(new Date("2026-01-15T12:00:00Z").getTimezoneOffset() / 60 + januaryHours).toBe(0);
  });
  afterAll(() => setTimeZone(original));
};

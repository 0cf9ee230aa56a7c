import { describe, expect, test } from "@jest/globals";

import { UNRELATED_HABITS, diaryWithHabit } from "@/testing/cycleHabits";
import { seededRandom } from "@/testing/random";

import { cycleDayOn } from "./cycle";
import { dateOf, dayOf } from "./days";
import { TYPICAL, at, attack, day, range, spans } from "./examples.test.support";
import { comparePhases } from "./phaseComparison";
import {
  describeAnswer,
  describePeriodCount,
  describePhaseGaps,
  describeRatio,
  describeWindowGaps,
  progressToAnswer,
  progressToPhases,
} from "./phaseWording";

const during = (first, last = first) => attack(at(`${first} 10:00`), at(`${last} 14:00`));
const on = (...dates) => dates.map((date) => during(date));

const DIARY = {
  periods: spans("01-05", "02-02", "03-02", "03-30"),
  attacks: [
    during("01-06", "01-07"),
    during("01-18"),
    during("02-01", "02-02"),
    ...on("02-20", "03-01", "03-03", "03-31"),
  ],
  typical: TYPICAL,
  now: at("04-08"),
};
const compare = (changes = {}) => comparePhases({ ...DIARY, ...changes });
const rowsOf = ({ phases, window }) => [...phases.rows, ...window.rows];
const shown = (row) => [row.key, row.days, row.attackDays, describeRatio(row)];

test("a whole comparison, with its counts, wording and p values", () => {
  const comparison = compare();
  const totals = { enough: true, cycles: 3, trackedDays: 94, attackDays: 9 };
  expect(comparison).toMatchObject({ phases: totals, window: totals });
  const rows = rowsOf(comparison);
  expect(rows.map(shown)).toEqual([
    ["menstrual", 20, 5, "×2.6 more likely. Could be chance"],
    ["follicular", 26, 0, "No attacks"],
    ["ovulatory", 9, 1, "×1.2 more likely. Could be chance"],
    ["luteal", 39, 3, "×0.8 as likely"],
    ["around", 18, 7, "×4.1 more likely. Consistent pattern"],
  ]);
  expect(rows[0].p).toBeCloseTo(0.1111, 4);
  expect(rows[2].p).toBeCloseTo(0.3128, 4);
  expect(rows[4].p).toBeCloseTo(0.00102, 5);
  expect(describeAnswer(comparison)).toBe("Your attacks cluster around your period");
  expect(describePeriodCount(comparison, day("04-08"))).toBe(
    "An attack began around 4 of your 4 periods since January. Chance alone would give about 1.",
  );
  expect(describePeriodCount(comparison, dayOf("2027-01-01"))).toContain("since January 2026.");
});

test("one bad week is unlikely, but at one period only, so it is no pattern", () => {
  const comparison = compare({ attacks: on("03-28", "03-29", "03-30", "03-31", "04-01", "04-02") });
  const [row] = comparison.window.rows;
  expect(describeRatio(row)).toBe("×4.4 more likely. Could be chance");
  expect(row.p).toBeCloseTo(0.0143, 4);
  expect(describeAnswer(comparison)).toBe("No clear link with your cycle so far");
});

test("a window that has starts on both sides of its first day is still one period", () => {
  const { window } = compare({ attacks: on("01-31", "02-01", "02-02", "02-04", "03-01", "03-03") });
  expect(window.rows[0].p).toBeLessThan(0.03);
  expect(window.rows[0].verdict).toBe("chance");
});

test("a pattern in one phase is named where the window has none", () => {
  const comparison = compare({ attacks: on("01-17", "01-18", "02-15", "02-16", "03-14", "03-15") });
  expect(describeAnswer(comparison)).toBe("Your attacks cluster in the ovulatory phase");
  expect(comparison.count).toMatchObject({ withAttack: 0, periods: 3, since: day("02-02") });
});

describe("long cycles", () => {
  const LONG = {
    periods: spans("01-05", "02-24", "04-18", "06-05"),
    attacks: on("01-06", "02-03", "02-23", "03-20", "04-18", "05-11", "06-06"),
    now: at("06-20"),
  };

  test("get their answer from the window, and are told why there are no phases", () => {
    const comparison = compare(LONG);
    const { window, phases } = comparison;
    expect(shown(window.rows[0])).toEqual([
      "around",
      18,
      4,
      "×5.3 more likely. Consistent pattern",
    ]);
    expect(window.rows[0].p).toBeCloseTo(0.0025, 4);
    expect([window.attackDays, phases.enough, comparison.answer]).toEqual([7, false, "around"]);
    expect(describePhaseGaps(comparison)).toBe(
      "3 gaps between periods left out: phases can be estimated only in cycles of 21 to 45 days.",
    );
  });

  test("count towards that answer before it comes", () => {
    const comparison = compare({ ...LONG, periods: LONG.periods.slice(0, 3) });
    expect(describeAnswer(comparison)).toBe("Not enough data");
    expect(progressToAnswer(comparison).cycles).toBe("2 of 3 cycles of up to 90 days");
  });

  test("end at 90 days, finished or not", () => {
    const tracked = (now, ...starts) => compare({ periods: spans(...starts), now: at(now) });
    expect(tracked("04-04", "01-05").window.trackedDays).toBe(90);
    expect(tracked("04-05", "01-05").window.trackedDays).toBe(0);
    expect(tracked("04-08", "01-05", "04-05").window).toMatchObject({ trackedDays: 94, cycles: 1 });
    const tooLong = tracked("04-08", "01-05", "04-06");
    expect(tooLong.window).toMatchObject({ trackedDays: 3, cycles: 0 });
    expect(describeWindowGaps(tooLong)).toBe("1 gap of over 90 days left out.");
  });
});

describe("the count of periods", () => {
  test("waits for a window that is still running, unless it has a start", () => {
    const attacks = DIARY.attacks.slice(0, -1);
    expect(compare({ attacks, now: at("04-01") }).count).toMatchObject({
      periods: 3,
      withAttack: 3,
    });
    expect(compare({ attacks, now: at("04-02") }).count).toMatchObject({
      periods: 4,
      withAttack: 3,
    });
    expect(compare({ now: at("03-31 18:00") }).count).toMatchObject({ periods: 4, withAttack: 4 });
  });

  test("takes in a start on the eve of the first period", () => {
    const attacks = [during("01-03"), ...DIARY.attacks.slice(1)];
    expect(compare({ attacks }).count).toMatchObject({ periods: 4, withAttack: 4 });
  });

  test("leaves out periods, and days, from before the first attack", () => {
    const periods = spans("01-05", "02-02", "03-02", "03-30");
    const earlier = [112, 84, 56, 28].map((back) => ({ start: day("01-05") - back, end: null }));
    expect(compare({ periods: [...earlier, ...periods] }).count).toEqual(compare().count);
  });

  test("in a range, holds the periods without an attack that come before its first", () => {
    const diary = {
      periods: spans("01-05", "02-02", "03-02", "03-30", "04-27", "05-25"),
      attacks: on("01-06", "03-01", "03-03", "03-31", "04-10", "04-27", "05-25"),
      now: at("06-20"),
    };
    const countIn = (from, to) => compare({ ...diary, range: range(from, to) }).count;
    expect(countIn("01-20", "06-20")).toMatchObject({ periods: 5, withAttack: 4 });
    // Part of this window is out of sight.
    expect(countIn("02-02", "06-20")).toMatchObject({ periods: 4, withAttack: 4 });
  });
});

test("three starts are two cycles, which is not enough", () => {
  const comparison = compare({ periods: spans("01-05", "02-02", "03-02") });
  expect(comparison).toMatchObject({ answer: null, count: null });
  expect(progressToAnswer(comparison).cycles).toBe("2 of 3 complete cycles");
});

test("months after the last period, progress is that of the phases, which keep its first weeks", () => {
  const comparison = compare({ attacks: DIARY.attacks.slice(2), now: at("12-30") });
  expect(comparison.window.attacks).toBe(4);
  expect(progressToAnswer(comparison).attacks).toBe("5 of 6 attacks on tracked days");
});

test("the sixth attack must touch a tracked day", () => {
  const withSixth = (sixth) => compare({ attacks: [sixth, ...DIARY.attacks.slice(2)] }).phases;
  expect(withSixth(during("01-03", "01-04"))).toMatchObject({ enough: false, attacks: 5 });
  expect(withSixth(during("01-04", "01-05"))).toMatchObject({ enough: true, attacks: 6 });
});

test("a gap of 56 days is left out of the phases whole, and kept for the window", () => {
  const periods = spans("01-05", "02-02", "03-30", "04-27");
  const comparison = compare({ periods, now: at("04-30") });
  expect(comparison).toMatchObject({
    phases: { cycles: 2, trackedDays: 60, attackDays: 5, gapsLeftOut: 1 },
    window: { cycles: 3, trackedDays: 116, attackDays: 9, gapsLeftOut: 0 },
  });
  expect(progressToPhases(comparison).cycles).toBe("2 of 3 complete cycles");
});

test("days of unknown phase are not tracked", () => {
  expect(compare({ now: at("09-01") }).phases.trackedDays).toBe(84 + 38);
});

test("an old attack with no end is one attack day", () => {
  const attacks = [...DIARY.attacks, attack(at("02-10"), null)];
  expect(compare({ attacks }).phases.attackDays).toBe(10);
});

test("with no period there is nothing to compare", () => {
  const comparison = compare({ periods: [] });
  expect(comparison.answer).toBeNull();
  expect(rowsOf(comparison).map(describeRatio)).toEqual(["–", "–", "–", "–", "–"]);
});

test("a phase that has no days shows a dash", () => {
  const { rows } = compare({ periods: spans("01-05", "01-26", "02-16", "03-09") }).phases;
  expect([rows[1].days, describeRatio(rows[1])]).toEqual([0, "–"]);
});

test("an attack on every day is about the same in every phase", () => {
  const attacks = Array.from({ length: 94 }, (_, index) =>
    during(dateOf(day("01-05") + index).slice(5)),
  );
  const comparison = compare({ attacks });
  expect(rowsOf(comparison).map(describeRatio)).toEqual(Array(5).fill("About the same"));
  expect(comparison.count).toMatchObject({ periods: 4, withAttack: 4, byChance: 4 });
});

test("a range counts only its own days, and the cycles wholly inside it", () => {
  expect(compare({ range: range("01-07", "03-29") }).phases).toMatchObject({
    enough: false,
    cycles: 2,
    trackedDays: 82,
    attackDays: 7,
  });
});

test("a range that just holds the diary gives what the whole diary does", () => {
  const random = seededRandom(1);
  for (const habit of Object.values(UNRELATED_HABITS)) {
    for (let run = 0; run < 20; run++) {
      const diary = diaryWithHabit(random, habit, 5);
      const all = { from: diary.periods[0].start, to: dayOf(diary.now) };
      expect(comparePhases({ ...diary, range: all })).toEqual(comparePhases(diary));
    }
  }
});

test("each tracked day falls in one row: that of the phase shown on the day", () => {
  const random = seededRandom(1);
  for (let run = 0; run < 100; run++) {
    const diary = diaryWithHabit(random, UNRELATED_HABITS.steady, 4);
    const phases = Array.from(
      { length: dayOf(diary.now) - day("01-01") + 1 },
      (_, index) => cycleDayOn(day("01-01") + index, diary.periods, TYPICAL).phase,
    );
    const { rows, trackedDays } = comparePhases(diary).phases;
    expect(phases.filter(Boolean)).toHaveLength(trackedDays);
    for (const { key, days } of rows) {
      expect(phases.filter((phase) => phase === key)).toHaveLength(days);
    }
  }
});

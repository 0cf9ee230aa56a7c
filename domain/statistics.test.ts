import { expect, test } from "@jest/globals";

import { at, attack, day, range } from "./examples.test.support";
import { knownStatistics, mostLogged, severityByDay, statisticsFor } from "./statistics";
import { listTags } from "./tags";
import { describeFigures } from "./wording";

const NOW = at("04-21 12:00");
const [MARCH, APRIL] = [range("03-01", "03-31"), range("04-01", "04-30")];
const between = (start, end, severity = 5) => attack(at(start), end && at(end), { severity });
const figures = (month, attacks, doses = []) =>
  describeFigures(statisticsFor({ attacks, doses }, month, NOW));

test("count and severity go to the month of the start, days and hours where they fall", () => {
  const attacks = [between("03-31 20:00", "04-02 06:00", 8)];
  expect(figures(MARCH, attacks)).toEqual({
    attacks: "1",
    mean: "8.0",
    max: "8",
    attackDays: "1",
    hours: "4",
    medicationDays: "0",
  });
  expect(figures(APRIL, attacks)).toEqual({
    attacks: "0",
    mean: "–",
    max: "–",
    attackDays: "2",
    hours: "30",
    medicationDays: "0",
  });
});

test("an end at midnight gives the next month nothing", () => {
  const attacks = [between("03-31 20:00", "04-01 00:00")];
  expect(figures(APRIL, attacks)).toMatchObject({ attackDays: "0", hours: "0" });
});

test("overlapping attacks count each day and hour once, and the day takes the worst", () => {
  const attacks = [
    between("03-10 08:00", "03-10 16:00", 3),
    between("03-10 09:00", "03-10 10:00", 9),
    between("03-10 15:00", "03-11 01:30", 4),
  ];
  expect(figures(MARCH, attacks)).toMatchObject({
    attacks: "3",
    attackDays: "2",
    hours: "17.5",
    mean: "5.3",
    max: "9",
  });
  expect([...severityByDay(attacks, MARCH, NOW)]).toEqual([
    [day("03-10"), 9],
    [day("03-11"), 4],
  ]);
});

test("an attack of severity 0 and no length counts", () => {
  expect(figures(MARCH, [between("03-10", "03-10", 0)])).toMatchObject({
    attacks: "1",
    attackDays: "1",
    hours: "0",
    mean: "0.0",
    max: "0",
  });
});

test("an open attack counts up to now, and one opened 20 days ago one day and no hours", () => {
  const attacks = [between("04-01 12:00", null), between("04-21 09:00", null)];
  expect(figures(APRIL, attacks)).toMatchObject({ attacks: "2", attackDays: "2", hours: "3" });
});

test("only an attack that can no longer be going on has an unknown end", () => {
  const attacks = [between("04-01 12:00", null), between("04-21 09:00", null)];
  expect(statisticsFor({ attacks, doses: [] }, APRIL, NOW).endsUnknown).toBe(1);
});

test("a month before the first attack has no figures, unless a dose falls in it", () => {
  const march = (doses, first) => knownStatistics({ attacks: [], doses }, MARCH, first, NOW);
  expect(march([], day("04-01"))).toBeNull();
  expect(march([], null)).toBeNull();
  expect(march([], day("02-10"))).toMatchObject({ attacks: 0 });
  expect(march([{ takenAt: at("03-31 23:00") }], day("04-01")).medicationDays).toBe(1);
});

test("medication days follow each dose's own date", () => {
  const attacks = [between("03-31 20:00", "04-02 06:00")];
  const doses = ["03-31 23:30", "04-01 08:00", "04-01 20:00", "04-02 01:00"].map((time) => ({
    takenAt: at(time, "-07:00"),
  }));
  expect(figures(MARCH, attacks, doses).medicationDays).toBe("1");
  expect(figures(APRIL, attacks, doses).medicationDays).toBe("2");
});

test("the five most logged are listed, ties by name", () => {
  const names = ["wine", "Heat", "cheese", "glare", "noise", "travel"];
  const tags = listTags(names.map((name) => ({ id: name, kind: "trigger", name })));
  const attacks = [names, ["wine", "not yet synced"]].map((triggerIds) => ({ triggerIds }));
  expect(mostLogged(attacks, "triggerIds", tags)).toEqual([
    { name: "wine", count: 2 },
    { name: "cheese", count: 1 },
    { name: "glare", count: 1 },
    { name: "Heat", count: 1 },
    { name: "noise", count: 1 },
  ]);
});

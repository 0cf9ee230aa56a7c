import { expect, test } from "@jest/globals";

import { at, attack, day } from "./examples.test.support";
import { entryProblems, rangeProblems } from "./problems";
import { tagSchema } from "./schemas";

const NOW = at("04-21 12:00");
const problemsOf = (fields) =>
  entryProblems("attack", attack(at("04-01 12:00"), null, fields), NOW);
const SEVERITY = { severity: "Severity is a whole number from 0 to 10." };

test.each([
  ["severity 0", { severity: 0 }],
  ["severity 10", { severity: 10 }],
  ["no length", { endAt: at("04-01 12:00") }],
  ["exactly 168 hours", { endAt: at("04-08 12:00") }],
  ["times 5 minutes ahead", { startAt: at("04-21 12:05"), endAt: at("04-21 12:05") }],
  ["a later end that reads earlier", { endAt: at("04-01 09:00", "-07:00") }],
  ["2,000 characters of notes", { notes: "x".repeat(2000) }],
])("an attack may have %s", (_, fields) => {
  expect(problemsOf(fields)).toEqual({});
});

test.each([
  [{ severity: undefined }, SEVERITY],
  [{ severity: 11 }, SEVERITY],
  [{ severity: -1 }, SEVERITY],
  [{ severity: 6.5 }, SEVERITY],
  [{ endAt: at("04-01 11:59") }, { endAt: "The end can’t be before the start." }],
  [{ endAt: at("04-08 12:01") }, { endAt: "An attack can’t be longer than 7 days." }],
  [{ startAt: at("04-21 12:06") }, { startAt: "The start can’t be in the future." }],
  [{ startAt: NOW, endAt: at("04-21 12:06") }, { endAt: "The end can’t be in the future." }],
  [{ startAt: "0026-04-01T12:00:00+00:00" }, { startAt: "Check the year." }],
  [{ startAt: "" }, { startAt: "Choose a date and a time." }],
])("an attack with %j is refused", (fields, problems) => {
  expect(problemsOf(fields)).toEqual(problems);
});

test("notes past 2,000 characters are refused", () => {
  expect(problemsOf({ notes: "x".repeat(2001) })).toEqual({
    notes: "Notes can hold up to 2,000 characters.",
  });
});

test("a dose needs a medication and a time that has come, but no text or relief", () => {
  const dose = { attackId: "a", medicationId: "m", dose: "", takenAt: NOW, relief: null };
  expect(entryProblems("dose", dose, NOW)).toEqual({});
  const wrong = { ...dose, medicationId: "", takenAt: at("04-21 12:06"), relief: 4 };
  expect(entryProblems("dose", wrong, NOW)).toEqual({
    medicationId: "Choose a medication.",
    takenAt: "The dose can’t be in the future.",
    relief: "Relief is a whole number from 0 to 3.",
  });
});

test.each([
  ["2026-04-21", "2026-04-21", {}],
  ["2026-04-02", "2026-04-01", { to: "The end can’t be before the start." }],
  ["2026-04-01", "2026-04-22", { to: "The last day can’t be in the future." }],
  ["", "2026-04-01", { from: "Choose a date." }],
])("a report from %j to %j has the faults %j", (from, to, problems) => {
  expect(rangeProblems({ from, to }, day("04-21"))).toEqual(problems);
});

test("a name that shows nothing is refused on entry, though a stored one is still read", () => {
  const unseen = { kind: "symptom", name: "\u200b", archived: false };
  expect(entryProblems("tag", unseen, NOW)).toEqual({ name: "Type a name." });
  expect(tagSchema.safeParse(unseen).success).toBe(true);
});

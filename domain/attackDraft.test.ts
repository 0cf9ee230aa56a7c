import { expect, test } from "@jest/globals";

import { draftOf, draftProblems, editsOf, hasEdits, moveDoses, rebaseDraft } from "./attackDraft";
import { at, attack } from "./examples.test.support";

const NOW = at("04-21 12:00");
const dose = (id, fields = {}) => ({
  id,
  medicationId: "m",
  dose: "",
  takenAt: at("04-21 09:00"),
  relief: null,
  ...fields,
});
const base = draftOf(attack(at("04-21 08:00"), null), [dose("a"), dose("b")]);

test("a form that was changed back has no edits", () => {
  expect(hasEdits(base, { ...base, symptomIds: [], doses: [dose("a"), dose("b")] })).toBe(false);
  expect(hasEdits(base, { ...base, doses: [dose("a")] })).toBe(true);
});

test("the edits hold only what changed", () => {
  const changed = dose("a", { relief: 0 });
  expect(editsOf(base, { ...base, severity: 0, doses: [changed] })).toEqual({
    attack: { severity: 0 },
    doses: [{ dose: changed, changes: { relief: 0 } }],
    removedDoseIds: ["b"],
  });
});

test("typed fields are laid over a newer version, and win where both changed", () => {
  const draft = { ...base, notes: "typed", severity: 8 };
  const stored = { ...base, endAt: at("04-21 11:00"), severity: 2 };
  expect(rebaseDraft(base, draft, stored)).toMatchObject({
    notes: "typed",
    severity: 8,
    endAt: "2026-04-21T11:00:00+00:00",
  });
});

test("doses added, edited and removed on either side all take effect", () => {
  const draft = { ...base, doses: [dose("a", { relief: 2 }), dose("mine")] };
  const stored = { ...base, doses: [dose("a", { dose: "50 mg" }), dose("b"), dose("theirs")] };
  expect(rebaseDraft(base, draft, stored).doses).toEqual([
    dose("a", { dose: "50 mg", relief: 2 }),
    dose("theirs"),
    dose("mine"),
  ]);
});

test("a dose deleted elsewhere stays only if it is being edited", () => {
  const draft = { ...base, doses: [dose("a", { relief: 2 }), dose("b")] };
  expect(rebaseDraft(base, draft, { ...base, doses: [] }).doses).toEqual([
    dose("a", { relief: 2 }),
  ]);
});

test("a time stored by a clock that runs ahead blocks no other edit", () => {
  const ahead = draftOf(attack(at("04-21 13:00"), null), [
    dose("a", { takenAt: at("04-21 13:00") }),
  ]);
  expect(draftProblems(ahead, { ...ahead, notes: "typed" }, NOW)).toEqual({});
  expect(draftProblems(null, ahead, NOW)).toEqual({
    startAt: "The start can’t be in the future.",
    "doses[0].takenAt": "The dose can’t be in the future.",
  });
});

test("a forgotten attack can still be edited", () => {
  const forgotten = draftOf(attack(at("04-01"), null));
  expect(draftProblems(forgotten, { ...forgotten, severity: 9 }, NOW)).toEqual({});
});

test("a dose entered over a day from its attack is refused, but a stored one blocks nothing", () => {
  const ended = draftOf(attack(at("04-10 08:00"), at("04-10 18:00")));
  const withDoseAt = (time) => ({ ...ended, doses: [dose("a", { takenAt: at(time) })] });
  expect(draftProblems(ended, withDoseAt("04-11 18:00"), NOW)).toEqual({});
  expect(draftProblems(ended, withDoseAt("04-09 08:00"), NOW)).toEqual({});
  const far = withDoseAt("04-11 18:01");
  const refusal = { "doses[0].takenAt": "A dose must lie within a day of its attack." };
  expect(draftProblems(ended, far, NOW)).toEqual(refusal);
  expect(draftProblems(far, { ...far, notes: "typed" }, NOW)).toEqual({});
  const long = { ...far, endAt: at("04-12") };
  expect(draftProblems(long, far, NOW)).toEqual(refusal);
});

/** Gives the attack each pair of times in turn, as the form does, and returns its dose's time. */
const doseTimeAfter = (...steps) => {
  let draft = draftOf(attack(at("04-02 08:00"), at("04-02 12:00")), [
    dose("a", { takenAt: at("04-02 09:00") }),
  ]);
  let earlier = {};
  for (const [start, end] of steps) {
    const times = { startAt: start && at(start), endAt: end && at(end) };
    const { doses, moves } = moveDoses(draft, times, earlier, NOW);
    [draft, earlier] = [{ ...draft, ...times, doses }, moves];
  }
  return draft.doses[0].takenAt;
};

test.each([
  ["the start, then the end", ["03-26 08:00", "04-02 12:00"], ["03-26 08:00", "03-26 12:00"]],
  ["the end, then the start", ["04-02 08:00", "03-26 12:00"], ["03-26 08:00", "03-26 12:00"]],
  ["a blank and a wrong date", ["", "04-02 12:00"], ["03-02 08:00", ""], ["03-26 08:00", null]],
])("a dose follows an attack that is moved by way of %s", (_, ...steps) => {
  expect(doseTimeAfter(...steps)).toBe(at("03-26 09:00"));
});

test("a dose stays where it was taken if the start moves a little, or moves away and back", () => {
  const near = ["04-02 05:00", "04-02 12:00"];
  expect(doseTimeAfter(near)).toBe(at("04-02 09:00"));
  expect(doseTimeAfter(["04-12 08:00", "04-02 12:00"], near)).toBe(at("04-02 09:00"));
});

import { expect, test } from "@jest/globals";

import { draftOf, draftProblems, editsOf, hasEdits, rebaseDraft } from "./attackDraft";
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

import { changedFields, isEmpty } from "@/utils/fields";

import type { AttackTimes } from "./attacks";
import type { Timestamp } from "./days";
import { DOSE_TOO_FAR, isNearAttack, timeAfterMove } from "./doses";
import { entryProblems, type Problems } from "./problems";
import type { AttackFields, DoseFields } from "./records";

export type DoseDraft = Omit<DoseFields, "attackId"> & { id: string };

/** An attack with its doses, as the form holds it. */
export type AttackDraft = AttackFields & { doses: DoseDraft[] };

export const draftOf = (
  { startAt, endAt, severity, symptomIds, triggerIds, notes, createdAt }: AttackFields,
  doses: readonly DoseDraft[] = [],
): AttackDraft => ({
  startAt,
  endAt,
  severity,
  symptomIds,
  triggerIds,
  notes,
  createdAt,
  doses: doses.map(({ id, medicationId, dose, takenAt, relief }) => ({
    id,
    medicationId,
    dose,
    takenAt,
    relief,
  })),
});

const withId = (doses: readonly DoseDraft[], id: string) => doses.find((dose) => dose.id === id);

/** What the user changed since `base`. Only this is written, onto the rows as they are by then. */
export const editsOf = (
  { doses: baseDoses, ...baseAttack }: AttackDraft,
  { doses, ...attack }: AttackDraft,
) => ({
  attack: changedFields<AttackFields>(baseAttack, attack),
  doses: doses
    .map((dose) => {
      const before = withId(baseDoses, dose.id);
      return { dose, changes: before ? changedFields(before, dose) : dose };
    })
    .filter(({ changes }) => !isEmpty(changes)),
  removedDoseIds: baseDoses.filter(({ id }) => !withId(doses, id)).map(({ id }) => id),
});

export const hasEdits = (base: AttackDraft, draft: AttackDraft) => {
  const { attack, doses, removedDoseIds } = editsOf(base, draft);
  return !isEmpty(attack) || doses.length > 0 || removedDoseIds.length > 0;
};

/** Lays what was typed since `base` over a newer stored version. */
export const rebaseDraft = (
  base: AttackDraft,
  draft: AttackDraft,
  stored: AttackDraft,
): AttackDraft => {
  const edits = editsOf(base, draft);
  const kept = stored.doses
    .filter(({ id }) => !edits.removedDoseIds.includes(id))
    .map((dose) => ({ ...dose, ...edits.doses.find((edit) => edit.dose.id === dose.id)?.changes }));
  const unstored = edits.doses.map(({ dose }) => dose).filter(({ id }) => !withId(kept, id));
  return { ...stored, ...edits.attack, doses: [...kept, ...unstored] };
};

/** For each dose: its time and its attack's start before any move, and where it has moved to. */
export type DoseMoves = Record<string, { takenAt: Timestamp; startAt: Timestamp; to: Timestamp }>;

/**
 * The doses of an attack that is given new times. A date is corrected in steps, the start and then
 * the end, so each dose is placed from where it first was, unless she has changed it since.
 */
export const moveDoses = (
  draft: AttackDraft,
  times: AttackTimes,
  earlier: DoseMoves,
  now: Timestamp,
) => {
  const moves: DoseMoves = {};
  const doses = draft.doses.map((dose) => {
    const last = earlier[dose.id];
    const from =
      last?.to === dose.takenAt ? last : { takenAt: dose.takenAt, startAt: draft.startAt };
    const to = timeAfterMove(from, times, now);
    moves[dose.id] = { ...from, to };
    return { ...dose, takenAt: to };
  });
  return { doses, moves };
};

/** Keys are the form's field names. With no `base`, the attack is new. */
export const draftProblems = (
  base: AttackDraft | null,
  draft: AttackDraft,
  now: Timestamp,
): Problems => {
  const edits = base && editsOf(base, draft);
  const problems = entryProblems("attack", draft, now, edits?.attack);
  const hasValidTimes = !problems.startAt && !problems.endAt;
  draft.doses.forEach((dose, index) => {
    const entered: Partial<DoseDraft> = edits
      ? (edits.doses.find((edit) => edit.dose === dose)?.changes ?? {})
      : dose;
    const found = entryProblems("dose", { ...dose, attackId: "" }, now, entered);
    // A dose that was stored too far off must not block other edits.
    const wasTooFar = base && !entered.takenAt && !isNearAttack(dose.takenAt, base, now);
    if (hasValidTimes && !wasTooFar && !isNearAttack(dose.takenAt, draft, now)) {
      found.takenAt ??= DOSE_TOO_FAR;
    }
    for (const [field, message] of Object.entries(found)) {
      problems[`doses[${index}].${field}`] = message;
    }
  });
  return problems;
};

import { editsOf, type AttackDraft } from "@/domain/attackDraft";
import {
  endingNow,
  mayBeOngoing,
  nearestSeverity,
  splitOpenAttacks,
  type AttackTimes,
} from "@/domain/attacks";
import { timestampAt, type Timestamp } from "@/domain/days";
import type { Attack } from "@/domain/records";
import type { DiaryDatabase, Transaction } from "@/services/database/DiaryDatabase";
import { Refusal } from "@/utils/Refusal";

import { deleteRecords, editRecords, writeFields } from "./edits";
import { readOpenAttacks } from "./queries";

/** Raised in place of opening a second attack, so that the screen can ask about the first. */
export class AnotherIsOpen extends Refusal {
  constructor(readonly ongoing: Attack) {
    super("Another attack is still open. End it first, or give this one an end.");
  }
}

/** Refuses times that would make a second attack ongoing. `id` is the attack that gets them. */
const refuseSecondOpen = async (transaction: Transaction, times: AttackTimes, id?: string) => {
  const now = timestampAt(transaction.now());
  if (!mayBeOngoing(times, now)) return;
  const { ongoing } = splitOpenAttacks(await readOpenAttacks(transaction.sql), now);
  if (ongoing && ongoing.id !== id) throw new AnotherIsOpen(ongoing);
};

/** Without `endAt`, it ends now. An attack that has meanwhile ended keeps the end that it has. */
export type Ending = { id: string; endAt?: Timestamp };

const end = (transaction: Transaction, { id, endAt }: Ending, tappedAt = transaction.now()) =>
  writeFields(transaction, "attack", id, (attack) => ({
    endAt: attack.endAt ?? endAt ?? endingNow(attack.startAt, timestampAt(tappedAt)),
  }));

export const endAttack = (database: DiaryDatabase, ending: Ending) => {
  const tappedAt = database.host.now();
  return database.write((transaction) => end(transaction, ending, tappedAt));
};

/** Returns the new attack's id. `first` is an open attack to end in the same transaction. */
export const addAttack = (
  database: DiaryDatabase,
  { doses, ...fields }: AttackDraft,
  first?: Ending,
) =>
  database.write(async (transaction) => {
    if (first) await end(transaction, first);
    else await refuseSecondOpen(transaction, fields);
    return editRecords(transaction, [], (editor) => {
      const attackId = editor.create("attack", fields);
      for (const dose of doses) editor.create("dose", { ...dose, attackId });
      return attackId;
    });
  });

/** Writes what changed from `base` to `draft`. An attack deleted meanwhile is made again whole. */
export const updateAttack = (
  database: DiaryDatabase,
  attackId: string,
  base: AttackDraft,
  draft: AttackDraft,
  first?: Ending,
) =>
  database.write(async (transaction) => {
    if (first) await end(transaction, first);
    const ids = [attackId, ...draft.doses.map(({ id }) => id)];
    const { removedDoseIds } = await editRecords(transaction, ids, async (editor) => {
      const stored = editor.records("attack").find(({ id }) => id === attackId);
      const edits = editsOf(stored ? base : { ...base, doses: [] }, draft);
      const hasNewTimes = !stored || "startAt" in edits.attack || "endAt" in edits.attack;
      if (hasNewTimes && !first) {
        await refuseSecondOpen(transaction, { ...(stored ?? draft), ...edits.attack }, attackId);
      }
      editor.write("attack", attackId, edits.attack, draft);
      for (const { dose, changes } of edits.doses) {
        editor.write("dose", dose.id, changes, { ...dose, attackId });
      }
      return edits;
    });
    await deleteRecords(transaction, removedDoseIds);
  });

/** Counts from the stored value, so that quick taps add up. */
export const stepSeverity = (database: DiaryDatabase, id: string, step: number) =>
  database.write((transaction) =>
    writeFields(transaction, "attack", id, ({ severity }) => ({
      severity: nearestSeverity(severity + step),
    })),
  );

export const deleteAttack = (database: DiaryDatabase, id: string) =>
  database.write((transaction) => deleteRecords(transaction, [id]));

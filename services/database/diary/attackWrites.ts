import { editsOf, type AttackDraft } from "@/domain/attackDraft";
import { endingNow, splitOpenAttacks } from "@/domain/attacks";
import { timestampAt, type Timestamp } from "@/domain/days";
import type { Attack } from "@/domain/records";
import type { DiaryDatabase, Transaction } from "@/services/database/DiaryDatabase";
import { Refusal } from "@/utils/Refusal";

import { createRecord, deleteRecords, writeFields } from "./edits";
import { readAttack, readOpenAttacks } from "./queries";

/** Raised in place of opening a second attack, so that the screen can ask about the first. */
export class AnotherIsOpen extends Refusal {
  constructor(readonly ongoing: Attack) {
    super("Another attack is still open. End it first, or give this one an end.");
  }
}

const refuseSecondOpen = async ({ sql, now }: Transaction) => {
  const { ongoing } = splitOpenAttacks(await readOpenAttacks(sql), timestampAt(now()));
  if (ongoing) throw new AnotherIsOpen(ongoing);
};

/** Without `endAt`, it ends now. An attack that has meanwhile ended keeps the end that it has. */
export type Ending = { id: string; endAt?: Timestamp };

const end = async (transaction: Transaction, { id, endAt }: Ending) => {
  const attack = await readAttack(transaction.sql, id);
  if (attack?.endAt !== null) return;
  await writeFields(transaction, "attack", id, {
    endAt: endAt ?? endingNow(attack.startAt, timestampAt(transaction.now())),
  });
};

export const endAttack = (database: DiaryDatabase, ending: Ending) =>
  database.write((transaction) => end(transaction, ending));

/** Returns the new attack's id. `first` is an open attack to end in the same transaction. */
export const addAttack = (
  database: DiaryDatabase,
  { doses, ...fields }: AttackDraft,
  first?: Ending,
) =>
  database.write(async (transaction) => {
    if (first) await end(transaction, first);
    else if (fields.endAt === null) await refuseSecondOpen(transaction);
    const attackId = await createRecord(transaction, "attack", fields);
    for (const dose of doses) await createRecord(transaction, "dose", { ...dose, attackId });
    return attackId;
  });

/** Writes what changed from `base` to `draft`. An attack deleted meanwhile is made again whole. */
export const updateAttack = (
  database: DiaryDatabase,
  attackId: string,
  base: AttackDraft,
  draft: AttackDraft,
) =>
  database.write(async (transaction) => {
    const stored = await readAttack(transaction.sql, attackId);
    const edits = editsOf(stored ? base : { ...base, doses: [] }, draft);
    if (edits.attack.endAt === null && stored?.endAt) await refuseSecondOpen(transaction);
    await writeFields(transaction, "attack", attackId, edits.attack, draft);
    for (const { dose, changes } of edits.doses) {
      await writeFields(transaction, "dose", dose.id, changes, { ...dose, attackId });
    }
    await deleteRecords(transaction, edits.removedDoseIds);
  });

export const deleteAttack = (database: DiaryDatabase, id: string) =>
  database.write((transaction) => deleteRecords(transaction, [id]));

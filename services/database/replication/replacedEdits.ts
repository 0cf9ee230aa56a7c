import {
  editableFields,
  type AttackFields,
  type FieldName,
  type OpenFields,
  schemaOf,
} from "@/domain/records";
import { writeFields } from "@/services/database/diary/edits";
import { readAttack } from "@/services/database/diary/queries";
import type { DiaryDatabase, Transaction } from "@/services/database/DiaryDatabase";
import { selectObjects, type Sql } from "@/services/database/sql";
import { changedFields } from "@/utils/fields";

/** The losing one of two concurrent edits to an attack. `changed` names what that edit had set. */
export type ReplacedEdit = {
  serial: number;
  attackId: string;
  version: AttackFields;
  changed: FieldName<"attack">[];
};

export type Clash = {
  attackId: string;
  winner: OpenFields;
  loser: OpenFields;
  /** The version that both edits began from, where it is known. */
  base: OpenFields | null;
};

export const keepLosingEdit = async (
  { sql, touched }: Transaction,
  { attackId, winner, loser, base }: Clash,
) => {
  const [lost, edited] = [changedFields(winner, loser), changedFields(base ?? {}, loser)];
  const changed = editableFields("attack").filter((field) => field in lost && field in edited);
  if (changed.length === 0) return;
  await sql.runAsync("INSERT INTO replaced_edits (attack_id, version, changed) VALUES (?, ?, ?)", [
    attackId,
    JSON.stringify(loser),
    JSON.stringify(changed),
  ]);
  touched.add("replaced");
};

export const readReplacedEdits = (sql: Sql) =>
  selectObjects<ReplacedEdit>(
    sql,
    {
      serial: "serial",
      attackId: "attack_id",
      version: { json: "version" },
      changed: { json: "changed" },
    },
    "replaced_edits ORDER BY serial",
  );

const forget = async ({ sql, touched }: Transaction, { serial }: ReplacedEdit) => {
  await sql.runAsync("DELETE FROM replaced_edits WHERE serial = ?", [serial]);
  touched.add("replaced");
};

export const dismissReplacedEdit = (database: DiaryDatabase, edit: ReplacedEdit) =>
  database.write((transaction) => forget(transaction, edit));

/** Writes only what the losing edit had changed, so the winner's other changes stay. */
export const restoreReplacedEdit = (database: DiaryDatabase, edit: ReplacedEdit) =>
  database.write(async (transaction) => {
    const { attackId, version, changed } = edit;
    const changes = Object.fromEntries(changed.map((field) => [field, version[field]]));
    const current = await readAttack(transaction.sql, attackId);
    // One edit's start and the other's end may not fit together; then both times come back.
    if (!schemaOf("attack").safeParse({ ...current, ...changes }).success) {
      Object.assign(changes, { startAt: version.startAt, endAt: version.endAt });
    }
    await writeFields(transaction, "attack", attackId, changes);
    await forget(transaction, edit);
  });

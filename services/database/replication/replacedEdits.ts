import { editableFields, type OpenFields, type RecordKind } from "@/domain/records";
import { writeFields } from "@/services/database/diary/edits";
import type { DiaryDatabase, Transaction } from "@/services/database/DiaryDatabase";
import { selectObjects, type Sql } from "@/services/database/sql";
import { changedFields } from "@/utils/fields";

import { withValidSpan } from "./mergeFields";

/** `changed` names the fields in which `version` lost to another edit. */
export type LostEdit = { recordId: string; version: OpenFields; changed: string[] };

/** A lost edit as it is kept, beside the record as that is now. */
export type ReplacedEdit = LostEdit & { serial: number; kind: RecordKind; current: OpenFields };

export const keepLostEdit = async ({ sql, touched }: Transaction, edit: LostEdit) => {
  await sql.runAsync("INSERT INTO replaced_edits (record_id, version, changed) VALUES (?, ?, ?)", [
    edit.recordId,
    JSON.stringify(edit.version),
    JSON.stringify(edit.changed),
  ]);
  touched.add("replaced");
};

export const readReplacedEdits = async (sql: Sql): Promise<ReplacedEdit[]> => {
  const edits = await selectObjects<ReplacedEdit>(
    sql,
    {
      serial: "serial",
      recordId: "record_id",
      kind: "kind",
      version: { json: "version" },
      changed: { json: "changed" },
      current: { json: "data" },
    },
    "replaced_edits CROSS JOIN records ON id = record_id ORDER BY serial",
  );
  return edits.map((edit) => {
    const differing = changedFields(edit.current, edit.version);
    return { ...edit, changed: edit.changed.filter((field) => field in differing) };
  });
};

const forget = async ({ sql, touched }: Transaction, serial: number) => {
  await sql.runAsync("DELETE FROM replaced_edits WHERE serial = ?", [serial]);
  touched.add("replaced");
};

export const dismissReplacedEdit = (database: DiaryDatabase, { serial }: ReplacedEdit) =>
  database.write((transaction) => forget(transaction, serial));

/** Writes back only the values that lost, and keeps those that it replaces in the same way. */
export const restoreReplacedEdit = (database: DiaryDatabase, { serial }: ReplacedEdit) =>
  database.write(async (transaction) => {
    // Read again, since a second tap or a pull may have come first.
    const edit = (await readReplacedEdits(transaction.sql)).find((each) => each.serial === serial);
    if (!edit) return;
    const { recordId, kind, version, changed, current } = edit;
    const lost = Object.fromEntries(changed.map((field) => [field, version[field]]));
    const changes = changedFields(current, withValidSpan(kind, { ...current, ...lost }, version));
    await forget(transaction, serial);
    await writeFields(transaction, kind, recordId, changes);
    const replaced = editableFields(kind).filter((field) => field in changes);
    if (replaced.length === 0) return;
    await keepLostEdit(transaction, { recordId, version: current, changed: replaced });
  });

import { type FieldsOf, type RecordKind, schemaOf } from "@/domain/records";
import { starterWithId } from "@/domain/tags";
import type { Transaction } from "@/services/database/DiaryDatabase";
import {
  attackIdOf,
  nextStamp,
  putRows,
  queuedAfter,
  restamped,
  selectRows,
  settled,
  type Row,
} from "@/services/database/rows";
import { IN_LIST } from "@/services/database/sql";
import { changedFields, isEmpty } from "@/utils/fields";
import { Refusal } from "@/utils/Refusal";

import { noteFormerIdentities } from "./aliases";
import { buryRecords } from "./tombstones";

/** A starter tag that has no live row reads as it was built in. */
export const liveFields = (id: string, row: Row | undefined) => {
  const starter = starterWithId(id);
  return row?.data ?? (starter ? schemaOf("tag").parse(starter) : null);
};

const RECORD_AND_ITS_ATTACK = "id IN (?, ?, (SELECT attack_id FROM records WHERE id = ?))";

/** Saving a dose counts as an edit to its attack, so that both outrank an earlier delete. */
const withItsAttack = (row: Row, stored: readonly Row[]) => {
  const attack = stored.find(({ id, data }) => data && id === attackIdOf(row));
  if (!attack || (attack.queued && attack.updatedAt >= row.updatedAt)) return [row];
  return [restamped(attack, nextStamp(attack, row.updatedAt)), row];
};

type Changes<Kind extends RecordKind> = Partial<FieldsOf[Kind]>;

/**
 * Validates, stamps and queues what `fieldsFrom` makes of the record's present fields, if anything.
 * `stored` holds the record's row and its attack's, where they exist.
 */
const storeFields = async <Kind extends RecordKind>(
  transaction: Transaction,
  { kind, id }: { kind: Kind; id: string },
  stored: readonly Row[],
  fieldsFrom: (current: FieldsOf[Kind] | null) => FieldsOf[Kind] | undefined,
) => {
  const previous = stored.find((row) => row.id === id);
  const current = liveFields(id, previous);
  const fields = fieldsFrom(current as FieldsOf[Kind] | null);
  if (!fields) return;
  const parsed = schemaOf(kind).safeParse(fields);
  if (!parsed.success) throw new Refusal(parsed.error.issues[0]?.message);
  // The schema drops the fields that it does not know; a newer release's are put back.
  const data = { ...current, ...parsed.data };
  if (current && isEmpty(changedFields(current, data))) return;
  const updatedAt = nextStamp(previous, transaction.now());
  // A starter's first edit is made on the built-in tag, which every device has.
  const builtIn = settled({ id, kind, updatedAt: previous?.updatedAt ?? 0, data: current });
  const row = queuedAfter(previous?.data ? previous : builtIn, { id, kind, updatedAt, data });
  await putRows(transaction, withItsAttack(row, stored));
  await noteFormerIdentities(transaction, [{ id, kind, before: current, after: data }]);
};

/**
 * Writes `changes` onto the record as it is at this moment; as a function, they are worked out from
 * it. If there is no live record, it is made from `whole`, or without that left alone.
 */
export const writeFields = async <Kind extends RecordKind>(
  transaction: Transaction,
  kind: Kind,
  id: string,
  changes: Changes<Kind> | ((current: FieldsOf[Kind]) => Changes<Kind>),
  whole?: FieldsOf[Kind],
) => {
  const attackId = attackIdOf({ kind, data: whole ?? null }) ?? id;
  const stored = await selectRows(transaction.sql, RECORD_AND_ITS_ATTACK, [id, attackId, id]);
  await storeFields(transaction, { kind, id }, stored, (current) => {
    if (!current) return whole;
    return { ...current, ...(typeof changes === "function" ? changes(current) : changes) };
  });
};

export const createRecord = async <Kind extends RecordKind>(
  transaction: Transaction,
  kind: Kind,
  fields: FieldsOf[Kind],
) => {
  const id = transaction.newId();
  const attackId = attackIdOf({ kind, data: fields });
  const stored = attackId ? await selectRows(transaction.sql, "id = ?", [attackId]) : [];
  await storeFields(transaction, { kind, id }, stored, () => fields);
  return id;
};

/** An attack takes its doses with it. */
export const deleteRecords = async (transaction: Transaction, ids: readonly string[]) => {
  if (ids.length === 0) return;
  const list = JSON.stringify(ids);
  const where = `id ${IN_LIST} OR attack_id ${IN_LIST}`;
  const rows = await selectRows(transaction.sql, where, [list, list]);
  await buryRecords(transaction, where, [list, list]);
  await noteFormerIdentities(
    transaction,
    rows.map(({ id, kind, data }) => ({ id, kind, before: data, after: null })),
  );
};

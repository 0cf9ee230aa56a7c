import { type FieldsOf, type RecordKind, schemaOf } from "@/domain/records";
import { starterWithId } from "@/domain/tags";
import type { Transaction } from "@/services/database/DiaryDatabase";
import {
  nextStamp,
  putRows,
  queuedAfter,
  rowsWithIds,
  selectRows,
  tombstoneOf,
  type Row,
} from "@/services/database/rows";
import { IN_LIST } from "@/services/database/sql";
import { changedFields, isEmpty } from "@/utils/fields";
import { Refusal } from "@/utils/Refusal";

/** A starter tag that has no live row reads as it was built in. */
export const liveFields = (id: string, row: Row | undefined) => {
  const starter = starterWithId(id);
  return row?.data ?? (starter ? schemaOf("tag").parse(starter) : null);
};

/**
 * Writes `changes` onto the record as it is at this moment, stamps it and queues it. If there is no
 * live record, it is made from `whole`, or without that left alone.
 */
export const writeFields = async <Kind extends RecordKind>(
  transaction: Transaction,
  kind: Kind,
  id: string,
  changes: Partial<FieldsOf[Kind]>,
  whole?: FieldsOf[Kind],
) => {
  const previous = (await rowsWithIds(transaction.sql, [id])).get(id);
  const current = liveFields(id, previous);
  if (!current && !whole) return;
  const parsed = schemaOf(kind).safeParse(current ? { ...current, ...changes } : whole);
  if (!parsed.success) throw new Refusal(parsed.error.issues[0]?.message);
  // The schema drops the fields that it does not know; a newer release's are put back.
  const data = { ...current, ...parsed.data };
  if (current && isEmpty(changedFields(current, data))) return;
  const updatedAt = nextStamp(previous, transaction.now());
  await putRows(transaction, [queuedAfter(previous, { id, kind, updatedAt, data })]);
};

export const createRecord = async <Kind extends RecordKind>(
  transaction: Transaction,
  kind: Kind,
  fields: FieldsOf[Kind],
) => {
  const id = transaction.newId();
  await writeFields(transaction, kind, id, fields, fields);
  return id;
};

/** An attack takes its doses with it. */
export const deleteRecords = async (transaction: Transaction, ids: readonly string[]) => {
  if (ids.length === 0) return;
  const list = JSON.stringify(ids);
  const where = `(id ${IN_LIST} OR attack_id ${IN_LIST}) AND +data IS NOT NULL`;
  const rows = await selectRows(transaction.sql, where, [list, list]);
  const now = transaction.now();
  // A delete must also outrank a later version that this release could not read.
  const unread = await transaction.sql.getAllAsync<{ id: string; updatedAt: number }>(
    `SELECT id, updated_at AS updatedAt FROM set_aside WHERE id ${IN_LIST}`,
    [JSON.stringify(rows.map(({ id }) => id))],
  );
  const unreadById = new Map(unread.map((version) => [version.id, version]));
  await putRows(
    transaction,
    rows.map((row) => tombstoneOf(row, nextStamp(unreadById.get(row.id), now))),
  );
};

import equal from "fast-deep-equal";

import { identityOf } from "@/domain/identity";
import { RECORD_KINDS, type FieldsOf, type OpenFields, type RecordKind } from "@/domain/records";
import { listTags } from "@/domain/tags";
import { readTags } from "@/services/database/diary/queries";
import type { Transaction } from "@/services/database/DiaryDatabase";
import { dropRows, putRows, rowsWithIds, selectRows, type Row } from "@/services/database/rows";
import { IN_LIST, selectObjects, selectValue } from "@/services/database/sql";
import { batches } from "@/utils/batches";

import type { Pulled } from "./pull";

const ROWS_PER_STEP = 100;

type NewIds = Map<string, string>;

/** The fields by which a record refers to others. */
const REFERENCES = ["symptomIds", "triggerIds", "attackId", "medicationId"];

const withNewIds = (fields: OpenFields, newIds: NewIds) => {
  const renamed = (id: unknown) => newIds.get(String(id)) ?? id;
  const references = REFERENCES.filter((field) => field in fields).map((field) => {
    const value = fields[field];
    return [field, Array.isArray(value) ? [...new Set(value.map(renamed))] : renamed(value)];
  });
  return { ...fields, ...Object.fromEntries(references) } as OpenFields;
};

type Identify = (fields: OpenFields) => string;

/** The ids of the pulled records that this device has never held, by their identity. */
const listStrangers = async (transaction: Transaction, pulled: Pulled[], identify: Identify) => {
  const strangers = new Map<string, string>();
  for (const batch of batches(pulled, ROWS_PER_STEP)) {
    const ids = batch.map(({ id }) => id);
    const held = await rowsWithIds(transaction.sql, ids);
    for (const { id, data } of batch) if (data && !held.has(id)) strangers.set(identify(data), id);
  }
  return strangers;
};

/** She may have edited the very field that it is matched by, so the row as imported is tried first. */
const claimMatch = (row: Row, strangers: Map<string, string>, identify: Identify) => {
  for (const fields of [row.base?.data, row.data]) {
    const identity = fields && identify(fields);
    const match = identity && strangers.get(identity);
    if (!match) continue;
    strangers.delete(identity);
    return match;
  }
  return null;
};

async function* unsentRows(transaction: Transaction, kind: RecordKind) {
  const from = "records WHERE queued = 1 AND +kind = ? AND +data IS NOT NULL";
  const ids = await selectObjects<{ id: string }>(transaction.sql, { id: "id" }, from, [kind]);
  for (const batch of batches(ids, ROWS_PER_STEP)) {
    yield selectRows(transaction.sql, `id ${IN_LIST}`, [JSON.stringify(batch.map(({ id }) => id))]);
  }
}

/** So that the sheet still finds its rows when it is imported again. */
const moveAliases = ({ sql }: Transaction, rows: readonly Row[], newIds: NewIds) =>
  sql.runAsync(
    "UPDATE aliases SET record_id = value ->> 1 FROM json_each(?) WHERE record_id = value ->> 0",
    [JSON.stringify(rows.map(({ id }) => [id, newIds.get(id)]))],
  );

/**
 * One sheet without ids, imported on two devices, gets other ids on each. A row that was never sent
 * takes the id of its match in the pull, and whatever refers to it follows. The merge does the rest.
 */
export const adoptMatchingIds = async (transaction: Transaction, versions: readonly Pulled[]) => {
  const { sql } = transaction;
  if (!(await selectValue(sql, "SELECT 1 FROM records WHERE provisional = 1 LIMIT 1"))) return;
  const pulledIds = new Set(versions.map(({ id }) => id));
  const pulledTags = versions
    .filter(({ kind, data }) => kind === "tag" && data)
    .map(({ id, updatedAt, data }) => ({ ...(data as FieldsOf["tag"]), id, updatedAt }));
  const tags = listTags([...(await readTags(sql)), ...pulledTags]);
  const newIds: NewIds = new Map();

  for (const kind of RECORD_KINDS) {
    const identify: Identify = (fields) => identityOf(kind, fields as FieldsOf[RecordKind], tags);
    const pulled = versions.filter((version) => version.kind === kind);
    const strangers = await listStrangers(transaction, pulled, identify);
    if (strangers.size + newIds.size === 0) continue;

    for await (const rows of unsentRows(transaction, kind)) {
      const [changed, left]: [Row[], Row[]] = [[], []];
      for (const row of rows) {
        const base = row.base && { ...row.base, data: withNewIds(row.base.data, newIds) };
        const next = { ...row, base, data: withNewIds(row.data!, newIds) };
        const isOpen = row.isProvisional && !pulledIds.has(row.id);
        const match = isOpen && claimMatch(next, strangers, identify);
        if (match) {
          newIds.set(row.id, match);
          left.push(row);
          changed.push({ ...next, id: match, isProvisional: false });
        } else if (!equal(next, row)) {
          changed.push(next);
        }
      }
      await moveAliases(transaction, left, newIds);
      await dropRows(transaction, left);
      await putRows(transaction, changed);
    }
  }
};

import type { OpenFields, RecordKind } from "@/domain/records";
import type { DiaryDatabase } from "@/services/database/DiaryDatabase";
import { nextStamp, putRows, queuedAfter, rowsWithIds, type Row } from "@/services/database/rows";
import { selectCount, type Sql } from "@/services/database/sql";
import { batches } from "@/utils/batches";
import { changedFields, isEmpty } from "@/utils/fields";

import { liveFields } from "./edits";
import { deleteOrphanDoses } from "./orphans";

/** A row of a file. `updatedAt` is null where the file has none. */
export type Imported = { id: string; kind: RecordKind; updatedAt: number | null; data: OpenFields };

/** What to do with rows that are older than the app's own versions and differ from them. */
export type OlderRows = "replace" | "keep";

const ROWS_PER_STEP = 500;

const compare = (record: Imported, local: Row | undefined) => {
  const current = liveFields(record.id, local);
  const differs = !current || !isEmpty(changedFields(current, record.data));
  const isOlder = !!local?.data && record.updatedAt !== null && record.updatedAt < local.updatedAt;
  return { current, differs, isOlder };
};

/** The row to store, or the local one where it stands as it is. */
const rowToStore = (
  record: Imported,
  local: Row | undefined,
  olderRows: OlderRows,
  now: number,
) => {
  const { current, differs, isOlder } = compare(record, local);
  const own = record.updatedAt ?? 0;
  const isNewer = own > (local?.updatedAt ?? 0);
  if (differs ? isOlder && olderRows === "keep" : !isNewer) return local;
  // A row keeps its own stamp, so that an old file cannot outrank newer edits on another device.
  // Over a tombstone, edited by hand, or chosen to replace, it is a new edit.
  const keepsStamp = isNewer && local?.data !== null;
  const updatedAt = keepsStamp ? own : Math.max(own, nextStamp(local, now));
  return queuedAfter(local, { ...record, updatedAt, data: { ...current, ...record.data } });
};

async function* withLocalRows(sql: Sql, records: readonly Imported[]) {
  for (const batch of batches(records, ROWS_PER_STEP)) {
    const ids = batch.map(({ id }) => id);
    const locals = await rowsWithIds(sql, ids);
    yield batch.map((record) => ({ record, local: locals.get(record.id) }));
  }
}

export const countOlderRows = async (sql: Sql, records: readonly Imported[]) => {
  let count = 0;
  for await (const pairs of withLocalRows(sql, records)) {
    const compared = pairs.map(({ record, local }) => compare(record, local));
    count += compared.filter(({ differs, isOlder }) => differs && isOlder).length;
  }
  return count;
};

/** Writes one file's rows in one transaction, and marks them against the next pull's tombstones. */
export const importRecords = (
  database: DiaryDatabase,
  records: readonly Imported[],
  olderRows: OlderRows,
  onProgress?: (rows: number) => void,
) =>
  database.write(async (transaction) => {
    const { sql, now } = transaction;
    await sql.execAsync("UPDATE imports SET last_mark = last_mark + 1");
    const importMark = await selectCount(sql, "SELECT last_mark FROM imports");
    for await (const pairs of withLocalRows(sql, records)) {
      const rows = pairs
        .flatMap(({ record, local }) => rowToStore(record, local, olderRows, now()) ?? [])
        .filter(({ data }) => data)
        .map((row) => ({ ...row, importMark }));
      await putRows(transaction, rows);
      onProgress?.(pairs.length);
    }
    // A pull may have deleted a dose's attack since the file was read.
    if (transaction.touched.has("dose")) await deleteOrphanDoses(transaction);
  });

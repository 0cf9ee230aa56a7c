import type { OpenFields, RecordKind } from "@/domain/records";
import type { DiaryDatabase } from "@/services/database/DiaryDatabase";
import {
  nextStamp,
  putRows,
  queuedAfter,
  queuedCopy,
  rowsWithIds,
  type Row,
} from "@/services/database/rows";
import { selectCount, type Sql } from "@/services/database/sql";
import { batches } from "@/utils/batches";
import { changedFields, isEmpty } from "@/utils/fields";

import { putAliases } from "./aliases";
import { liveFields } from "./edits";
import { deleteOrphanDoses } from "./orphans";

/** A row of a file. */
export type Imported = {
  id: string;
  kind: RecordKind;
  /** Null where the file has none. */
  updatedAt: number | null;
  data: OpenFields;
  /** The row had no UUID of its own. */
  isProvisional?: boolean;
  /** The key of its number in the sheet, by which a later import finds it. */
  alias?: string;
};

/**
 * What to do with rows that the app has changed or deleted since. "refill" is for an empty diary:
 * it brings back what was deleted, and keeps any edit that arrives in the meantime.
 */
export type Overtaken = "replace" | "keep" | "refill";

/** How a row stands to the diary. It has been overtaken if it is "older" or "deleted". */
export type Standing = "new" | "same" | "update" | "older" | "deleted";

const ROWS_PER_STEP = 1000;

/**
 * A row with no stamp is stored with stamp 1, and each import that changes it adds 1. So it stays
 * below this, and below every edit that is made in the app on any device.
 */
const EARLIEST_EDIT = Date.UTC(1971, 0);

const standingOf = ({ id, updatedAt, data }: Imported, local: Row | undefined, now: number) => {
  const current = liveFields(id, local);
  if (current && isEmpty(changedFields(current, data))) return "same";
  if (!local) return current ? "update" : "new";
  if (!local.data) return Math.min(updatedAt ?? 0, now) > local.updatedAt ? "new" : "deleted";
  if (updatedAt === null) return local.updatedAt < EARLIEST_EDIT ? "update" : "older";
  // The same stamp on other content is an export that was edited by hand.
  const isHandEdited = updatedAt === local.updatedAt;
  return isHandEdited || Math.min(updatedAt, now) >= local.updatedAt ? "update" : "older";
};

/** The stamp to store the row under, or null where the app's version stands. */
const stampFor = (record: Imported, local: Row | undefined, choice: Overtaken, now: number) => {
  const own = Math.min(record.updatedAt ?? 0, now);
  const isNewer = own > (local?.updatedAt ?? 0);
  const asNewEdit = nextStamp(local, now);
  const standing = standingOf(record, local, now);
  if (standing === "older") return choice === "replace" ? asNewEdit : null;
  if (standing === "deleted") return choice === "keep" ? null : asNewEdit;
  if (standing === "same" && !isNewer) return null;
  if (local && !local.data) return asNewEdit;
  // A row keeps its own stamp, so that an old file cannot outrank newer edits on another device.
  if (isNewer) return own;
  const isLowest = record.updatedAt === null || (!local && standing === "new");
  return isLowest ? nextStamp(local, 0) : asNewEdit;
};

/** The row to store, or the local one where it stands as it is. */
const rowToStore = (record: Imported, local: Row | undefined, choice: Overtaken, now: number) => {
  const updatedAt = stampFor(record, local, choice, now);
  if (updatedAt === null) return local;
  const { id, kind, data, isProvisional = false } = record;
  const current = liveFields(id, local);
  // A row that keeps its own stamp, or has none, is nobody's edit, and so can raise no notice.
  const queue =
    updatedAt > Math.min(record.updatedAt ?? EARLIEST_EDIT, now) ? queuedAfter : queuedCopy;
  const row = queue(local, { id, kind, updatedAt, data: { ...current, ...data } });
  return local || current ? row : { ...row, isProvisional };
};

const withLocalRows = async (sql: Sql, records: readonly Imported[]) => {
  const ids = records.map(({ id }) => id);
  const locals = await rowsWithIds(sql, ids);
  return records.map((record) => ({ record, local: locals.get(record.id) }));
};

/** Each row's standing, by its id. */
export const readStandings = async (sql: Sql, records: readonly Imported[], now: number) => {
  const standings = new Map<string, Standing>();
  for (const batch of batches(records, ROWS_PER_STEP)) {
    for (const { record, local } of await withLocalRows(sql, batch)) {
      standings.set(record.id, standingOf(record, local, now));
    }
  }
  return standings;
};

/** Writes one file's rows in one transaction, and marks them against the next pull's tombstones. */
export const importRecords = (
  database: DiaryDatabase,
  records: readonly Imported[],
  choice: Overtaken,
  onProgress?: (rows: number) => void,
) =>
  database.write(async (transaction) => {
    const { sql, now } = transaction;
    await sql.execAsync("UPDATE imports SET last_mark = last_mark + 1");
    const importMark = await selectCount(sql, "SELECT last_mark FROM imports");
    for (const batch of batches(records, ROWS_PER_STEP)) {
      const rows = (await withLocalRows(sql, batch))
        .flatMap(({ record, local }) => rowToStore(record, local, choice, now()) ?? [])
        .filter(({ data }) => data)
        .map((row) => ({ ...row, importMark }));
      await putRows(transaction, rows);
      await putAliases(
        sql,
        batch.flatMap(({ id, kind, alias }) => (alias ? { kind, key: alias, recordId: id } : [])),
      );
      onProgress?.(batch.length);
    }
    // A pull may have deleted a dose's attack since the file was read.
    if (transaction.touched.has("dose")) await deleteOrphanDoses(transaction);
  });

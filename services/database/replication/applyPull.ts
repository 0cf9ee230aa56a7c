import type { Version } from "@/domain/records";
import { deleteOrphanDoses } from "@/services/database/diary/orphans";
import type { DiaryDatabase, Transaction } from "@/services/database/DiaryDatabase";
import { dropRows, putRows, rowsWithIds, selectRows, type Row } from "@/services/database/rows";
import { IN_LIST, selectValue, type Sql } from "@/services/database/sql";
import { batches } from "@/utils/batches";

import { noteMarker, type MarkerState } from "./binding";
import { mergeVersion, type Pulled } from "./merge";
import { keepLosingEdit } from "./replacedEdits";

export type Unreadable = Omit<Version, "data">;

/** Every page of one complete pull. */
export type Pull = {
  versions: Pulled[];
  unreadable: Unreadable[];
  hardDeleted: string[];
  /** True when it was read from the start, so that whatever it lacks is gone from iCloud. */
  isWhole: boolean;
  marker: MarkerState | null;
  token: string;
};

const VERSIONS_PER_STEP = 100;

/** The latest import whose rows still wait for a complete pull. Read before that pull begins. */
export const readImportMark = (sql: Sql) =>
  selectValue<number>(sql, "SELECT max(import_mark) FROM records WHERE import_mark IS NOT NULL");

const mergeVersions = async (transaction: Transaction, versions: Pulled[]) => {
  for (const batch of batches(versions, VERSIONS_PER_STEP)) {
    transaction.rollBackIfUserWaits();
    const ids = batch.map(({ id }) => id);
    const locals = await rowsWithIds(transaction.sql, ids);
    const rows: Row[] = [];
    for (const remote of batch) {
      const { row, clash } = mergeVersion(locals.get(remote.id), remote, transaction.now());
      if (row) rows.push(row);
      if (clash) await keepLosingEdit(transaction, clash);
    }
    await putRows(transaction, rows);
  }
};

/** A row that iCloud no longer has goes, unless it is waiting to be sent or was just imported. */
const removeMissing = async (transaction: Transaction, pull: Pull) => {
  if (!pull.isWhole && pull.hardDeleted.length === 0) return;
  const [test, ids] = pull.isWhole
    ? [`id NOT ${IN_LIST}`, [...pull.versions, ...pull.unreadable].map(({ id }) => id)]
    : [`id ${IN_LIST}`, pull.hardDeleted];
  const rows = await selectRows(transaction.sql, `${test} AND +queued = 0`, [JSON.stringify(ids)]);
  await dropRows(
    transaction,
    rows.filter(({ importMark }) => importMark === null),
  );
  await putRows(
    transaction,
    rows.filter(({ importMark }) => importMark !== null).map((row) => ({ ...row, queued: true })),
  );
};

const updateSetAside = async (transaction: Transaction, pull: Pull) => {
  const { sql, touched } = transaction;
  if (await selectValue(sql, "SELECT 1 FROM set_aside LIMIT 1")) {
    const ids = [...pull.versions.map(({ id }) => id), ...pull.hardDeleted];
    await sql.runAsync(`DELETE FROM set_aside WHERE ? OR id ${IN_LIST}`, [
      Number(pull.isWhole),
      JSON.stringify(ids),
    ]);
    touched.add("setAside");
  }
  for (const { id, kind, updatedAt } of pull.unreadable) {
    // A tombstone that lost must go, or its push or purge would destroy the newer record.
    await sql.runAsync(
      "DELETE FROM records WHERE id = ? AND data IS NULL AND (queued = 0 OR updated_at <= ?)",
      [id, updatedAt],
    );
    await sql.runAsync("REPLACE INTO set_aside VALUES (?, ?, ?)", [id, kind, updatedAt]);
    touched.add("setAside");
  }
};

/** Applies the pages and their token in one transaction. An idle poll writes nothing. */
export const applyPull = async (database: DiaryDatabase, pull: Pull, importMark: number | null) => {
  const hasNews =
    pull.marker !== null ||
    pull.versions.length + pull.unreadable.length + pull.hardDeleted.length > 0;
  if (!hasNews && importMark === null) return;
  await database.writeInBackground(async (transaction) => {
    const { sql, touched } = transaction;
    await removeMissing(transaction, pull);
    await updateSetAside(transaction, pull);
    await mergeVersions(transaction, pull.versions);
    transaction.rollBackIfUserWaits();
    if (touched.size > 0) await deleteOrphanDoses(transaction);
    if (importMark !== null) {
      await sql.runAsync("UPDATE records SET import_mark = NULL WHERE import_mark <= ?", [
        importMark,
      ]);
    }
    await sql.runAsync("UPDATE binding SET token = ?", [pull.token]);
    if (pull.marker) await noteMarker(transaction, pull.marker);
  });
};

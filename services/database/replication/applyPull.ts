import { isRecordKind } from "@/domain/records";
import { notePulledRewrites, type Rewrite } from "@/services/database/diary/aliases";
import { deleteOrphanDoses } from "@/services/database/diary/orphans";
import type { DiaryDatabase, Transaction } from "@/services/database/DiaryDatabase";
import { dropRows, putRows, rowsWithIds, selectRows, type Row } from "@/services/database/rows";
import { IN_LIST, selectValue, type Sql } from "@/services/database/sql";
import { batches } from "@/utils/batches";

import { expectBinding, noteMarker, type Binding } from "./binding";
import { eraseOlder } from "./erasure";
import { mergeVersion } from "./merge";
import { adoptMatchingIds } from "./provisional";
import { idsIn, type Pull, type Pulled } from "./pull";
import { settleUnanswered } from "./receipts";
import { keepLostEdit } from "./replacedEdits";
import { UNFETCHED_IDS, updateSetAside } from "./setAside";
import { linkDosesToAttacks, raiseDoses, recallDoses } from "./survivingDoses";

const VERSIONS_PER_STEP = 100;

/** The latest import whose rows still wait for a complete pull. Read before that pull begins. */
export const readImportMark = (sql: Sql) =>
  selectValue<number>(sql, "SELECT max(import_mark) FROM records WHERE import_mark IS NOT NULL");

/** Returns the local rows that outranked a delete, with its stamp, and those that were not live. */
const mergeVersions = async (transaction: Transaction, versions: Pulled[], rewrites: Rewrite[]) => {
  const outlived = new Map<string, number>();
  const revived = new Set<string>();
  for (const batch of batches(versions, VERSIONS_PER_STEP)) {
    const ids = batch.map(({ id }) => id);
    const locals = await rowsWithIds(transaction.sql, ids);
    const rows: Row[] = [];
    for (const remote of batch) {
      const local = locals.get(remote.id);
      const { row, lostEdit } = mergeVersion(local, remote, transaction.now());
      if (row) rows.push(row);
      if (row && local?.data) rewrites.push({ ...row, before: local.data, after: row.data });
      if (lostEdit) await keepLostEdit(transaction, lostEdit);
      if (!remote.data && (row ?? local)?.data) outlived.set(remote.id, remote.updatedAt);
      if (row?.data && !local?.data) revived.add(remote.id);
    }
    await putRows(transaction, rows);
  }
  return { outlived, revived };
};

/** A row that iCloud no longer has goes, unless it is waiting to be sent or was just imported. */
const removeMissing = async (transaction: Transaction, pull: Pull) => {
  if (!pull.isWhole && pull.hardDeleted.length === 0) return;
  const [test, ids] = pull.isWhole
    ? [`id NOT ${IN_LIST}`, idsIn(pull)]
    : [`id ${IN_LIST}`, pull.hardDeleted];
  const rows = await selectRows(transaction.sql, `+queued = 0 AND ${test}`, [JSON.stringify(ids)]);
  await dropRows(
    transaction,
    rows.filter(({ importMark }) => importMark === null),
  );
  await putRows(
    transaction,
    rows.filter(({ importMark }) => importMark !== null).map((row) => ({ ...row, queued: true })),
  );
};

/** The tombstone of a record that its writer could not read names no kind, but the local row does. */
const splitOffDoses = async (sql: Sql, versions: Pulled[]) => {
  const kindless = versions.filter(({ kind }) => !isRecordKind(kind)).map(({ id }) => id);
  const locals = kindless.length > 0 ? await rowsWithIds(sql, kindless) : null;
  const isDose = ({ id, kind }: Pulled) => (locals?.get(id)?.kind ?? kind) === "dose";
  return { doses: versions.filter(isDose), others: versions.filter((each) => !isDose(each)) };
};

/** Doses come last, because what becomes of them depends on their attacks. */
const mergePull = async (transaction: Transaction, pull: Pull) => {
  await updateSetAside(transaction, pull);
  await adoptMatchingIds(transaction, pull.versions);
  const { doses, others } = await splitOffDoses(transaction.sql, pull.versions);
  const rewrites: Rewrite[] = [];
  const { outlived, revived } = await mergeVersions(transaction, others, rewrites);
  // An unreadable version that has displaced a tombstone has brought its record back too.
  const unreadIds = pull.unreadable.map(({ id }) => id);
  if (unreadIds.length > 0) {
    const locals = await rowsWithIds(transaction.sql, unreadIds);
    for (const id of unreadIds) if (!locals.has(id)) revived.add(id);
  }
  await raiseDoses(transaction, outlived);
  const needsMore = await recallDoses(transaction, revived, doses);
  const { revived: newDoses } = await mergeVersions(transaction, doses, rewrites);
  // Their tombstones may come a push after their attack's.
  await raiseDoses(transaction, outlived, newDoses);
  await notePulledRewrites(transaction, rewrites);
  return needsMore;
};

/**
 * Applies the pages and their token in one transaction. Returns whether it has asked for records
 * that only another pull can bring.
 */
export const applyPull = (
  database: DiaryDatabase,
  binding: Binding,
  pull: Pull,
  importMark: number | null,
) =>
  database.writeInBackground(async (transaction) => {
    const { sql, touched } = transaction;
    const { erasedAt, nonce } = await expectBinding(sql, binding);
    if (pull.marker && pull.marker.nonce !== nonce) {
      await settleUnanswered(transaction, pull.marker, pull.versions);
    }
    await removeMissing(transaction, pull);
    await linkDosesToAttacks(transaction, pull.versions);
    const rest = erasedAt === null ? pull : await eraseOlder(transaction, pull, erasedAt);
    const needsMore = await mergePull(transaction, rest);
    if (touched.size > 0) await deleteOrphanDoses(transaction);
    if (importMark !== null) {
      // A record that could not be fetched may be a tombstone that its import has yet to meet.
      await sql.runAsync(
        `UPDATE records SET import_mark = NULL WHERE import_mark <= ? AND id NOT IN (${UNFETCHED_IDS})`,
        [importMark],
      );
    }
    await sql.runAsync("DELETE FROM inbox", []);
    await sql.runAsync("UPDATE binding SET token = ?, erased_at = NULL", [pull.token]);
    if (pull.marker) await noteMarker(transaction, pull.marker);
    touched.add("queue");
    return needsMore;
  });

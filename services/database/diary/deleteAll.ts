import { RECORD_KINDS, type Version } from "@/domain/records";
import type { DiaryDatabase, Transaction } from "@/services/database/DiaryDatabase";
import { readBinding } from "@/services/database/replication/binding";
import { UNFETCHED_IDS } from "@/services/database/replication/setAside";
import { nextStamp, putRows, tombstoneOf } from "@/services/database/rows";
import { selectObjects } from "@/services/database/sql";

import { buryRecords } from "./tombstones";

/** What the confirmation promised: this device alone, or iCloud and the other devices too. */
export type Reach = "device" | "everywhere";

/** Tables are emptied unless they are named, so that one which is added later cannot be missed. */
const emptyTablesExcept = async ({ sql }: Transaction, kept: readonly string[]) => {
  const tables = await selectObjects<{ name: string }>(
    sql,
    { name: "name" },
    "sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  );
  // `imports` holds only a counter, which must never run back.
  const emptied = tables.filter(({ name }) => name !== "imports" && !kept.includes(name));
  await sql.execAsync(emptied.map(({ name }) => `DELETE FROM ${name}`).join(";"));
};

/** The queue, token and binding stay, so that the deletion reaches iCloud and nothing comes back. */
const deleteEverywhere = async (transaction: Transaction, erasedBefore: number | null) => {
  const { sql } = transaction;
  const now = transaction.now();
  // An earlier delete may yet lose to a version that could not be fetched, so it is made again.
  await sql.runAsync(
    `UPDATE records SET queued = 1, server_date = NULL, updated_at = max(updated_at + 1, ?)
     WHERE data IS NULL AND id IN (${UNFETCHED_IDS})`,
    [now],
  );
  await buryRecords(transaction, "1", []);
  const unread = await selectObjects<Omit<Version, "data">>(
    sql,
    { id: "id", kind: "kind", updatedAt: "updated_at" },
    `set_aside WHERE NOT EXISTS (
       SELECT 1 FROM records WHERE id = set_aside.id AND updated_at > set_aside.updated_at)`,
  );
  await putRows(
    transaction,
    unread.map((record) => tombstoneOf(record, now)),
  );
  // A record that could not be fetched is still to be compared with its tombstone.
  await sql.execAsync("DELETE FROM set_aside WHERE cause <> 'unfetched'");
  await emptyTablesExcept(transaction, ["records", "binding", "set_aside"]);
  // The next complete pull deletes what iCloud holds and this device has not yet seen.
  await sql.runAsync("UPDATE binding SET erased_at = ?", [
    nextStamp({ updatedAt: erasedBefore ?? 0 }, now),
  ]);
};

/** On this device alone it leaves no tombstone and no binding, so it can never wipe another. */
export const deleteAll = async (database: DiaryDatabase, reach: Reach) => {
  await database.write(async (transaction) => {
    const binding = reach === "everywhere" && (await readBinding(transaction.sql));
    if (binding) await deleteEverywhere(transaction, binding.erasedAt);
    else await emptyTablesExcept(transaction, []);
    for (const kind of RECORD_KINDS) transaction.touched.add(kind);
  });
  await database.compact();
};

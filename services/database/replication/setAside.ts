import type { Transaction } from "@/services/database/DiaryDatabase";
import { IN_LIST, selectObjects, selectValue, type Sql } from "@/services/database/sql";

import type { Pull, Unreadable } from "./pull";

export const UNFETCHED_IDS = "SELECT id FROM set_aside WHERE cause = 'unfetched'";

/** The records that the feed has passed, and that must be asked for by their ids. */
export const readUnfetchedIds = async (sql: Sql) =>
  (await selectObjects<{ id: string }>(sql, { id: "id" }, `(${UNFETCHED_IDS})`)).map(
    ({ id }) => id,
  );

export const setAside = async ({ sql, touched }: Transaction, records: readonly Unreadable[]) => {
  if (records.length === 0) return;
  await sql.runAsync(
    `REPLACE INTO set_aside (id, kind, updated_at, cause)
     SELECT value ->> 'id', value ->> 'kind', value ->> 'updatedAt', value ->> 'cause'
     FROM json_each(?)`,
    [JSON.stringify(records)],
  );
  touched.add("setAside");
};

/** Forgets the records of which the pull brings another state, and sets its unreadable ones aside. */
export const updateSetAside = async (transaction: Transaction, pull: Pull) => {
  const { sql, touched } = transaction;
  if (await selectValue(sql, "SELECT 1 FROM set_aside LIMIT 1")) {
    const ids = [...pull.versions.map(({ id }) => id), ...pull.hardDeleted];
    await sql.runAsync(`DELETE FROM set_aside WHERE ? OR id ${IN_LIST}`, [
      Number(pull.isWhole),
      JSON.stringify(ids),
    ]);
    touched.add("setAside");
  }
  if (pull.unreadable.length === 0) return;
  await setAside(transaction, pull.unreadable);
  // A tombstone that lost must go, or its push or purge would destroy the newer record. One whose
  // record was not handed over has lost to nothing yet, and waits.
  const received = pull.unreadable.filter(({ cause }) => cause !== "unfetched");
  await sql.runAsync(
    `DELETE FROM records WHERE id ${IN_LIST} AND data IS NULL
     AND (queued = 0 OR updated_at <= (SELECT updated_at FROM set_aside WHERE id = records.id))`,
    [JSON.stringify(received.map(({ id }) => id))],
  );
};

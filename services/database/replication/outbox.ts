import { DAY_MS } from "@/domain/days";
import type { Version } from "@/domain/records";
import type { DiaryDatabase } from "@/services/database/DiaryDatabase";
import { selectRows } from "@/services/database/rows";
import { IN_LIST, selectCount, selectObjects, type Sql } from "@/services/database/sql";

import { noteMarker, type MarkerState } from "./binding";

const TOMBSTONE_LIFE_MS = 90 * DAY_MS;

export type Batch = { versions: Version[]; purge: string[] };

/**
 * The next changes to send, and the tombstones that are due to go.
 * - Doses come last, and wait for a refused attack: without it, other devices would delete them.
 * - An edit to a record that a newer release has rewritten waits, so as not to overwrite that.
 */
export const readBatch = async (sql: Sql, size: number, refused: string[]): Promise<Batch> => {
  const held = JSON.stringify(refused);
  const versions = await selectRows(
    sql,
    `queued = 1 AND id NOT ${IN_LIST} AND (attack_id IS NULL OR attack_id NOT ${IN_LIST})
     AND (data IS NULL OR id NOT IN (SELECT id FROM set_aside))
     ORDER BY kind = 'dose' LIMIT ?`,
    [held, held, size],
  );
  // Both dates are the server's, so no device's clock can purge early.
  const purge = await selectObjects<{ id: string }>(
    sql,
    { id: "id" },
    `records WHERE data IS NULL AND +queued = 0 AND id NOT ${IN_LIST}
     AND server_date <= (SELECT marker_date FROM binding) - ? LIMIT ?`,
    [held, TOMBSTONE_LIFE_MS, size - versions.length],
  );
  return { versions, purge: purge.map(({ id }) => id) };
};

const SENT_VERSIONS =
  "(SELECT value ->> 0 AS id, value ->> 1 AS stamp FROM json_each(?)) AS pushed";
const stampsOf = (versions: readonly Version[]) =>
  JSON.stringify(versions.map(({ id, updatedAt }) => [id, updatedAt]));

/** A push can commit while its answer is lost. This keeps its echo from looking like a rival edit. */
export const noteSending = async (database: DiaryDatabase, { versions }: Batch) => {
  const attacks = versions.filter(({ kind, data }) => kind === "attack" && data);
  if (attacks.length === 0) return;
  const sent = JSON.stringify(attacks.map(({ id, data }) => [id, JSON.stringify(data)]));
  await database.writeInBackground(({ sql }) =>
    sql.runAsync(
      `UPDATE records SET sent = pushed.value ->> 1 FROM json_each(?) AS pushed
       WHERE records.id = pushed.value ->> 0 AND data IS NOT NULL`,
      [sent],
    ),
  );
};

/** A row that was written while the push was in flight stays queued. */
export const acknowledge = (database: DiaryDatabase, batch: Batch, marker: MarkerState) =>
  database.writeInBackground(async (transaction) => {
    const { sql, touched } = transaction;
    await sql.runAsync(
      `UPDATE records SET queued = updated_at <> stamp, sent = NULL,
         base = iif(updated_at = stamp, NULL, sent)
       FROM ${SENT_VERSIONS} WHERE records.id = pushed.id`,
      [stampsOf(batch.versions)],
    );
    if (batch.purge.length > 0) {
      await sql.runAsync(`DELETE FROM records WHERE id ${IN_LIST} AND +queued = 0`, [
        JSON.stringify(batch.purge),
      ]);
    }
    await noteMarker(transaction, marker);
    touched.add("queue");
  });

/** With no iCloud copy and no other device, this device's own clock is good enough. */
export const purgeIfNeverSynced = (database: DiaryDatabase) =>
  database.writeInBackground(({ sql, now }) =>
    sql.runAsync(
      "DELETE FROM records WHERE data IS NULL AND updated_at <= ? AND NOT EXISTS (SELECT 1 FROM binding)",
      [now() - TOMBSTONE_LIFE_MS],
    ),
  );

export const readBacklog = async (sql: Sql) => ({
  waiting: await selectCount(sql, "SELECT count(*) FROM records WHERE queued = 1"),
  setAside: await selectCount(sql, "SELECT count(*) FROM set_aside"),
});

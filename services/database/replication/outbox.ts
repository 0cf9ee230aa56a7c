import { DAY_MS } from "@/domain/days";
import type { Version } from "@/domain/records";
import type { DiaryDatabase } from "@/services/database/DiaryDatabase";
import { selectRows } from "@/services/database/rows";
import { IN_LIST, selectCount, selectObjects, type Sql } from "@/services/database/sql";

import { expectBinding, noteMarker, type MarkerState } from "./binding";
import { nonceWith, noteSending, noteStored } from "./receipts";
import { UNFETCHED_IDS } from "./setAside";

const TOMBSTONE_LIFE_MS = 90 * DAY_MS;

type Batch = { versions: Version[]; purge: string[] };

/** A batch on its way. It goes on top of the marker's `lastNonce`, and leaves `nonce` there. */
export type Push = Batch & { receipt: string; lastNonce: string | null; nonce: string };

export const idsOf = ({ versions, purge }: Batch) => [...versions.map(({ id }) => id), ...purge];

/** Both dates are the server's, so no device's clock can purge early. */
const DUE_TOMBSTONES = `records WHERE data IS NULL AND +queued = 0
  AND server_date <= (SELECT marker_date FROM binding) - ${TOMBSTONE_LIFE_MS}`;

const ANYTHING_TO_SEND = `SELECT EXISTS (SELECT 1 FROM records WHERE queued = 1)
  OR EXISTS (SELECT 1 FROM ${DUE_TOMBSTONES})`;

const HELD = `IN (SELECT value FROM json_each(?) UNION ALL ${UNFETCHED_IDS})`;

/**
 * The next changes to send, and the tombstones that are due to go.
 * - A record waits while iCloud refuses it, or while its version there could not be fetched.
 * - Doses come last, and wait with their attack: without it, other devices would delete them.
 * - An edit to a record that a newer release has rewritten waits, so as not to overwrite that.
 */
const readBatch = async (sql: Sql, size: number, refused: string[]): Promise<Batch> => {
  const held = JSON.stringify(refused);
  const versions = await selectRows(
    sql,
    `queued = 1 AND id NOT ${HELD} AND coalesce(attack_id, deleted_with, '') NOT ${HELD}
     AND (data IS NULL OR id NOT IN (SELECT id FROM set_aside WHERE cause = 'newer'))
     ORDER BY kind = 'dose' LIMIT ?`,
    [held, held, size],
  );
  const purge = await selectObjects<{ id: string }>(
    sql,
    { id: "id" },
    `${DUE_TOMBSTONES} AND id NOT ${HELD} LIMIT ?`,
    [held, size - versions.length],
  );
  return { versions, purge: purge.map(({ id }) => id) };
};

/** Null when there is nothing to send. Finding that out writes nothing. */
export const beginPush = async (database: DiaryDatabase, size: number, refused: string[]) => {
  if (!(await database.read((sql) => selectCount(sql, ANYTHING_TO_SEND)))) return null;
  const receipt = database.host.newId();
  return database.writeInBackground(async (transaction): Promise<Push | null> => {
    // After Delete all, nothing is sent until a pull has carried it out.
    const binding = await expectBinding(transaction.sql, { erasedAt: null });
    const batch = await readBatch(transaction.sql, size, refused);
    if (idsOf(batch).length === 0) return null;
    await noteSending(transaction, receipt, idsOf(batch));
    return { ...batch, receipt, lastNonce: binding.nonce, nonce: nonceWith(receipt, binding) };
  });
};

export const acknowledge = (database: DiaryDatabase, push: Push, marker: MarkerState) =>
  database.writeInBackground(async (transaction) => {
    await noteStored(transaction, push.receipt);
    if (push.purge.length > 0) {
      await transaction.sql.runAsync(`DELETE FROM records WHERE id ${IN_LIST} AND +queued = 0`, [
        JSON.stringify(push.purge),
      ]);
    }
    await noteMarker(transaction, marker);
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

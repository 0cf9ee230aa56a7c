import equal from "fast-deep-equal";

import type { Version } from "@/domain/records";
import type { DiaryDatabase, Transaction } from "@/services/database/DiaryDatabase";
import { IN_LIST, selectObjects } from "@/services/database/sql";

import type { Binding, MarkerState } from "./binding";

// A push can be stored although its answer is lost, and another device can build on it before this
// one pulls. To tell that from a rival edit, each push leaves a random receipt in the marker's
// nonce, which also carries on the latest receipt of each other device.

const MAX_RECEIPTS = 16;
const MAX_UNANSWERED_PUSHES = 20;
/** The first release noted no stamp of what it sent, so its migration writes this one. */
const UNKNOWN_STAMP = 0;

const receiptsIn = (nonce: string | null) => nonce?.split(" ") ?? [];

export const nonceWith = (receipt: string, binding: Binding) =>
  [receipt, ...receiptsIn(binding.nonce).filter((each) => each !== binding.receipt)]
    .slice(0, MAX_RECEIPTS)
    .join(" ");

export const noteSending = async ({ sql }: Transaction, receipt: string, ids: string[]) => {
  await sql.runAsync(
    `DELETE FROM sent_versions WHERE receipt IN (
       SELECT receipt FROM sent_versions GROUP BY receipt ORDER BY max(rowid) DESC LIMIT -1 OFFSET ?)`,
    [MAX_UNANSWERED_PUSHES],
  );
  await sql.runAsync(
    `INSERT INTO sent_versions SELECT ?, id, updated_at, data FROM records WHERE id ${IN_LIST}`,
    [receipt, JSON.stringify(ids)],
  );
};

/** For a push that iCloud has refused outright. */
export const forgetSending = (database: DiaryDatabase, receipt: string) =>
  database.writeInBackground(({ sql }) =>
    sql.runAsync("DELETE FROM sent_versions WHERE receipt = ?", [receipt]),
  );

/** A row that was written while the push was in flight stays queued, and builds on what was sent. */
const ACKNOWLEDGE = `
  UPDATE records SET
    queued = records.updated_at <> sent.updated_at,
    provisional = 0,
    base = CASE
      WHEN records.updated_at = sent.updated_at THEN NULL
      WHEN base ->> 'updatedAt' <= sent.updated_at AND sent.data IS NOT NULL
        THEN '{"updatedAt":' || sent.updated_at || ',"data":' || sent.data || '}'
      ELSE base END
  FROM (SELECT * FROM sent_versions WHERE receipt = ?) AS sent WHERE records.id = sent.id`;

/** The marker has moved, so no other push that is still on its way can be stored any more. */
export const noteStored = async ({ sql, touched }: Transaction, receipt: string) => {
  await sql.runAsync(ACKNOWLEDGE, [receipt]);
  // What was sent may refer to any tag, so none can change its id from now on.
  await sql.runAsync(
    "UPDATE records SET provisional = 0 WHERE provisional = 1 AND kind = 'tag' AND data IS NOT NULL",
    [],
  );
  await sql.runAsync("UPDATE binding SET receipt = ?", [receipt]);
  await sql.runAsync("DELETE FROM sent_versions", []);
  touched.add("queue");
};

type Sent = Omit<Version, "kind"> & { receipt: string };
const SENT_FIELDS = {
  receipt: "receipt",
  id: "id",
  updatedAt: "updated_at",
  data: { json: "data" },
};

/** Once a pull shows that the marker has moved, each unanswered push was stored or never will be. */
export const settleUnanswered = async (
  transaction: Transaction,
  marker: MarkerState,
  pulled: readonly Version[],
) => {
  const { sql, touched } = transaction;
  const unanswered = await selectObjects<Sent>(sql, SENT_FIELDS, "sent_versions ORDER BY rowid");
  if (unanswered.length === 0) return;
  const receipts = receiptsIn(marker.nonce);
  const stored = unanswered.find(({ receipt }) => receipts.includes(receipt));
  if (stored) return noteStored(transaction, stored.receipt);

  // The first release passes no receipts on. A version that comes back unchanged is known even so.
  const pulledById = new Map(pulled.map((version) => [version.id, version]));
  const echoes = unanswered.flatMap(({ id, updatedAt, data }) => {
    const echo = pulledById.get(id);
    if (!echo || !data || !equal(data, echo.data)) return [];
    return updatedAt === echo.updatedAt || updatedAt === UNKNOWN_STAMP ? [echo] : [];
  });
  for (const { id, updatedAt, data } of echoes) {
    await sql.runAsync("UPDATE records SET base = ? WHERE id = ? AND base ->> 'updatedAt' <= ?", [
      JSON.stringify({ updatedAt, data }),
      id,
      updatedAt,
    ]);
  }
  await sql.runAsync("DELETE FROM sent_versions", []);
  touched.add("queue");
};

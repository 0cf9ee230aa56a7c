import type { DiaryDatabase, Transaction } from "@/services/database/DiaryDatabase";
import { dropRows, selectRows } from "@/services/database/rows";
import type { Sql } from "@/services/database/sql";

/** The iCloud account and diary that the user agreed to, and how far this device has read it. */
export type Binding = {
  account: string;
  diaryId: string;
  token: string | null;
  nonce: string | null;
};

/** The zone's marker as last seen. `date` is the server's. */
export type MarkerState = { nonce: string; date: number | null };

export const readBinding = async (sql: Sql) => {
  const source = "SELECT account, diary_id AS diaryId, token, nonce FROM binding";
  return (await sql.getAllAsync<Binding>(source, []))[0] ?? null;
};

export const noteMarker = ({ sql }: Transaction, { nonce, date }: MarkerState) =>
  sql.runAsync("UPDATE binding SET nonce = ?, marker_date = ?", [nonce, date]);

/** A dose without its attack would be deleted everywhere. The device that can read both sends it. */
const DOSES_OF_UNREAD_ATTACKS = `attack_id IN (
  SELECT id FROM set_aside WHERE id NOT IN (SELECT id FROM records WHERE data IS NOT NULL))`;

/** A diary that is new to this device is read from its start and is sent every row. */
export const bindTo = (database: DiaryDatabase, account: string, diaryId: string) =>
  database.writeInBackground(async (transaction): Promise<Binding> => {
    const { sql, touched } = transaction;
    const current = await readBinding(sql);
    if (current?.account === account && current.diaryId === diaryId) return current;
    await dropRows(transaction, await selectRows(sql, DOSES_OF_UNREAD_ATTACKS));
    await sql.execAsync(`
      DELETE FROM set_aside;
      UPDATE records SET queued = 1, base = NULL, sent = NULL, server_date = NULL`);
    await sql.runAsync("REPLACE INTO binding (only_row, account, diary_id) VALUES (1, ?, ?)", [
      account,
      diaryId,
    ]);
    touched.add("queue");
    return { account, diaryId, token: null, nonce: null };
  });

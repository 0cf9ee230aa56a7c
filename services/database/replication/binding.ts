import type { DiaryDatabase, Transaction } from "@/services/database/DiaryDatabase";
import { dropRows, selectRows } from "@/services/database/rows";
import type { Sql } from "@/services/database/sql";

/** The iCloud account and diary that the user agreed to, and how far this device has read it. */
export type Binding = {
  account: string;
  diaryId: string;
  token: string | null;
  nonce: string | null;
  /** Names this device's latest push that iCloud stored. */
  receipt: string | null;
  /** When Delete all was run, until a complete pull has carried it out on the rest of iCloud. */
  erasedAt: number | null;
};

/** The zone's marker as last seen. `date` is the server's. */
export type MarkerState = { nonce: string; date: number | null };

export const readBinding = async (sql: Sql) => {
  const source = `SELECT account, diary_id AS diaryId, token, nonce, receipt, erased_at AS erasedAt
    FROM binding`;
  return (await sql.getAllAsync<Binding>(source, []))[0] ?? null;
};

/** Delete all ran during a pass, which must begin again. */
export class Overtaken extends Error {}

/** The binding as it is now, provided that Delete all has not run since `known` was read. */
export const expectBinding = async (sql: Sql, known: Pick<Binding, "erasedAt">) => {
  const binding = await readBinding(sql);
  if (!binding || binding.erasedAt !== known.erasedAt) throw new Overtaken();
  return binding;
};

export const noteMarker = ({ sql }: Transaction, { nonce, date }: MarkerState) =>
  sql.runAsync("UPDATE binding SET nonce = ?, marker_date = ?", [nonce, date]);

/** A dose without its attack would be deleted everywhere. The device that can read both sends it. */
const DOSES_OF_UNREAD_ATTACKS = `attack_id IN (
  SELECT id FROM set_aside WHERE id NOT IN (SELECT id FROM records WHERE data IS NOT NULL))`;

/**
 * What a device deleted before it ever synced concerned it alone. And only an imported row or a tag
 * can have a base that another device shares.
 */
const FORGET_TIME_ALONE = `
  DELETE FROM records WHERE data IS NULL;
  UPDATE records SET base = NULL WHERE base IS NOT NULL AND import_mark IS NULL AND kind <> 'tag'`;

/** A diary that is new to this device is read from its start and is sent every row. */
export const bindTo = (database: DiaryDatabase, account: string, diaryId: string) =>
  database.writeInBackground(async (transaction): Promise<Binding> => {
    const { sql, touched } = transaction;
    const current = await readBinding(sql);
    if (current?.account === account && current.diaryId === diaryId) return current;
    if (!current) await sql.execAsync(FORGET_TIME_ALONE);
    await dropRows(transaction, await selectRows(sql, DOSES_OF_UNREAD_ATTACKS));
    await sql.execAsync(`
      DELETE FROM set_aside;
      DELETE FROM inbox;
      UPDATE records SET queued = 1, server_date = NULL WHERE queued = 0`);
    await sql.runAsync("REPLACE INTO binding (only_row, account, diary_id) VALUES (1, ?, ?)", [
      account,
      diaryId,
    ]);
    touched.add("queue");
    return { account, diaryId, token: null, nonce: null, receipt: null, erasedAt: null };
  });

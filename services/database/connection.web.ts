import { openDatabaseAsync } from "expo-sqlite";

import { Refusal } from "@/utils/Refusal";

import type * as Phone from "./connection";

/** A page that is being reloaded takes a moment to let go. */
const PATIENCE_MS = 1000;

let isHeld = false;

/** Only one tab can have the file. Asking for a lock first keeps SQLite from failing for good. */
const holdLock = (name: string) =>
  new Promise<void>((resolve, reject) => {
    navigator.locks
      .request(name, { signal: AbortSignal.timeout(PATIENCE_MS) }, () => {
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() => reject(new Refusal("It is open in another tab. Close that tab first.")));
  });

export const connect: typeof Phone.connect = async (name) => {
  if (!window.isSecureContext) throw new Refusal("A browser stores it only on localhost or HTTPS.");
  if (!isHeld) await holdLock(name);
  isHeld = true;
  const database = await openDatabaseAsync(name);
  // A browser opens and deletes files slowly, so the journal stays open and is emptied on commit.
  await database.execAsync(`
    PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = TRUNCATE; PRAGMA temp_store = MEMORY`);
  return database;
};

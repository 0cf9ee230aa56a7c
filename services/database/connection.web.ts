import { openDatabaseAsync } from "expo-sqlite";

import { Refusal } from "@/utils/Refusal";

import type * as Phone from "./connection";

const LOCK_NAME = "diary.db";
/** A page that is being reloaded takes a moment to let go. */
const PATIENCE_MS = 1000;

/** Where expo-sqlite's worker keeps its pool of files, and how many it makes. */
const POOL = { folder: "expo-sqlite", size: 6 };
/** Set once the pool is known to be whole, since listing it slows the launch. */
const POOL_CHECKED_KEY = "poolChecked";

let isHeld = false;
let hasWorkerFailed = false;

/** Only one tab can have the files. Asking for a lock first keeps SQLite from failing for good. */
const holdLock = () =>
  new Promise<void>((resolve, reject) => {
    navigator.locks
      .request(LOCK_NAME, { signal: AbortSignal.timeout(PATIENCE_MS) }, () => {
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() => reject(new Refusal("It is open in another tab. Close that tab first.")));
  });

/**
 * The worker makes its pool one file at a time, and only if it finds none. A reload in between
 * would leave too few for the database and its journal, and every later launch would fail.
 */
const completePool = async () => {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(POOL.folder, { create: true });
  const names: string[] = [];
  for await (const name of folder.keys()) names.push(name);
  if (names.length === 0) return;
  for (let count = names.length; count < POOL.size; count++) {
    await folder.getFileHandle(crypto.randomUUID(), { create: true });
  }
};

const open = async (name: string) => {
  // A worker that could not take its files never tries again, so only a new page can.
  if (hasWorkerFailed) location.reload();
  try {
    return await openDatabaseAsync(name);
  } catch (error) {
    hasWorkerFailed = true;
    throw error;
  }
};

export const connect: typeof Phone.connect = async (name) => {
  if (!window.isSecureContext) throw new Refusal("A browser stores it only on localhost or HTTPS.");
  if (!isHeld) await holdLock();
  isHeld = true;
  if (!localStorage.getItem(POOL_CHECKED_KEY)) await completePool();
  const database = await open(name);
  localStorage.setItem(POOL_CHECKED_KEY, "yes");
  // A browser opens and deletes files slowly, so the journal stays open and is emptied on commit.
  await database.execAsync(`
    PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = TRUNCATE; PRAGMA temp_store = MEMORY`);
  return database;
};

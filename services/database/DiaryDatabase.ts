import type { RecordKind } from "@/domain/records";
import { faultKind } from "@/utils/faultCause";

import { migrate } from "./migrations";
import type { Sql } from "./sql";

/** What the database takes from the device; tests and the simulation bring their own. */
export type Host = { now(): number; newId(): string };

/** What a commit can change: a kind of record, or a part of sync's own state. */
export type Topic = RecordKind | "queue" | "setAside" | "replaced";

export type Transaction = Host & {
  sql: Sql;
  /** What has been written, for the listeners. */
  touched: Set<Topic>;
};

export type Commit = { topics: ReadonlySet<Topic>; origin: "user" | "sync" };

/** Reads back what a commit changed. It must not fail, nor use the queue that it is holding. */
export type Mirror = (sql: Sql, topics: ReadonlySet<Topic>) => Promise<void>;

/** After this many restarts, background work finishes even if the user has to wait. */
const MAX_RESTARTS = 5;

class UserIsWaiting extends Error {}

/**
 * The one door to SQLite. expo-sqlite's transactions take in whatever else runs on the connection
 * meanwhile, so all work, reads included, passes through one queue.
 */
export class DiaryDatabase {
  private tail: Promise<unknown> = Promise.resolve();
  private waiting = 0;
  /** Runs in the commit's own turn, so memory is current by the time that a write resolves. */
  mirror: Mirror | null = null;
  /** Told whenever any work finds the file damaged. */
  onDamage: (() => void) | null = null;
  private readonly listeners = new Set<(commit: Commit) => void>();

  private constructor(
    private readonly sql: Sql,
    readonly host: Host,
  ) {}

  static async open(sql: Sql, host: Host) {
    // Deleted text is overwritten, and the default rollback journal keeps no copy after a commit.
    await sql.execAsync("PRAGMA secure_delete = ON");
    await migrate(sql);
    return new DiaryDatabase(sql, host);
  }

  onCommit(listener: (commit: Commit) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  read<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    this.waiting++;
    const result = this.tail.then(() => {
      this.waiting--;
      return work(this.sql);
    });
    this.tail = result.catch((error: unknown) => {
      if (faultKind(error) === "damaged") this.onDamage?.();
    });
    return result;
  }

  /** Resolves when the work that is now in the queue has ended. */
  settled() {
    return this.tail;
  }

  /** Resolves only after the commit. A failure leaves nothing written. */
  write<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.transact(work, "user", false);
  }

  /**
   * Sync's writes. If the user is waiting, they roll back at their next statement and start again
   * later, so they must not change anything in memory.
   */
  async writeInBackground<Result>(work: (transaction: Transaction) => Promise<Result>) {
    for (let restarts = 0; ; restarts++) {
      try {
        return await this.transact(work, "sync", restarts < MAX_RESTARTS);
      } catch (error) {
        if (!(error instanceof UserIsWaiting)) throw error;
      }
    }
  }

  /** Rewrites the file, dropping any stale bytes that page splits left behind. */
  compact() {
    return this.read((sql) => sql.execAsync("VACUUM"));
  }

  private givingWay(sql: Sql): Sql {
    const unlessUserWaits = () => {
      if (this.waiting > 0) throw new UserIsWaiting();
      return sql;
    };
    return {
      execAsync: (source) => unlessUserWaits().execAsync(source),
      runAsync: (source, params) => unlessUserWaits().runAsync(source, params),
      getAllAsync: (source, params) => unlessUserWaits().getAllAsync(source, params),
    };
  }

  private transact<Result>(
    work: (transaction: Transaction) => Promise<Result>,
    origin: Commit["origin"],
    yields: boolean,
  ) {
    return this.read(async (sql) => {
      const touched = new Set<Topic>();
      let result: Result;
      try {
        await sql.execAsync("BEGIN");
        result = await work({ ...this.host, sql: yields ? this.givingWay(sql) : sql, touched });
        await sql.execAsync("COMMIT");
      } catch (error) {
        // After some faults, a full disk among them, SQLite has rolled back already.
        await sql.execAsync("ROLLBACK").catch(() => undefined);
        throw error;
      }
      if (touched.size === 0) return result;
      await this.mirror?.(sql, touched);
      this.listeners.forEach((notify) => notify({ topics: touched, origin }));
      return result;
    });
  }
}

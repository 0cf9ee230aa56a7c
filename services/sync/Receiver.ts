import type { DiaryDatabase } from "@/services/database/DiaryDatabase";
import { applyPull, readImportMark } from "@/services/database/replication/applyPull";
import type { Binding } from "@/services/database/replication/binding";
import {
  forgetProgress,
  keepPage,
  listKeptPages,
  readKeptPage,
} from "@/services/database/replication/inbox";
import { joinPages, type Page } from "@/services/database/replication/pull";
import { readUnfetchedIds } from "@/services/database/replication/setAside";

import { SyncFault, isFault } from "./faults";
import type { SyncStore } from "./SyncStore";

type Options = { mustProve: boolean; isWanted(): boolean };

/** Pulls page by page, keeping each, and applies them together once the last has come. */
export class Receiver {
  constructor(
    private readonly database: DiaryDatabase,
    private readonly store: SyncStore,
    private readonly waitForQuiet: () => Promise<unknown>,
  ) {}

  /** Returns whether another pull must follow before anything is sent. */
  async receive(binding: Binding, options: Options) {
    try {
      return await this.pullAndApply(binding, options);
    } catch (error) {
      if (!isFault(error, "tokenExpired") || error.details.retryAfterMs) throw error;
      await forgetProgress(this.database);
      return true;
    }
  }

  private async pullAndApply(binding: Binding, { mustProve, isWanted }: Options) {
    const { database, store } = this;
    const { importMark, kept, unfetchedIds } = await database.read(async (sql) => ({
      importMark: await readImportMark(sql),
      kept: await listKeptPages(sql),
      unfetchedIds: await readUnfetchedIds(sql),
    }));
    const isWhole = binding.token === null;
    // In each of these cases even an empty pull must be applied.
    const hasWork = isWhole || kept.length > 0 || importMark !== null || binding.erasedAt !== null;
    // Fetched first, so that any later state in the feed takes their place.
    const refetched = isWhole ? [] : await store.fetch(unfetchedIds, binding);

    const fresh: Page[] = [];
    const last = await store.pull(kept.at(-1)?.token ?? binding.token, binding, {
      mustProve: mustProve || hasWork || refetched.length > 0,
      onPage: async (page) => {
        if (!isWanted()) throw new SyncFault("unwanted");
        await keepPage(database, binding, page);
        fresh.push(page);
      },
    });

    const earlier: Omit<Page, "token">[] = [{ changes: refetched, marker: null }];
    for (const { serial } of kept) {
      await this.waitForQuiet();
      earlier.push(...(await database.read((sql) => readKeptPage(sql, serial))));
    }
    if (!isWanted()) throw new SyncFault("unwanted");
    // An idle poll writes nothing.
    const news = refetched.length + fresh.length + last.changes.length;
    if (!hasWork && news === 0 && !last.marker) return false;
    return applyPull(
      database,
      binding,
      joinPages([...earlier, ...fresh], last, isWhole),
      importMark,
    );
  }
}

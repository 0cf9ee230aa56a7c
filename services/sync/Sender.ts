import type { DiaryDatabase } from "@/services/database/DiaryDatabase";
import { acknowledge, beginPush, idsOf, type Push } from "@/services/database/replication/outbox";
import { forgetSending } from "@/services/database/replication/receipts";
import { rowsWithIds } from "@/services/database/rows";

import { SyncFault, isFault } from "./faults";
import { MARKER_ID } from "./payload";
import { Strikes, blamedIds } from "./Strikes";
import type { CloudDiary, SyncStore } from "./SyncStore";

const BATCH_SIZE = 100;
/** So many lone records refused in a row means that the fault is not theirs. */
const MAX_BLIND_REFUSALS = 3;

/** Empties the queue, batch by batch. A record that iCloud refuses stays queued and blocks no other. */
export class Sender {
  /** The stamp at which each was refused. An edit earns it another try. */
  private readonly refused = new Map<string, number | undefined>();
  private readonly strikes = new Strikes();

  constructor(
    private readonly database: DiaryDatabase,
    private readonly store: SyncStore,
  ) {}

  get refusedCount() {
    return this.refused.size;
  }

  retryRefused() {
    this.refused.clear();
  }

  async send(diary: CloudDiary, isWanted: () => boolean) {
    await this.releaseEdited();
    let size = BATCH_SIZE;
    let blindRefusals = 0;
    while (isWanted()) {
      const push = await beginPush(this.database, size, [...this.refused.keys()]);
      if (!push) return;
      const ids = idsOf(push);
      try {
        await acknowledge(this.database, push, await this.store.push(push, diary));
        blindRefusals = 0;
      } catch (error) {
        if (!(error instanceof SyncFault)) throw error;
        // Only without an answer can the push have been stored all the same.
        if (error.meaning !== "unreachable") await forgetSending(this.database, push.receipt);
        const blamed = blamedIds(error).filter((id) => ids.includes(id));
        if (blamed.length > 0 && (error.meaning === "rejected" || this.strikes.isLasting(error))) {
          this.refuse(push, blamed);
          continue;
        }
        if (!isFault(error, "tooLarge", "rejected") || error.details.retryAfterMs) throw error;
        if (error.meaning === "rejected" && error.details.ids?.includes(MARKER_ID)) throw error;
        if (ids.length > 1) {
          size = Math.ceil(ids.length / 2);
        } else if (++blindRefusals < MAX_BLIND_REFUSALS) {
          this.refuse(push, ids);
          size = BATCH_SIZE;
        } else {
          throw new SyncFault("rejected", error.details);
        }
      }
    }
  }

  private refuse({ versions }: Push, ids: readonly string[]) {
    for (const id of ids) {
      this.refused.set(id, versions.find((version) => version.id === id)?.updatedAt);
    }
  }

  private async releaseEdited() {
    if (this.refused.size === 0) return;
    const rows = await this.database.read((sql) => rowsWithIds(sql, [...this.refused.keys()]));
    for (const [id, stamp] of this.refused) {
      const row = rows.get(id);
      if (!row || (row.queued ? row.updatedAt : undefined) !== stamp) this.refused.delete(id);
    }
  }
}

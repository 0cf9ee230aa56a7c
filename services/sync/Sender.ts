import type { DiaryDatabase } from "@/services/database/DiaryDatabase";
import type { Binding } from "@/services/database/replication/binding";
import {
  acknowledge,
  noteSending,
  readBatch,
  type Batch,
} from "@/services/database/replication/outbox";
import { rowsWithIds } from "@/services/database/rows";

import { SyncFault, isFault } from "./faults";
import { MARKER_ID } from "./payload";
import type { SyncStore } from "./SyncStore";

const BATCH_SIZE = 100;
/** So many lone records refused in a row means that the fault is not theirs. */
const MAX_BLIND_REFUSALS = 3;

const idsOf = ({ versions, purge }: Batch) => [...versions.map(({ id }) => id), ...purge];

/** Empties the queue, batch by batch. A record that iCloud refuses stays queued and blocks no other. */
export class Sender {
  /** The stamp at which each was refused. An edit earns it another try. */
  private readonly refused = new Map<string, number | undefined>();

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

  async send(binding: Binding, isWanted: () => boolean) {
    await this.releaseEdited();
    let { nonce } = binding;
    let size = BATCH_SIZE;
    let blindRefusals = 0;
    while (isWanted()) {
      const batch = await this.database.read((sql) =>
        readBatch(sql, size, [...this.refused.keys()]),
      );
      const ids = idsOf(batch);
      if (ids.length === 0) return;
      await noteSending(this.database, batch);
      try {
        const marker = await this.store.push(batch.versions, { ...binding, nonce }, batch.purge);
        await acknowledge(this.database, batch, marker);
        [nonce, blindRefusals] = [marker.nonce, 0];
      } catch (error) {
        if (!isFault(error, "tooLarge", "rejected") || error.details.retryAfterMs) throw error;
        if (error.meaning === "rejected" && error.details.ids?.includes(MARKER_ID)) throw error;
        const named = ids.filter((id) => error.details.ids?.includes(id));
        if (error.meaning === "rejected" && named.length > 0) {
          this.refuse(batch, named);
        } else if (ids.length > 1) {
          size = Math.ceil(ids.length / 2);
        } else if (++blindRefusals < MAX_BLIND_REFUSALS) {
          this.refuse(batch, ids);
          size = BATCH_SIZE;
        } else {
          throw new SyncFault("rejected", error.details);
        }
      }
    }
  }

  private refuse({ versions }: Batch, ids: readonly string[]) {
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

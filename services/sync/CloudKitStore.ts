import type { Version } from "@/domain/records";
import type { WireRecord } from "@/modules/diary-cloud/pipe";
import type { Pull, Unreadable } from "@/services/database/replication/applyPull";
import type { Pulled } from "@/services/database/replication/merge";
import { batches } from "@/utils/batches";

import type { CloudCall } from "./cloudCalls";
import { SyncFault, isFault } from "./faults";
import { MARKER_ID, decodeMarker, decodeVersion, encodeMarker, encodeVersion } from "./payload";
import type { Account, CloudDiary, SyncStore } from "./SyncStore";

const PAGE_SIZE = 200;
const RECORDS_PER_STEP = 40;

const markerIn = (records: readonly WireRecord[]) => records.find(({ id }) => id === MARKER_ID);

/** The marker's nonce and date, once it has proved to be this diary's. */
const ownMarker = (record: WireRecord | undefined, { diaryId }: CloudDiary) => {
  const marker = decodeMarker(record);
  if (marker?.diaryId !== diaryId) throw new SyncFault("diaryGone");
  return { nonce: marker.nonce, date: record?.modifiedAt ?? null };
};

export class CloudKitStore implements SyncStore {
  constructor(
    private readonly call: CloudCall,
    private readonly newId: () => string,
    private readonly waitForQuiet: () => Promise<unknown>,
  ) {}

  async accountStatus(): Promise<Account> {
    const { status = "couldNotDetermine" } = await this.call("accountStatus");
    return status === "available" ? { status, id: await this.userId() } : { status };
  }

  async join(account: string) {
    let record: WireRecord | undefined;
    try {
      record = await this.fetchMarker();
    } catch (error) {
      if (!isFault(error, "diaryGone")) throw error;
      await this.expectAccount(account);
      // Records under a lost key can never be read again, and block the zone until it is deleted.
      if (error.details.keyReset) await this.call("deleteZone");
      await this.call("createZone");
    }
    const marker = decodeMarker(record) ?? (await this.createMarker(record));
    await this.expectAccount(account);
    return marker.diaryId;
  }

  async pull(sinceToken: string | null, from: CloudDiary, confirm = false): Promise<Pull> {
    try {
      return await this.readPages(sinceToken, from, confirm);
    } catch (error) {
      if (!isFault(error, "tokenExpired") || error.details.retryAfterMs) throw error;
      return this.readPages(null, from, confirm);
    }
  }

  async push(
    records: readonly Version[],
    onto: CloudDiary & { nonce: string | null },
    purge: readonly string[] = [],
  ) {
    const ids = [MARKER_ID, ...records.map(({ id }) => id)];
    const fetched = (await this.call("fetchRecords", { ids })).records;
    if (ownMarker(markerIn(fetched), onto).nonce !== onto.nonce) throw new SyncFault("stale");

    const systemFields = new Map(fetched.map((record) => [record.id, record.systemFields]));
    const nonce = this.newId();
    const save = [
      { id: MARKER_ID, payload: encodeMarker({ diaryId: onto.diaryId, nonce }) },
      ...records.map((record) => ({ id: record.id, payload: encodeVersion(record) })),
    ].map((record) => ({ ...record, systemFields: systemFields.get(record.id) }));
    const saved = (await this.call("modifyRecords", { save, delete: [...purge] })).records;
    // Silence about a record is no acknowledgement.
    if (saved.length !== save.length) throw new SyncFault("unreachable");
    return { nonce, date: markerIn(saved)?.modifiedAt ?? null };
  }

  private async readPages(since: string | null, from: CloudDiary, confirm: boolean): Promise<Pull> {
    // A later page may bring a later state of the same record. Null is a hard delete.
    const changes = new Map<string, Pulled | Unreadable | null>();
    let marker: Pull["marker"] = null;
    let token = since ?? undefined;
    let limit = PAGE_SIZE;
    let pages = 0;
    for (let more = true; more;) {
      let page;
      try {
        page = await this.call("fetchChanges", { token, limit });
      } catch (error) {
        if (!isFault(error, "tooLarge") || limit === 1 || error.details.retryAfterMs) throw error;
        limit = Math.floor(limit / 2);
        continue;
      }
      if (!page.token || page.moreComing === undefined) throw new SyncFault("unreachable");
      // Any page may come from another account, and even an empty one can end a pull or leave its
      // token behind. A poll that finds nothing new changes nothing, so it skips the check.
      const isEmpty = page.records.length + page.deletedIds.length === 0;
      const isIdle = isEmpty && pages === 0 && !page.moreComing && since !== null && !confirm;
      if (!isIdle) await this.expectAccount(from.account);
      for (const id of page.deletedIds) changes.set(id, null);
      for (const records of batches(page.records, RECORDS_PER_STEP)) {
        await this.waitForQuiet();
        for (const record of records) {
          if (record.id === MARKER_ID) marker = ownMarker(record, from);
          else changes.set(record.id, decodeVersion(record));
        }
      }
      [token, more] = [page.token, page.moreComing];
      pages++;
    }

    // A marker on the only page vouches for it. Otherwise the zone may have been replaced meanwhile.
    const isUnproved = marker ? pages > 1 : changes.size > 0 || since === null || confirm;
    if (isUnproved) ownMarker(await this.fetchMarker(), from);

    const found = [...changes.values()].filter((change) => change !== null);
    return {
      versions: found.filter((change): change is Pulled => "data" in change),
      unreadable: found.filter((change) => !("data" in change)),
      hardDeleted: [...changes].filter(([, change]) => !change).map(([id]) => id),
      isWhole: since === null,
      marker,
      token: token!,
    };
  }

  /** Of two devices that race to make the marker, the second is refused and joins on its retry. */
  private async createMarker(unreadable: WireRecord | undefined) {
    const marker = { diaryId: this.newId(), nonce: this.newId() };
    const systemFields = unreadable?.systemFields;
    await this.call("modifyRecords", {
      save: [{ id: MARKER_ID, payload: encodeMarker(marker), systemFields }],
    });
    return marker;
  }

  private async fetchMarker() {
    return markerIn((await this.call("fetchRecords", { ids: [MARKER_ID] })).records);
  }

  /** A failure here means "unknown", never "another account". */
  private async userId() {
    const { userId } = await this.call("userId");
    if (!userId) throw new SyncFault("unreachable");
    return userId;
  }

  private async expectAccount(account: string) {
    if ((await this.userId()) !== account) throw new SyncFault("otherAccount");
  }
}

import type { WireRecord, WireRequest } from "@/modules/diary-cloud/pipe";
import type { Push } from "@/services/database/replication/outbox";
import { unfetched, type Change, type Page } from "@/services/database/replication/pull";
import { batches } from "@/utils/batches";

import type { CloudCall } from "./cloudCalls";
import { SyncFault, isFault } from "./faults";
import { MARKER_ID, decodeMarker, decodeVersion, encodeMarker, encodeVersion } from "./payload";
import { Strikes, blamedIds } from "./Strikes";
import type { Account, CloudDiary, PullOptions, SyncStore } from "./SyncStore";

const PAGE_SIZE = 200;
const IDS_PER_FETCH = 100;
const RECORDS_PER_STEP = 40;

const mayHalve = (error: unknown, size: number) =>
  isFault(error, "tooLarge") && size > 1 && !error.details.retryAfterMs;

const markerIn = (records: readonly WireRecord[]) => records.find(({ id }) => id === MARKER_ID);

/** The marker's nonce and date, once it has proved to be this diary's. */
const ownMarker = (record: WireRecord | undefined, { diaryId }: CloudDiary) => {
  const marker = decodeMarker(record);
  if (marker?.diaryId !== diaryId) throw new SyncFault("diaryGone");
  return { nonce: marker.nonce, date: record?.modifiedAt ?? null };
};

export class CloudKitStore implements SyncStore {
  private readonly strikes = new Strikes();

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

  async pull(since: string | null, from: CloudDiary, { mustProve, onPage }: PullOptions) {
    let token = since ?? undefined;
    let limit = PAGE_SIZE;
    let isFirst = true;
    for (;;) {
      let answer;
      try {
        answer = await this.fetchChanges({ token, limit });
      } catch (error) {
        if (!mayHalve(error, limit)) throw error;
        limit = Math.floor(limit / 2);
        continue;
      }
      const { records, deletedIds, failures, moreComing } = answer;
      if (!answer.token || moreComing === undefined) throw new SyncFault("unreachable");
      const isOnlyPage = isFirst && !moreComing;
      // Any page may come from another account, and even an empty one can end a pull or leave its
      // token behind. A poll that finds nothing new changes nothing, so it skips the checks.
      const isIdle = isOnlyPage && records.length + deletedIds.length + failures.length === 0;
      if (isIdle && !mustProve) return { changes: [], marker: null, token: answer.token };
      await this.expectAccount(from.account);

      const markerRecord = markerIn(records);
      const changes = [
        ...deletedIds.map((id) => ({ id })),
        ...failures.flatMap(({ id }) => (id ? unfetched(id) : [])),
        ...(await this.decode(records)),
      ];
      const marker = markerRecord ? ownMarker(markerRecord, from) : null;
      const page: Page = { changes, marker, token: answer.token };
      if (!moreComing) {
        // A marker on the last page vouches for the pull: a zone that was replaced never returns.
        if (!marker) ownMarker(await this.fetchMarker(), from);
        return page;
      }
      await onPage(page);
      [token, isFirst] = [page.token, false];
    }
  }

  async fetch(ids: readonly string[], from: CloudDiary, size = IDS_PER_FETCH): Promise<Change[]> {
    const changes: Change[] = [];
    for (const batch of batches(ids, size)) {
      let answer;
      try {
        answer = await this.call("fetchRecords", { ids: [MARKER_ID, ...batch] });
      } catch (error) {
        if (mayHalve(error, batch.length))
          return this.fetch(ids, from, Math.ceil(batch.length / 2));
        answer = blamedIds(error).length > 0 && (error as SyncFault).details.answer;
        if (!answer) throw error;
      }
      // Another account's marker is no sign that this diary has gone.
      await this.expectAccount(from.account);
      ownMarker(markerIn(answer.records), from);
      const absent = answer.failures.filter(({ code }) => code === "unknownItem");
      changes.push(...absent.flatMap(({ id }) => (id ? { id } : [])));
      changes.push(...(await this.decode(answer.records)));
    }
    return changes;
  }

  async push({ versions, purge, lastNonce, nonce }: Omit<Push, "receipt">, onto: CloudDiary) {
    const ids = [MARKER_ID, ...versions.map(({ id }) => id)];
    const fetched = (await this.call("fetchRecords", { ids })).records;
    if (ownMarker(markerIn(fetched), onto).nonce !== lastNonce) throw new SyncFault("stale");

    const systemFields = new Map(fetched.map((record) => [record.id, record.systemFields]));
    const save = [
      { id: MARKER_ID, payload: encodeMarker({ diaryId: onto.diaryId, nonce }) },
      ...versions.map((version) => ({ id: version.id, payload: encodeVersion(version) })),
    ].map((record) => ({ ...record, systemFields: systemFields.get(record.id) }));
    const saved = (await this.call("modifyRecords", { save, delete: purge })).records;
    // Silence about a record is no acknowledgement.
    if (saved.length !== save.length) throw new SyncFault("unreachable");
    return { nonce, date: markerIn(saved)?.modifiedAt ?? null };
  }

  /** A page with a failed record is read again, until that record has proved to fail for good. */
  private async fetchChanges(request: WireRequest) {
    try {
      return await this.call("fetchChanges", request);
    } catch (error) {
      const answer = this.strikes.isLasting(error) && (error as SyncFault).details.answer;
      if (!answer || answer.failures.some(({ id }) => !id || id === MARKER_ID)) throw error;
      return answer;
    }
  }

  private async decode(records: readonly WireRecord[]) {
    const versions: Change[] = [];
    for (const batch of batches(records, RECORDS_PER_STEP)) {
      await this.waitForQuiet();
      versions.push(...batch.filter(({ id }) => id !== MARKER_ID).map(decodeVersion));
    }
    return versions;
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

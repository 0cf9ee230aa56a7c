import type { WireAnswer, WireFailure, WireRecord, WireRequest } from "@/modules/diary-cloud/pipe";
import type { Random } from "@/testing/random";

export type ServerRecord = { payload?: string; tag: string; modifiedAt: number };
type Change = { serial: number; record: ServerRecord | null };

export type PageStyle = "full" | "ragged" | "single";

const MAX_RECORD_BYTES = 1_000_000;

const wireOf = (id: string, { payload, tag, modifiedAt }: ServerRecord): WireRecord => ({
  id,
  payload,
  modifiedAt,
  systemFields: tag,
});

/** One custom zone: records with change tags, and a feed. Payloads are opaque to it. */
export class FakeZone {
  /** In the order of their latest change. Null is a hard delete. */
  private readonly changes = new Map<string, Change>();
  private serial = 0;
  private tokenEpoch = 0;

  constructor(
    readonly name: string,
    private readonly random: Random,
  ) {}

  get records() {
    return new Map([...this.changes].flatMap(([id, { record }]) => (record ? [[id, record]] : [])));
  }

  put(id: string, payload: string | undefined, modifiedAt: number) {
    const record = { payload, modifiedAt, tag: `${this.name}/${this.serial + 1}` };
    this.log(id, record);
    return record;
  }

  hardDelete(id: string) {
    this.log(id, null);
  }

  /** Old tokens stop working, and the feed forgets its hard deletes. */
  expireTokens() {
    this.tokenEpoch++;
    for (const [id, { record }] of this.changes) if (!record) this.changes.delete(id);
  }

  fetch(ids: readonly string[]): Partial<WireAnswer> {
    const found = ids.flatMap((id) => {
      const record = this.changes.get(id)?.record;
      return record ? [wireOf(id, record)] : [];
    });
    const absent = ids.filter((id) => !this.changes.get(id)?.record);
    return {
      records: this.random.shuffle(found),
      failures: absent.map((id) => ({ code: "unknownItem", id })),
    };
  }

  /** Atomic, and conditional on change tags. `refuse` can name a fault of a single record. */
  modify(
    { save = [], delete: deletedIds = [] }: WireRequest,
    now: number,
    refuse: (id: string) => string | undefined,
  ): Partial<WireAnswer> {
    const faults = new Map<string, string>();
    for (const record of save) {
      const code = this.conflictOf(record) ?? refuse(record.id);
      if (code) faults.set(record.id, code);
    }
    if (faults.size > 0) {
      const failures = [...save.map(({ id }) => id), ...deletedIds].map((id): WireFailure => ({
        id,
        code: faults.get(id) ?? "batchRequestFailed",
      }));
      return { failures: this.random.shuffle(failures) };
    }
    for (const id of deletedIds) this.hardDelete(id);
    const saved = this.random.shuffle(save);
    return {
      records: saved.map(({ id, payload }) => wireOf(id, this.put(id, payload, now))),
      deletedIds,
    };
  }

  /** What a token from an earlier zone gives is undocumented, so it can be refused or believed. */
  page(
    { token, limit = 200 }: WireRequest,
    style: PageStyle,
    believesOldTokens: boolean,
  ): Partial<WireAnswer> {
    const [zone = this.name, epoch = this.tokenEpoch, since = 0] = token ? JSON.parse(token) : [];
    if (zone === this.name ? epoch !== this.tokenEpoch : !believesOldTokens) {
      return { failures: [{ code: "changeTokenExpired" }] };
    }
    const pending: [string, Change][] = [];
    for (const entry of this.changes) if (entry[1].serial > since) pending.push(entry);
    const ragged = () => this.random.between(0, Math.min(limit, pending.length + 1));
    const taken = pending.slice(0, style === "full" ? limit : style === "single" ? 1 : ragged());
    const moreComing = taken.length < pending.length;
    const reached = moreComing ? (taken.at(-1)?.[1].serial ?? since) : this.serial;
    const shuffled = this.random.shuffle(taken);
    return {
      records: shuffled.flatMap(([id, { record }]) => (record ? [wireOf(id, record)] : [])),
      deletedIds: shuffled.filter(([, { record }]) => !record).map(([id]) => id),
      token: JSON.stringify([this.name, this.tokenEpoch, reached]),
      moreComing,
    };
  }

  private conflictOf({ id, systemFields, payload = "" }: WireRecord) {
    const current = this.changes.get(id)?.record;
    if (payload.length > MAX_RECORD_BYTES) return "limitExceeded";
    if (!current) return systemFields ? "unknownItem" : undefined;
    return current.tag === systemFields ? undefined : "serverRecordChanged";
  }

  private log(id: string, record: ServerRecord | null) {
    this.changes.delete(id);
    this.changes.set(id, { serial: ++this.serial, record });
  }
}

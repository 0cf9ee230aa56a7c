import type { PipeCall, WireAnswer, WireRequest } from "@/modules/diary-cloud/pipe";
import type { Random } from "@/testing/random";

import { FakeZone, type PageStyle } from "./FakeZone";

export const ZONE_LOSSES = ["zoneNotFound", "userDeletedZone", "keyReset"] as const;
export type ZoneLoss = (typeof ZONE_LOSSES)[number];

export type FakeAccount = { zone: FakeZone | null; loss: ZoneLoss; isFull: boolean };

const MAX_REQUEST_BYTES = 2_000_000;

export const failure = (code: string, more = {}) => ({ failures: [{ code, ...more }] });

/** CloudKit's private databases, in memory. Devices reach it through a `FakeConnection`. */
export class FakeCloudKit {
  maxItems = 400;
  pageStyle: PageStyle = "full";
  believesOldTokens = false;
  /** Records that the server will not take. */
  readonly rejectedIds = new Set<string>();
  /** Records that the server fails to hand over, in the feed and by their ids. */
  readonly failingIds = new Set<string>();
  /** Sees every request for a page that reaches a zone. */
  onPage?: (request: WireRequest, zone: FakeZone) => void;
  /** Sees every committed save, with the zone as it was before. */
  onSave?: (account: string, request: WireRequest, before: FakeZone["records"]) => void;

  private readonly accounts = new Map<string, FakeAccount>();
  private zonesMade = 0;

  constructor(
    private readonly now: () => number,
    private readonly random: Random,
  ) {}

  account(name: string) {
    const account = this.accounts.get(name) ?? { zone: null, loss: "zoneNotFound", isFull: false };
    this.accounts.set(name, account);
    return account;
  }

  loseZone(name: string, loss: ZoneLoss) {
    Object.assign(this.account(name), { zone: null, loss });
  }

  serve(name: string, call: PipeCall, request: WireRequest): Partial<WireAnswer> {
    const account = this.account(name);
    if (call === "userId") return { userId: name };
    if (call === "deleteZone") {
      this.loseZone(name, "zoneNotFound");
      return {};
    }
    // After a key reset the zone answers nothing else until it has been deleted.
    if (!account.zone && account.loss === "keyReset") {
      return failure("zoneNotFound", { keyReset: true });
    }
    if (call === "createZone") {
      account.zone ??= new FakeZone(`zone${++this.zonesMade}`, this.random);
      return {};
    }

    const { ids = [], save = [], delete: deletes = [] } = request;
    const named = [...ids, ...save.map(({ id }) => id), ...deletes];
    if (named.length > this.maxItems || JSON.stringify(request).length > MAX_REQUEST_BYTES) {
      return failure("limitExceeded");
    }
    if (new Set(named).size < named.length) return failure("invalidArguments");

    const { zone, loss } = account;
    if (!zone)
      return named.length ? { failures: named.map((id) => ({ code: loss, id })) } : failure(loss);
    if (call === "fetchRecords") return this.withFailures(zone.fetch(ids));
    if (call === "fetchChanges") {
      this.onPage?.(request, zone);
      return this.withFailures(zone.page(request, this.pageStyle, this.believesOldTokens));
    }

    const before = this.onSave && zone.records;
    const answer = zone.modify(request, this.now(), (id) => {
      if (account.isFull) return "quotaExceeded";
      return this.rejectedIds.has(id) ? "invalidArguments" : undefined;
    });
    if (before && !answer.failures) this.onSave?.(name, request, before);
    return answer;
  }

  private withFailures({ records = [], failures = [], ...rest }: Partial<WireAnswer>) {
    const failed = records.filter(({ id }) => this.failingIds.has(id));
    return {
      ...rest,
      records: records.filter((record) => !failed.includes(record)),
      failures: [...failures, ...failed.map(({ id }) => ({ code: "internalError", id }))],
    };
  }
}

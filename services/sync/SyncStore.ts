import type { AccountStatus } from "@/modules/diary-cloud/pipe";
import type { Binding, MarkerState } from "@/services/database/replication/binding";
import type { Push } from "@/services/database/replication/outbox";
import type { Change, Page } from "@/services/database/replication/pull";

export type CloudDiary = Pick<Binding, "account" | "diaryId">;

export type Account =
  { status: "available"; id: string } | { status: Exclude<AccountStatus, "available"> };

export type PullOptions = {
  /** Even an empty answer must be proved to come from this diary. */
  mustProve: boolean;
  /** Takes each page but the last. */
  onPage(page: Page): Promise<unknown>;
};

/** The user's iCloud, as the engine sees it. Each call fails with a `SyncFault`. */
export type SyncStore = {
  accountStatus(): Promise<Account>;

  /** The id of the account's diary, which is made if it has none. Only for use on consent. */
  join(account: string): Promise<string>;

  /** Reads every change since the token, from this diary and no other. Returns the last page. */
  pull(sinceToken: string | null, from: CloudDiary, options: PullOptions): Promise<Page>;

  /** The present state of those of the records that iCloud hands over. */
  fetch(ids: readonly string[], from: CloudDiary): Promise<Change[]>;

  /** Saves and purges all or nothing, and only if nobody has pushed since `lastNonce`. */
  push(records: Omit<Push, "receipt">, onto: CloudDiary): Promise<MarkerState>;
};

import type { Version } from "@/domain/records";
import type { AccountStatus } from "@/modules/diary-cloud/pipe";
import type { Pull } from "@/services/database/replication/applyPull";
import type { Binding, MarkerState } from "@/services/database/replication/binding";

export type CloudDiary = Pick<Binding, "account" | "diaryId">;

export type Account =
  { status: "available"; id: string } | { status: Exclude<AccountStatus, "available"> };

/** The user's iCloud, as the engine sees it. Each call fails with a `SyncFault`. */
export type SyncStore = {
  accountStatus(): Promise<Account>;

  /** The id of the account's diary, which is made if it has none. Only for use on consent. */
  join(account: string): Promise<string>;

  /**
   * Every change since the token, from this diary and no other. With `confirm`, even an empty
   * answer is proved to come from it.
   */
  pull(sinceToken: string | null, from: CloudDiary, confirm?: boolean): Promise<Pull>;

  /** Saves and purges all or nothing, and only if nobody has pushed since `onto.nonce`. */
  push(
    records: readonly Version[],
    onto: CloudDiary & Pick<Binding, "nonce">,
    purge?: readonly string[],
  ): Promise<MarkerState>;
};

import type { DiaryDatabase } from "@/services/database/DiaryDatabase";
import { bindTo, readBinding, type Binding } from "@/services/database/replication/binding";

import type { SyncStore } from "./SyncStore";

/**
 * Decides which account and diary this device may sync with. An answer is held in memory only,
 * until it has been acted on, so that it can never apply to an account that signs in later.
 */
export class Consent {
  private given: "toFirstAccount" | { account: string } | null = null;
  private lastSeenAccount: string | null = null;

  constructor(
    private readonly database: DiaryDatabase,
    private readonly store: SyncStore,
  ) {}

  /** Turning sync on binds a device that never synced. Any change of binding is asked about. */
  giveByTurningOn() {
    this.given = "toFirstAccount";
  }

  giveByAnswering() {
    this.given = this.lastSeenAccount === null ? null : { account: this.lastSeenAccount };
  }

  withdraw() {
    this.given = null;
    this.lastSeenAccount = null;
  }

  /** The binding to sync under, or the question to ask first. */
  async bindingFor(account: string): Promise<Binding | "firstAccount" | "otherAccount"> {
    this.lastSeenAccount = account;
    const binding = await this.database.read(readBinding);
    if (this.given === "toFirstAccount") this.given = binding ? null : { account };
    if (this.given?.account === account) {
      const joined = await bindTo(this.database, account, await this.store.join(account));
      this.given = null;
      return joined;
    }
    this.given = null;
    if (!binding) return "firstAccount";
    return binding.account === account ? binding : "otherAccount";
  }
}

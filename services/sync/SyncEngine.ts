import type { DiaryDatabase } from "@/services/database/DiaryDatabase";
import { applyPull, readImportMark } from "@/services/database/replication/applyPull";
import { reportFault } from "@/utils/reportFault";

import { Consent } from "./Consent";
import { SyncFault, isFault } from "./faults";
import { Sender } from "./Sender";
import type { PauseCause, SyncStatus } from "./status";
import type { SyncStore } from "./SyncStore";

/** Other devices can keep winning the race to push; then the schedule backs off. */
const MAX_ROUNDS = 4;

const PAUSE_CAUSES: Record<string, PauseCause> = {
  noAccount: "signedOut",
  notAuthenticated: "signedOut",
  restricted: "restricted",
  managedAccountRestricted: "restricted",
  permissionFailure: "restricted",
};
const pausedBy = (code = ""): SyncStatus => ({
  state: "paused",
  cause: PAUSE_CAUSES[code] ?? "unavailable",
});

export type PassResult = { status: SyncStatus; retryAfterMs?: number };

export type PassOptions = {
  /** False while iCloud is full: pulling goes on. */
  maySend: boolean;
  /** Turns false when sync is turned off in mid-pass. */
  isWanted(): boolean;
};

const statusOf = ({ meaning, details }: SyncFault): SyncStatus => {
  switch (meaning) {
    case "otherAccount":
    case "diaryGone":
      return { state: "question", question: meaning };
    case "noAccess":
      return pausedBy(details.code);
    case "full":
      return { state: "paused", cause: "full" };
    case "setup":
    case "rejected":
      return { state: "fault", code: details.code ?? meaning };
    default:
      return { state: "waiting" };
  }
};

/** One pass of sync: check the account, pull everything, then push on top of that. */
export class SyncEngine {
  readonly consent: Consent;
  readonly sender: Sender;

  constructor(
    private readonly database: DiaryDatabase,
    private readonly store: SyncStore,
  ) {
    this.consent = new Consent(database, store);
    this.sender = new Sender(database, store);
  }

  /** Never rejects: every failure is a status. */
  async pass(options: PassOptions): Promise<PassResult> {
    for (let round = 1; ; round++) {
      try {
        return { status: await this.round(options) };
      } catch (error) {
        if (isFault(error, "stale") && !error.details.retryAfterMs && round < MAX_ROUNDS) continue;
        if (error instanceof SyncFault) {
          return { status: statusOf(error), retryAfterMs: error.details.retryAfterMs };
        }
        reportFault("sync", error);
        return { status: { state: "fault", code: "deviceStorage" } };
      }
    }
  }

  private async round({ maySend, isWanted }: PassOptions): Promise<SyncStatus> {
    const account = await this.store.accountStatus();
    if (!isWanted()) return { state: "off" };
    if (account.status === "couldNotDetermine") return { state: "waiting" };
    if (account.status !== "available") {
      this.consent.withdraw();
      return pausedBy(account.status);
    }
    const binding = await this.consent.bindingFor(account.id);
    if (typeof binding === "string") return { state: "question", question: binding };

    const importMark = await this.database.read(readImportMark);
    const pull = await this.store.pull(binding.token, binding, importMark !== null);
    if (!isWanted()) return { state: "off" };
    await applyPull(this.database, pull, importMark);

    if (!maySend) return { state: "paused", cause: "full" };
    await this.sender.send({ ...binding, nonce: pull.marker?.nonce ?? binding.nonce }, isWanted);
    return { state: "upToDate", refused: this.sender.refusedCount };
  }
}

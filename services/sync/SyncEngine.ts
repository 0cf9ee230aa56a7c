import type { DiaryDatabase } from "@/services/database/DiaryDatabase";
import { Overtaken } from "@/services/database/replication/binding";
import { faultKind } from "@/utils/faultCause";
import { reportFault } from "@/utils/reportFault";

import { Consent } from "./Consent";
import { SyncFault, isFault } from "./faults";
import { Receiver } from "./Receiver";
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
      return { state: "fault", cause: meaning, code: details.code ?? meaning };
    case "unwanted":
      return { state: "off" };
    default:
      return { state: "waiting" };
  }
};

/** One pass of sync: check the account, pull everything, then push on top of that. */
export class SyncEngine {
  readonly consent: Consent;
  readonly sender: Sender;
  private readonly receiver: Receiver;
  /** An old token can be answered by a zone that was replaced, and only the marker shows that. */
  private isMarkerInDoubt = true;

  constructor(
    database: DiaryDatabase,
    private readonly store: SyncStore,
    waitForQuiet: () => Promise<unknown>,
  ) {
    this.consent = new Consent(database, store);
    this.sender = new Sender(database, store);
    this.receiver = new Receiver(database, store, waitForQuiet);
  }

  /** Makes the next pull prove that the zone still holds this diary. */
  doubtMarker() {
    this.isMarkerInDoubt = true;
  }

  /** Never rejects: every failure is a status. */
  async pass(options: PassOptions): Promise<PassResult> {
    for (let round = 1; round <= MAX_ROUNDS; round++) {
      try {
        const status = await this.round(options);
        if (status) return { status };
      } catch (error) {
        const isStale = isFault(error, "stale") && !error.details.retryAfterMs;
        if (isStale || error instanceof Overtaken) continue;
        if (isFault(error, "diaryGone")) this.doubtMarker();
        if (error instanceof SyncFault) {
          return { status: statusOf(error), retryAfterMs: error.details.retryAfterMs };
        }
        reportFault("sync", error);
        return { status: { state: "deviceFault", cause: faultKind(error) } };
      }
    }
    return { status: { state: "waiting" } };
  }

  /** Null when it takes another round. */
  private async round({ maySend, isWanted }: PassOptions): Promise<SyncStatus | null> {
    const account = await this.store.accountStatus();
    if (!isWanted()) return { state: "off" };
    if (account.status === "couldNotDetermine") return { state: "waiting" };
    if (account.status !== "available") {
      this.consent.withdraw();
      return pausedBy(account.status);
    }
    const binding = await this.consent.bindingFor(account.id);
    if (typeof binding === "string") return { state: "question", question: binding };

    const mustProve = this.isMarkerInDoubt;
    this.isMarkerInDoubt = false;
    try {
      if (await this.receiver.receive(binding, { mustProve, isWanted })) return null;
    } catch (error) {
      this.isMarkerInDoubt ||= mustProve;
      throw error;
    }

    if (!maySend) return { state: "paused", cause: "full" };
    await this.sender.send(binding, isWanted);
    return { state: "upToDate", refused: this.sender.refusedCount };
  }
}

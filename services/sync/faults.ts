import type { WireAnswer, WireFailure } from "@/modules/diary-cloud/pipe";

/** What each CloudKit code means to sync. Of several in one answer, the first listed here counts. */
export const CODES_BY_MEANING = {
  setup: ["badContainer", "badDatabase", "missingEntitlement", "incompatibleVersion"],
  noAccess: [
    "notAuthenticated",
    "accountTemporarilyUnavailable",
    "managedAccountRestricted",
    "permissionFailure",
  ],
  diaryGone: ["zoneNotFound", "userDeletedZone"],
  tokenExpired: ["changeTokenExpired"],
  stale: ["serverRecordChanged", "unknownItem"],
  full: ["quotaExceeded"],
  tooLarge: ["limitExceeded"],
  rejected: ["invalidArguments", "serverRejectedRequest"],
  unreachable: [
    "serviceUnavailable",
    "requestRateLimited",
    "zoneBusy",
    "networkUnavailable",
    "networkFailure",
    "serverResponseLost",
    "operationCancelled",
    "internalError",
  ],
} as const;

/** A pass is "unwanted" once sync has been turned off under it. */
export type Meaning = keyof typeof CODES_BY_MEANING | "otherAccount" | "unwanted";

type Details = {
  code?: string;
  ids?: string[];
  retryAfterMs?: number;
  keyReset?: boolean;
  /** What came together with the failures. */
  answer?: WireAnswer;
};

export class SyncFault extends Error {
  override name = "SyncFault";

  constructor(
    readonly meaning: Meaning,
    readonly details: Details = {},
  ) {
    super(details.code ?? meaning);
  }
}

export const isFault = (error: unknown, ...meanings: Meaning[]): error is SyncFault =>
  error instanceof SyncFault && meanings.includes(error.meaning);

/** `batchRequestFailed` marks the innocent records of a batch, so it explains nothing itself. */
export const faultOf = (failures: readonly WireFailure[], answer: WireAnswer) => {
  const delay = Math.max(0, ...failures.map(({ retryAfterSeconds }) => retryAfterSeconds ?? 0));
  const retryAfterMs = delay > 0 ? delay * 1000 : undefined;
  if (failures.some(({ keyReset }) => keyReset)) {
    return new SyncFault("diaryGone", { keyReset: true, retryAfterMs });
  }
  for (const [meaning, codes] of Object.entries<readonly string[]>(CODES_BY_MEANING)) {
    const matching = failures.filter(({ code }) => codes.includes(code));
    if (matching[0]) {
      const ids = matching.flatMap(({ id }) => id ?? []);
      return new SyncFault(meaning as Meaning, {
        code: matching[0].code,
        ids,
        retryAfterMs,
        answer,
      });
    }
  }
  const ids = failures.flatMap(({ code, id }) => (code !== "batchRequestFailed" && id) || []);
  return new SyncFault("unreachable", { ids, retryAfterMs, answer });
};

import type { FaultKind } from "@/utils/faultCause";

export type Question = "firstAccount" | "otherAccount" | "diaryGone";

export type PauseCause = "noModule" | "signedOut" | "restricted" | "unavailable" | "full";

export type SyncStatus =
  | { state: "off" | "syncing" | "waiting" }
  /** `refused` counts the records that iCloud would not take. */
  | { state: "upToDate"; refused: number }
  | { state: "paused"; cause: PauseCause }
  | { state: "question"; question: Question }
  | { state: "fault"; cause: "setup" | "rejected"; code: string }
  | { state: "deviceFault"; cause: FaultKind };

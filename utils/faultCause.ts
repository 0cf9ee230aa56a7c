import { Refusal } from "./Refusal";

/**
 * Faults are known by their text. expo-sqlite passes on SQLite's own message on every platform, but
 * gives no usable code on Android. The other phrases come from the file systems and the browser.
 */
const CAUSES = {
  full: {
    signs: /disk is full|no space left|ENOSPC|enough space|out of space|QuotaExceeded/i,
    words: "This device’s storage is full. Free some space, then try again.",
  },
  damaged: {
    signs: /disk image is malformed|malformed database schema|not a database|malformed JSON/i,
    words: "The diary’s file is damaged.",
  },
  busy: {
    signs: /database (table )?is locked/i,
    words: "The diary’s file was busy. Try again.",
  },
  unreachable: {
    signs: /disk I\/O error|unable to open database|readonly database/i,
    words: "The device could not reach the diary’s file. Try again, or restart the device.",
  },
};

const UNKNOWN = "The app met an unexpected fault. Try again.";

export type FaultKind = keyof typeof CAUSES | "unknown";

export const faultKind = (error: unknown): FaultKind => {
  const kinds = Object.keys(CAUSES) as (keyof typeof CAUSES)[];
  return kinds.find((kind) => CAUSES[kind].signs.test(String(error))) ?? "unknown";
};

export const describeFaultKind = (kind: FaultKind) =>
  kind === "unknown" ? UNKNOWN : CAUSES[kind].words;

/** Why something failed and what to do, in whole sentences. It never quotes a library's message. */
export const faultCause = (error: unknown) =>
  error instanceof Refusal ? error.message : describeFaultKind(faultKind(error));

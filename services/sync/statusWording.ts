import { counted } from "@/domain/wording";
import { describeFaultKind } from "@/utils/faultCause";

import type { PauseCause, Question, SyncStatus } from "./status";

const PAUSE_DETAILS: Record<PauseCause, string> = {
  noModule: "This version of the app has no iCloud. Sync needs an iPhone or iPad build with it.",
  signedOut: "Sign in to iCloud in the Settings app, and allow this app to use it.",
  restricted: "iCloud is restricted on this device. Check Screen Time or ask who manages it.",
  unavailable: "Your iCloud account needs attention. Open the Settings app to confirm it.",
  full: "Your iCloud storage is full. Free some space and your changes will be sent.",
};

const CLOUD_FAULTS = {
  setup: "iCloud is not set up correctly for this app",
  rejected: "iCloud refused the request",
};

const TRIES_AGAIN = "Your diary is safe on this device, and sync will try again.";

export const QUESTIONS: Record<Question, { title: string; detail: string; agree: string }> = {
  firstAccount: {
    title: "Sync with this iCloud account?",
    detail: "Nothing has been sent yet. Syncing adds this diary to the account now signed in.",
    agree: "Sync with this account",
  },
  otherAccount: {
    title: "The iCloud account has changed",
    detail:
      "Nothing has been sent to it, and your diary is still on this device. Syncing joins this diary with any that the account holds.",
    agree: "Sync with this account",
  },
  diaryGone: {
    title: "This diary’s iCloud data was deleted or reset",
    detail: "Your diary is still on this device. Syncing again sends all of it to iCloud.",
    agree: "Sync again",
  },
};

export const describeStatus = (
  status: SyncStatus,
  waiting: number,
): { title: string; detail?: string } => {
  switch (status.state) {
    case "off":
      return { title: "Off" };
    case "syncing":
      return { title: "Syncing" };
    case "waiting":
      return { title: "Waiting for a connection" };
    case "paused":
      return { title: "Sync paused: not signed in to iCloud", detail: PAUSE_DETAILS[status.cause] };
    case "question":
      return { title: "Sync waits for your answer" };
    case "fault":
      return {
        title: "Sync stopped",
        detail: `${CLOUD_FAULTS[status.cause]} (${status.code}). ${TRIES_AGAIN}`,
      };
    case "deviceFault":
      return { title: "Sync stopped", detail: describeFaultKind(status.cause) };
    case "upToDate":
      if (status.refused === 0 || waiting === 0) return { title: "Up to date" };
      return {
        title: `iCloud refused ${counted(status.refused, "change")}`,
        detail:
          "Nothing is lost from this device, and the rest is up to date. Sync will try again.",
      };
  }
};

import { addNetworkStateListener } from "expo-network";
import { AppState } from "react-native";
import { create } from "zustand";

import { loadCloudPipe } from "@/modules/diary-cloud";
import type { DiaryDatabase } from "@/services/database/DiaryDatabase";
import { connectSync } from "@/services/sync/connectSync";
import type { SyncStatus } from "@/services/sync/status";
import type { SyncSchedule } from "@/services/sync/SyncSchedule";
import { deviceTimers } from "@/services/sync/timers";

import { currentTime } from "./clock";
import { setPreferences, usePreferences } from "./preferences";

const useSync = create<{ status: SyncStatus }>(() => ({ status: { state: "off" } }));

export const useSyncStatus = () => useSync(({ status }) => status);
export const useSyncQuestion = () =>
  useSync(({ status }) => (status.state === "question" ? status.question : null));

/** Null where there is no iCloud module. */
let schedule: SyncSchedule | null = null;

const showStatus = (status: SyncStatus) => {
  useSync.setState({ status });
  if (status.state === "upToDate") setPreferences({ lastSyncAt: currentTime() });
};

const showWithoutModule = (isEnabled: boolean) =>
  showStatus(isEnabled ? { state: "paused", cause: "noModule" } : { state: "off" });

export const setSyncEnabled = (syncEnabled: boolean) => {
  setPreferences({ syncEnabled });
  if (!schedule) showWithoutModule(syncEnabled);
  else if (syncEnabled) schedule.turnOn();
  else schedule.turnOff();
};

export const syncNow = () => schedule?.syncNow();
export const agreeToSync = () => schedule?.agree();

export const startSync = (database: DiaryDatabase) => {
  const { syncEnabled } = usePreferences.getState();
  const pipe = loadCloudPipe();
  if (!pipe) {
    showWithoutModule(syncEnabled);
    return () => undefined;
  }
  const started = (schedule = connectSync(database, pipe, deviceTimers, showStatus));
  const subscriptions = [
    // "inactive" is a share sheet or the app switcher: the app is still on show.
    AppState.addEventListener("change", (state) => started.setInFront(state !== "background")),
    addNetworkStateListener(({ isConnected }) => isConnected && started.request()),
  ];
  if (syncEnabled) started.resume();
  return () => {
    subscriptions.forEach((subscription) => subscription.remove());
    started.disconnect();
    schedule = null;
  };
};

import { create } from "zustand";

import { openOnDevice, setFileAside } from "@/services/database/openOnDevice";
import { purgeIfNeverSynced } from "@/services/database/replication/outbox";
import { removeTemporaryFiles } from "@/services/files/deviceFiles";
import { faultCause, faultKind } from "@/utils/faultCause";
import { reportFault } from "@/utils/reportFault";

import { startClock } from "./clock";
import { diaryDatabase, followDiary } from "./diary";
import { setPreferences, usePreferences } from "./preferences";
import { startSync } from "./sync";

/** `fault` says why the diary did not open. */
export type Launch = { fault?: string; stop(): void };

const useLaunches = create(() => ({ attempt: 0, isDamaged: false }));

/** Rises each time that the diary is to be opened anew. */
export const useLaunchAttempt = () => useLaunches(({ attempt }) => attempt);
export const useIsDiaryDamaged = () => useLaunches(({ isDamaged }) => isDamaged);

const noteDamage = () => useLaunches.setState({ isDamaged: true });

export const launchAgain = () => useLaunches.setState(({ attempt }) => ({ attempt: attempt + 1 }));

export const startNewDiaryFile = async () => {
  await setFileAside();
  setPreferences({ lastSyncAt: null });
  launchAgain();
};

/** SQLite starts on its own thread while React loads. `launch` meets any failure again, and shows it. */
export const openEarly = () => void openOnDevice().catch(() => undefined);

/** All that the first screen needs. Never rejects, and never wipes a database that will not open. */
export const launch = async (): Promise<Launch> => {
  const preferences = usePreferences.persist.rehydrate();
  try {
    const database = await openOnDevice();
    const stops = [await followDiary(database), startClock()];
    useLaunches.setState({ isDamaged: false });
    database.onDamage = noteDamage;
    await preferences;
    return { stop: () => stops.forEach((stop) => stop()) };
  } catch (error) {
    reportFault("launch", error);
    await preferences;
    if (faultKind(error) === "damaged") noteDamage();
    return { fault: faultCause(error), stop: () => undefined };
  }
};

/** Sync and tidying up, which can wait until the first screen is drawn. Returns how to stop them. */
export const startChores = () => {
  const database = diaryDatabase();
  // Now, before a new report or export can exist.
  try {
    removeTemporaryFiles();
  } catch (error) {
    reportFault("temporary files", error);
  }
  purgeIfNeverSynced(database).catch((error: unknown) => reportFault("purge", error));
  return startSync(database);
};

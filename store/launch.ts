import { create } from "zustand";

import { openOnDevice, setFileAside } from "@/services/database/openOnDevice";
import { purgeIfNeverSynced } from "@/services/database/replication/outbox";
import { removeTemporaryFiles } from "@/services/files/deviceFiles";
import { faultCause, faultKind } from "@/utils/faultCause";
import { reportFault } from "@/utils/reportFault";

import { startClock } from "./clock";
import { followDiary } from "./diary";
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

/** Long enough for the first screen to have its data. */
const PURGE_DELAY_MS = 1000;

/** Never rejects, and never wipes a database that will not open. */
export const launch = async (): Promise<Launch> => {
  const preferences = usePreferences.persist.rehydrate();
  try {
    const database = await openOnDevice();
    const stopFollowing = await followDiary(database);
    useLaunches.setState({ isDamaged: false });
    database.onDamage = noteDamage;
    await preferences;
    // At once, before a new report or export can exist. A leftover is no reason not to open.
    try {
      removeTemporaryFiles();
    } catch (error) {
      reportFault("temporary files", error);
    }
    const timer = setTimeout(
      () => purgeIfNeverSynced(database).catch((error: unknown) => reportFault("purge", error)),
      PURGE_DELAY_MS,
    );
    const stops = [stopFollowing, startClock(), startSync(database), () => clearTimeout(timer)];
    return { stop: () => stops.forEach((stop) => stop()) };
  } catch (error) {
    reportFault("launch", error);
    await preferences;
    if (faultKind(error) === "damaged") noteDamage();
    return { fault: faultCause(error), stop: () => undefined };
  }
};

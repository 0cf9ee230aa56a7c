import { openOnDevice } from "@/services/database/openOnDevice";
import { purgeIfNeverSynced } from "@/services/database/replication/outbox";
import { removeTemporaryFiles } from "@/services/files/deviceFiles";
import { Refusal } from "@/utils/Refusal";
import { reportFault } from "@/utils/reportFault";

import { startClock } from "./clock";
import { followDiary } from "./diary";
import { usePreferences } from "./preferences";
import { startSync } from "./sync";

/** `fault` says why the diary did not open. */
export type Launch = { fault?: string; stop(): void };

/** Long enough for the first screen to have its data. */
const PURGE_DELAY_MS = 1000;

/** Never rejects, and never wipes a database that will not open. */
export const launch = async (): Promise<Launch> => {
  const preferences = usePreferences.persist.rehydrate();
  try {
    const database = await openOnDevice();
    const stopFollowing = await followDiary(database);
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
    // SQLite's message on opening names the file's state and holds none of its content.
    const cause = error instanceof Error ? error.message : "unknown cause";
    const fault = error instanceof Refusal ? cause : `Its file could not be read (${cause}).`;
    return { fault, stop: () => undefined };
  }
};

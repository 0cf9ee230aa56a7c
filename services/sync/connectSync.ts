import type { CloudPipe } from "@/modules/diary-cloud/pipe";
import type { DiaryDatabase } from "@/services/database/DiaryDatabase";

import { cloudCalls } from "./cloudCalls";
import { CloudKitStore } from "./CloudKitStore";
import type { SyncStatus } from "./status";
import { SyncEngine } from "./SyncEngine";
import { SyncSchedule } from "./SyncSchedule";
import type { Timers } from "./timers";

/** How long a pull holds back after a save, so that the screen shows that save first. */
const SHOWING_A_SAVE_MS = 150;

/** Joins the parts of sync. Nothing reaches iCloud until the schedule is turned on or resumed. */
export const connectSync = (
  database: DiaryDatabase,
  pipe: CloudPipe,
  timers: Timers,
  onStatus: (status: SyncStatus) => void,
) => {
  let accountChanges = 0;
  let saveShown = Promise.resolve();
  // A save is many short trips to SQLite, and each would otherwise wait behind some of sync's work.
  const waitForQuiet = async () => {
    await timers.yieldToScreen();
    await database.settled();
    await saveShown;
  };
  const store = new CloudKitStore(
    cloudCalls(pipe, { timers, waitForQuiet, accountChanges: () => accountChanges }),
    database.host.newId,
    waitForQuiet,
  );
  const schedule = new SyncSchedule(
    new SyncEngine(database, store, waitForQuiet),
    timers,
    onStatus,
  );
  const stopWatchingSaves = database.onCommit(({ origin }) => {
    if (origin !== "user") return;
    saveShown = timers.yieldToScreen(SHOWING_A_SAVE_MS);
    schedule.request();
  });
  const accountEvents = pipe.addListener("onAccountChanged", () => {
    accountChanges++;
    schedule.accountChanged();
  });
  const disconnect = () => {
    stopWatchingSaves();
    accountEvents.remove();
    schedule.turnOff();
  };
  return Object.assign(schedule, { disconnect });
};

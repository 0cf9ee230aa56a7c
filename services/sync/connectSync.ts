import type { CloudPipe } from "../../modules/diary-cloud/pipe";
import type { DiaryDatabase } from "../database/DiaryDatabase";
import { cloudCalls } from "./cloudCalls";
import { CloudKitStore } from "./CloudKitStore";
import type { SyncStatus } from "./status";
import { SyncEngine } from "./SyncEngine";
import { SyncSchedule } from "./SyncSchedule";
import type { Timers } from "./timers";

/** Joins the parts of sync. Nothing reaches iCloud until the schedule is turned on or resumed. */
export const connectSync = (
  database: DiaryDatabase,
  pipe: CloudPipe,
  timers: Timers,
  onStatus: (status: SyncStatus) => void,
) => {
  const store = new CloudKitStore(cloudCalls(pipe, timers), database.host.newId);
  const schedule = new SyncSchedule(new SyncEngine(database, store), timers, onStatus);
  database.onCommit(({ origin }) => {
    if (origin === "user") schedule.request();
  });
  pipe.addListener("onAccountChanged", () => schedule.accountChanged());
  return schedule;
};

import { randomUUID } from "expo-crypto";
import { openDatabaseAsync } from "expo-sqlite";

import { DiaryDatabase } from "./DiaryDatabase";

export const openOnDevice = async () =>
  DiaryDatabase.open(await openDatabaseAsync("diary.db"), {
    now: () => Date.now(),
    newId: () => randomUUID(),
  });

import { randomUUID } from "expo-crypto";

import { connect } from "./connection";
import { DiaryDatabase } from "./DiaryDatabase";

export const openOnDevice = async () =>
  DiaryDatabase.open(await connect("diary.db"), {
    now: () => Date.now(),
    newId: () => randomUUID(),
  });

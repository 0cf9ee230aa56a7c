import { randomUUID } from "expo-crypto";

import { connect } from "./connection";
import { DiaryDatabase } from "./DiaryDatabase";
import { keepingStatements } from "./keepingStatements";

export const openOnDevice = async () =>
  DiaryDatabase.open(keepingStatements(await connect("diary.db")), {
    now: () => Date.now(),
    newId: () => randomUUID(),
  });

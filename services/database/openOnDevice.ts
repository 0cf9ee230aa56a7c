import { randomUUID } from "expo-crypto";

import { oncePerRuntime } from "@/utils/oncePerRuntime";

import { connect } from "./connection";
import { DiaryDatabase } from "./DiaryDatabase";
import { keepingStatements } from "./keepingStatements";

const FILE_NAME = "diary.db";

/**
 * Android hands a second opening the same native database, and closes it when the first wrapper is
 * collected. So Try again, and the remount after a change of font size, get the first connection.
 */
const connection = () =>
  oncePerRuntime("connection", async () => keepingStatements(await connect(FILE_NAME)));

/** There is also one queue, so that a remount cannot cut into a running transaction. */
export const openOnDevice = () =>
  oncePerRuntime("diary", async () =>
    DiaryDatabase.open(await connection(), { now: () => Date.now(), newId: () => randomUUID() }),
  );

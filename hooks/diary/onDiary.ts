import type { DiaryDatabase } from "@/services/database/DiaryDatabase";
import { diaryDatabase } from "@/store/diary";

/** Binds a service function to the open diary, so that screens never hold the database. */
export const onDiary =
  <Args extends unknown[], Result>(work: (database: DiaryDatabase, ...args: Args) => Result) =>
  (...args: Args) =>
    work(diaryDatabase(), ...args);

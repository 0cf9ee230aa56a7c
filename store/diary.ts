import { create } from "zustand";

import { joinPeriods, type PeriodSpan } from "@/domain/periods";
import type { Attack } from "@/domain/records";
import { listTags, type TagList } from "@/domain/tags";
import { readOpenAttacks, readPeriods, readTags } from "@/services/database/diary/queries";
import type { DiaryDatabase, Mirror, Topic } from "@/services/database/DiaryDatabase";
import type { Sql } from "@/services/database/sql";
import { reportFault } from "@/utils/reportFault";

import { tick } from "./clock";

/** The little that most screens need. Attacks and doses stay in SQLite and are read by range. */
type DiaryState = { openAttacks: Attack[]; periods: PeriodSpan[]; tags: TagList };

export const useDiary = create<DiaryState>(() => ({
  openAttacks: [],
  periods: [],
  tags: listTags([]),
}));

let opened: DiaryDatabase | undefined;

export const diaryDatabase = () => {
  if (!opened) throw new Error("The diary is not open yet.");
  return opened;
};

const readState = async (sql: Sql, topics: ReadonlySet<Topic>): Promise<Partial<DiaryState>> => ({
  ...(topics.has("attack") && { openAttacks: await readOpenAttacks(sql) }),
  ...(topics.has("period") && { periods: joinPeriods(await readPeriods(sql)) }),
  ...(topics.has("tag") && { tags: listTags(await readTags(sql)) }),
});

const refresh: Mirror = async (sql, topics) => {
  const state = await readState(sql, topics);
  tick();
  useDiary.setState(state);
};

/** Memory follows the database: it changes only after a commit, by reading back. */
export const followDiary = async (database: DiaryDatabase) => {
  await database.read((sql) => refresh(sql, new Set(["attack", "period", "tag"] as const)));
  opened = database;
  database.mirror = (sql, topics) =>
    refresh(sql, topics).catch((error: unknown) => reportFault("refresh", error));
  return () => void (database.mirror = null);
};

import { create } from "zustand";

import { joinPeriods, type PeriodSpan } from "@/domain/periods";
import type { Attack } from "@/domain/records";
import { listTags, type TagList } from "@/domain/tags";
import { readOpenAttacks, readPeriods, readTags } from "@/services/database/diary/queries";
import type { DiaryDatabase, Mirror } from "@/services/database/DiaryDatabase";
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

const readState = async (sql: Sql, kinds: ReadonlySet<string>): Promise<Partial<DiaryState>> => ({
  ...(kinds.has("attack") && { openAttacks: await readOpenAttacks(sql) }),
  ...(kinds.has("period") && { periods: joinPeriods(await readPeriods(sql)) }),
  ...(kinds.has("tag") && { tags: listTags(await readTags(sql)) }),
});

const refresh: Mirror = async (sql, kinds) => {
  const state = await readState(sql, kinds);
  tick();
  useDiary.setState(state);
};

/** Memory follows the database: it changes only after a commit, by reading back. */
export const followDiary = async (database: DiaryDatabase) => {
  await database.read((sql) => refresh(sql, new Set(["attack", "period", "tag"])));
  opened = database;
  database.mirror = (sql, kinds) =>
    refresh(sql, kinds).catch((error: unknown) => reportFault("refresh", error));
  return () => void (database.mirror = null);
};

import { create } from "zustand";

import type { DosePair } from "@/domain/doses";
import { joinPeriods, type PeriodSpan } from "@/domain/periods";
import type { Attack, Dose } from "@/domain/records";
import { listTags, type TagList } from "@/domain/tags";
import {
  readDosePairs,
  readOpenAttacksWithDoses,
  readPeriods,
  readTags,
} from "@/services/database/diary/queries";
import type { DiaryDatabase, Mirror, Topic } from "@/services/database/DiaryDatabase";
import type { Sql } from "@/services/database/sql";
import { reportFault } from "@/utils/reportFault";

import { tick } from "./clock";

/** The little that most screens need. Other attacks and doses stay in SQLite and are read by range. */
type DiaryState = {
  openAttacks: Attack[];
  openDoses: Dose[];
  dosePairs: DosePair[];
  periods: PeriodSpan[];
  tags: TagList;
};

export const useDiary = create<DiaryState>(() => ({
  openAttacks: [],
  openDoses: [],
  dosePairs: [],
  periods: [],
  tags: listTags([]),
}));

let opened: DiaryDatabase | undefined;

export const diaryDatabase = () => {
  if (!opened) throw new Error("The diary is not open yet.");
  return opened;
};

const readOpen = async (sql: Sql) => {
  const { attacks, doses } = await readOpenAttacksWithDoses(sql);
  return { openAttacks: attacks, openDoses: doses };
};

const readState = async (sql: Sql, topics: ReadonlySet<Topic>): Promise<Partial<DiaryState>> => ({
  ...((topics.has("attack") || topics.has("dose")) && (await readOpen(sql))),
  ...(topics.has("dose") && { dosePairs: await readDosePairs(sql) }),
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
  await database.read((sql) => refresh(sql, new Set(["attack", "dose", "period", "tag"] as const)));
  opened = database;
  database.mirror = (sql, topics) =>
    refresh(sql, topics).catch((error: unknown) => reportFault("refresh", error));
  return () => void (database.mirror = null);
};

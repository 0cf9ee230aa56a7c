import { create } from "zustand";

import { dayOf } from "@/domain/days";
import type { DosePair } from "@/domain/doses";
import { END_ASKED_DAYS } from "@/domain/limits";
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
import { changedFields } from "@/utils/fields";
import { reportFault } from "@/utils/reportFault";

import { currentTime, tick } from "./clock";

/** The little that most screens need. Other attacks and doses stay in SQLite and are read by range. */
type DiaryState = {
  /** The attacks with no end that Today shows or asks about, and their doses. */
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
  const since = dayOf(currentTime()) - END_ASKED_DAYS;
  const { attacks, doses } = await readOpenAttacksWithDoses(sql, since);
  return { openAttacks: attacks, openDoses: doses };
};

/** The reads are sent together, since each is a trip to another thread. */
const readState = async (sql: Sql, topics: ReadonlySet<Topic>): Promise<Partial<DiaryState>> => {
  const [open, dosePairs, periods, tags] = await Promise.all([
    (topics.has("attack") || topics.has("dose")) && readOpen(sql),
    topics.has("dose") && readDosePairs(sql),
    topics.has("period") && readPeriods(sql),
    topics.has("tag") && readTags(sql),
  ]);
  return {
    ...open,
    ...(dosePairs && { dosePairs }),
    ...(periods && { periods: joinPeriods(periods) }),
    ...(tags && { tags: listTags(tags) }),
  };
};

const refresh: Mirror = async (sql, topics) => {
  const state = await readState(sql, topics);
  tick();
  // What reads back the same keeps its identity, and so redraws nothing.
  useDiary.setState((last) => changedFields<Partial<DiaryState>>(last, state));
};

/** Memory follows the database: it changes only after a commit, by reading back. */
export const followDiary = async (database: DiaryDatabase) => {
  await database.read((sql) => refresh(sql, new Set(["attack", "dose", "period", "tag"] as const)));
  opened = database;
  database.mirror = (sql, topics) =>
    refresh(sql, topics).catch((error: unknown) => reportFault("refresh", error));
  return () => void (database.mirror = null);
};

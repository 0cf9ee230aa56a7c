import { create } from "zustand";

import { dayOf, type Day, type DayRange } from "@/domain/days";
import type { DosePair } from "@/domain/doses";
import { END_ASKED_DAYS } from "@/domain/limits";
import { joinPeriods, type PeriodSpan } from "@/domain/periods";
import type { Attack, Dose } from "@/domain/records";
import { listTags, type TagList } from "@/domain/tags";
import { readDosePairs } from "@/services/database/diary/dosePairs";
import { readAttacksWithDosesNear, readPeriods, readTags } from "@/services/database/diary/queries";
import type { DiaryDatabase, Mirror, Topic } from "@/services/database/DiaryDatabase";
import type { Sql } from "@/services/database/sql";
import { changedFields } from "@/utils/fields";
import { reportFault } from "@/utils/reportFault";

import { currentTime, onDateGoingBack, tick } from "./clock";

/** The little that most screens need. Other attacks and doses stay in SQLite and are read by range. */
type DiaryState = {
  /** The attacks that Today counts, shows or asks about, and their doses. */
  recentAttacks: Attack[];
  recentDoses: Dose[];
  /** Those of them that have no end. */
  openAttacks: Attack[];
  dosePairs: DosePair[];
  periods: PeriodSpan[];
  tags: TagList;
};

export const useDiary = create<DiaryState>(() => ({
  recentAttacks: [],
  recentDoses: [],
  openAttacks: [],
  dosePairs: [],
  periods: [],
  tags: listTags([]),
}));

let opened: DiaryDatabase | undefined;

export const diaryDatabase = () => {
  if (!opened) throw new Error("The diary is not open yet.");
  return opened;
};

/** A day of Today's week can lie in a month that began this many days back. */
const MONTH_REACH_DAYS = 36;
/** Another device's clock may be ahead by any amount. */
const LAST_DAY = dayOf("9999-12-31");

/** The days whose attacks are all in memory. */
export const recentDays = (today: Day): DayRange => ({
  from: today - Math.max(MONTH_REACH_DAYS, END_ASKED_DAYS),
  to: LAST_DAY,
});

const readRecent = async (sql: Sql) => {
  const { attacks, doses } = await readAttacksWithDosesNear(sql, recentDays(dayOf(currentTime())));
  const openAttacks = attacks.filter(({ endAt }) => endAt === null);
  return { recentAttacks: attacks, recentDoses: doses, openAttacks };
};

/** The reads are sent together, since each is a trip to another thread. */
const readState = async (sql: Sql, topics: ReadonlySet<Topic>): Promise<Partial<DiaryState>> => {
  const [recent, dosePairs, periods, tags] = await Promise.all([
    (topics.has("attack") || topics.has("dose")) && readRecent(sql),
    topics.has("dose") && readDosePairs(sql),
    topics.has("period") && readPeriods(sql),
    topics.has("tag") && readTags(sql),
  ]);
  return {
    ...recent,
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
  const mirror: Mirror = (sql, topics) =>
    refresh(sql, topics).catch((error: unknown) => reportFault("refresh", error));
  database.mirror = mirror;
  const stopWatchingDate = onDateGoingBack(
    () => void database.read((sql) => mirror(sql, new Set(["attack"] as const))),
  );
  return () => {
    stopWatchingDate();
    database.mirror = null;
  };
};

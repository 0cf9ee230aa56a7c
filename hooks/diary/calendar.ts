import { useCallback, useDeferredValue, useState } from "react";

import { includesDay, rangeOfMonths, type DayRange, type Month } from "@/domain/days";
import { readAttacksNear, readAttacksWithDosesNear } from "@/services/database/diary/queries";
import type { Sql } from "@/services/database/sql";
import { useToday } from "@/store/clock";
import { recentDays, useDiary } from "@/store/diary";

import { useDiaryQuery } from "./useDiaryQuery";

const ATTACKS = ["attack"] as const;
const ATTACKS_AND_DOSES = ["attack", "dose"] as const;

/** Those that reach into this month or the last seven days. A save is shown before they follow it. */
export const useRecentAttacks = () =>
  useDeferredValue(useDiary(({ recentAttacks }) => recentAttacks));

/**
 * The attacks that may reach into a range. The last range's stay until the next's are read, so
 * they come with the range that they belong to.
 */
export const useAttacksNear = ({ from, to }: DayRange) =>
  useDiaryQuery(
    useCallback(
      async (sql: Sql) => ({
        range: { from, to },
        attacks: await readAttacksNear(sql, { from, to }),
      }),
      [from, to],
    ),
    ATTACKS,
  );

/** The same for a month of History, with their doses. A recent month opens from memory. */
export const useMonthOfAttacks = (month: Month) => {
  const today = useToday();
  const [inMemory] = useState(() => {
    const { recentAttacks: attacks, recentDoses: doses } = useDiary.getState();
    const isRecent = includesDay(recentDays(today), rangeOfMonths(month).from);
    return isRecent ? { month, attacks, doses } : undefined;
  });
  const stored = useDiaryQuery(
    useCallback(
      async (sql: Sql) => ({
        month,
        ...(await readAttacksWithDosesNear(sql, rangeOfMonths(month))),
      }),
      [month],
    ),
    ATTACKS_AND_DOSES,
  );
  return stored ?? inMemory;
};

import { useCallback, useDeferredValue } from "react";

import { rangeOfMonths, type DayRange, type Month } from "@/domain/days";
import { readAttacksNear, readAttacksWithMedicines } from "@/services/database/diary/queries";
import type { Sql } from "@/services/database/sql";
import { useDiary } from "@/store/diary";

import { useDiaryQuery } from "./useDiaryQuery";

export type { AttackWithMedicines } from "@/services/database/diary/queries";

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

/** The same for a month of History, whose rows name the medicines. */
export const useMonthOfAttacks = (month: Month) =>
  useDiaryQuery(
    useCallback(
      async (sql: Sql) => ({
        month,
        attacks: await readAttacksWithMedicines(sql, rangeOfMonths(month)),
      }),
      [month],
    ),
    ATTACKS_AND_DOSES,
  );

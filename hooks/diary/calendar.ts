import { useCallback } from "react";

import { rangeOfMonths, type DayRange, type Month } from "@/domain/days";
import { readAttacksNear, readDosesOf } from "@/services/database/diary/queries";
import type { Sql } from "@/services/database/sql";

import { useDiaryQuery } from "./useDiaryQuery";

const ATTACKS = ["attack"] as const;
const ATTACKS_AND_DOSES = ["attack", "dose"] as const;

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

const readMonth = async (sql: Sql, month: Month) => {
  const attacks = await readAttacksNear(sql, rangeOfMonths(month));
  const ids = attacks.map(({ id }) => id);
  return { month, attacks, doses: ids.length > 0 ? await readDosesOf(sql, ids) : [] };
};

/** The last month's entries stay until the next's are read, so they say which month they are. */
export const useMonthEntries = (month: Month) =>
  useDiaryQuery(
    useCallback((sql: Sql) => readMonth(sql, month), [month]),
    ATTACKS_AND_DOSES,
  );

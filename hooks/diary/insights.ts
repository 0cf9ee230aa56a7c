import { useCallback } from "react";

import { rangeOfMonths, type Month } from "@/domain/days";
import { readAttackTimes, readEntries, readFirstDays } from "@/services/database/diary/queries";
import type { Sql } from "@/services/database/sql";

import { useDiaryQuery } from "./useDiaryQuery";

const ATTACKS = ["attack"] as const;
const DATED_KINDS = ["attack", "dose", "period"] as const;

const readNothing = async () => null;

/** The start and end of every attack. */
export const useAttackTimes = (isWanted: boolean) =>
  useDiaryQuery(isWanted ? readAttackTimes : readNothing, ATTACKS);

export type ShownMonth = NonNullable<ReturnType<typeof useMonth>>;

/** What a month's figures are counted from. The last month's stays until the next is read. */
export const useMonth = (month: Month) =>
  useDiaryQuery(
    useCallback(
      async (sql: Sql) => ({
        month,
        entries: await readEntries(sql, rangeOfMonths(month)),
        firstDays: await readFirstDays(sql),
      }),
      [month],
    ),
    DATED_KINDS,
  );

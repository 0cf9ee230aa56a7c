import { useCallback } from "react";

import type { DayRange } from "@/domain/days";
import { readAttacksNear } from "@/services/database/diary/queries";
import type { Sql } from "@/services/database/sql";

import { useDiaryQuery } from "./useDiaryQuery";

const ATTACKS = ["attack"] as const;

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

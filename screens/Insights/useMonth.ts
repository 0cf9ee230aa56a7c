import { useCallback } from "react";

import { rangeOfMonths } from "@/domain/days";
import { useDiaryQuery } from "@/hooks/diary/useDiaryQuery";
import { useChosenMonth } from "@/hooks/useChosenMonth";
import { readEntries, readFirstDays } from "@/services/database/diary/queries";
import type { Sql } from "@/services/database/sql";

export type ShownMonth = NonNullable<ReturnType<typeof useMonth>["shown"]>;

/** A chosen month, which is shown once its entries have been read. */
export const useMonth = () => {
  const { month, present, step } = useChosenMonth();
  const shown = useDiaryQuery(
    useCallback(
      async (sql: Sql) => ({
        month,
        entries: await readEntries(sql, rangeOfMonths(month)),
        firstDays: await readFirstDays(sql),
      }),
      [month],
    ),
  );
  return { shown, step: (months: number) => step(months, present) };
};

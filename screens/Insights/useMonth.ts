import { useCallback, useState } from "react";

import { monthOf, rangeOfMonths } from "../../domain/days";
import { useDiaryQuery } from "../../hooks/useDiaryQuery";
import { readEntries, readFirstDays } from "../../services/database/queries";
import type { Sql } from "../../services/database/sql";
import { useToday } from "../../store/clock";

export type ShownMonth = NonNullable<ReturnType<typeof useMonth>["shown"]>;

/** A chosen month, which is shown once its entries have been read. */
export const useMonth = () => {
  const [offset, setOffset] = useState(0);
  const month = monthOf(useToday()) + offset;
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
  const step = useCallback((by: number) => setOffset((last) => Math.min(0, last + by)), []);
  return { shown, step };
};

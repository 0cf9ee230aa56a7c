import { useFocusEffect } from "@react-navigation/native";
import equal from "fast-deep-equal";
import { useCallback, useState } from "react";

import type { Sql } from "@/services/database/sql";
import { diaryDatabase } from "@/store/diary";

const ENTRY_KINDS = ["attack", "dose", "period"];

/**
 * The result of a query, read again after each commit to one of `kinds` while the screen is on
 * show. The last result stays until the next is ready. Both arguments must keep their identity.
 */
export const useDiaryQuery = <Result>(
  query: (sql: Sql) => Promise<Result>,
  kinds: readonly string[] = ENTRY_KINDS,
) => {
  const [result, setResult] = useState<Result>();

  useFocusEffect(
    useCallback(() => {
      const database = diaryDatabase();
      let isCurrent = true;
      const load = () =>
        database.read(query).then(
          (next) => isCurrent && setResult((last) => (equal(last, next) ? last : next)),
          // Thrown while rendering, it reaches the crash guard; stale figures would mislead.
          (error: unknown) =>
            setResult(() => {
              throw error;
            }),
        );
      void load();
      const unsubscribe = database.onCommit((commit) => {
        if (kinds.some((kind) => commit.kinds.has(kind))) void load();
      });
      return () => {
        isCurrent = false;
        unsubscribe();
      };
    }, [query, kinds]),
  );

  return result;
};

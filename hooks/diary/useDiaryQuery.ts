import { useFocusEffect } from "@react-navigation/native";
import equal from "fast-deep-equal";
import { useCallback, useState } from "react";

import type { Topic } from "@/services/database/DiaryDatabase";
import type { Sql } from "@/services/database/sql";
import { diaryDatabase } from "@/store/diary";

/**
 * The result of a query, read again after each commit to one of `topics` while the screen is on
 * show. The last result stays until the next is ready. Both arguments must keep their identity.
 */
export const useDiaryQuery = <Result>(
  query: (sql: Sql) => Promise<Result>,
  topics: readonly Topic[],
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
        if (topics.some((topic) => commit.topics.has(topic))) void load();
      });
      return () => {
        isCurrent = false;
        unsubscribe();
      };
    }, [query, topics]),
  );

  return result;
};

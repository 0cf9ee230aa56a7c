import { useFocusEffect } from "@react-navigation/native";
import equal from "fast-deep-equal";
import { useCallback, useState } from "react";

import type { Topic } from "@/services/database/DiaryDatabase";
import type { Sql } from "@/services/database/sql";
import { diaryDatabase } from "@/store/diary";

const atOnce = (read: () => void) => read();

/**
 * The result of a query, read again after each commit to one of `topics` while the screen is on
 * show. The last result stays until the next is ready. The arguments must keep their identity.
 * `schedule` may put each reading off, for a result that should not hold up a launch or a tap.
 */
export const useDiaryQuery = <Result>(
  query: (sql: Sql) => Promise<Result>,
  topics: readonly Topic[] | "any",
  schedule: (read: () => void) => void = atOnce,
) => {
  const [result, setResult] = useState<Result>();

  useFocusEffect(
    useCallback(() => {
      const database = diaryDatabase();
      let isCurrent = true;
      const read = () =>
        isCurrent &&
        database.read(query).then(
          (next) => isCurrent && setResult((last) => (equal(last, next) ? last : next)),
          // Thrown while rendering, it reaches the crash guard; stale figures would mislead.
          (error: unknown) =>
            setResult(() => {
              throw error;
            }),
        );
      schedule(read);
      const unsubscribe = database.onCommit((commit) => {
        if (topics === "any" || topics.some((topic) => commit.topics.has(topic))) schedule(read);
      });
      return () => {
        isCurrent = false;
        unsubscribe();
      };
    }, [query, topics, schedule]),
  );

  return result;
};

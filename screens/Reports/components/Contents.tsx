import { useCallback } from "react";

import { Note } from "@/components/ui/Note";
import type { DayRange } from "@/domain/days";
import { attacksTouching } from "@/domain/statistics";
import { counted } from "@/domain/wording";
import { useDiaryQuery } from "@/hooks/diary/useDiaryQuery";
import { readAttacksNear } from "@/services/database/diary/queries";
import type { Sql } from "@/services/database/sql";
import { currentTime } from "@/store/clock";

export const Contents = ({ from, to }: DayRange) => {
  const count = useDiaryQuery(
    useCallback(
      async (sql: Sql) =>
        attacksTouching(await readAttacksNear(sql, { from, to }), { from, to }, currentTime())
          .length,
      [from, to],
    ),
  );
  if (count === undefined) return null;
  return (
    <Note>
      {count === 0
        ? "No attacks recorded on these dates."
        : `The report will list ${counted(count, "attack")}.`}{" "}
      It is made on this device, and you choose who gets it.
    </Note>
  );
};

import { useCallback } from "react";

import { draftOf } from "@/domain/attackDraft";
import { splitOpenAttacks } from "@/domain/attacks";
import * as writes from "@/services/database/diary/attackWrites";
import { readAttackWithDoses } from "@/services/database/diary/queries";
import type { Sql } from "@/services/database/sql";
import { useNow } from "@/store/clock";
import { useDiary } from "@/store/diary";

import { useRecentDoses } from "./doses";
import { onDiary } from "./onDiary";
import { useDiaryQuery } from "./useDiaryQuery";

export { AnotherIsOpen, type Ending } from "@/services/database/diary/attackWrites";

const ATTACKS_AND_DOSES = ["attack", "dose"] as const;

export const useOpenAttacks = () => {
  const open = useDiary(({ openAttacks }) => openAttacks);
  const now = useNow();
  return splitOpenAttacks(open, now);
};

/** For what need not be drawn again with each dose or step of severity. */
export const useOngoingId = () => {
  const now = useNow();
  return useDiary(({ openAttacks }) => splitOpenAttacks(openAttacks, now).ongoing?.id);
};

/** A recent attack is in memory already, so its form need not wait for a query. */
export const useRecentAttack = (id: string) => {
  const attack = useDiary(({ recentAttacks }) => recentAttacks.find((each) => each.id === id));
  const doses = useRecentDoses(id);
  return attack && draftOf(attack, doses);
};

/** An attack with its doses. Undefined while it is being read, and null if there is none. */
export const useAttack = (id: string) =>
  useDiaryQuery(
    useCallback(
      async (sql: Sql) => {
        const { attack, doses } = await readAttackWithDoses(sql, id);
        return attack && draftOf(attack, doses);
      },
      [id],
    ),
    ATTACKS_AND_DOSES,
  );

export const newRecordId = onDiary(({ host }) => host.newId());
export const addAttack = onDiary(writes.addAttack);
export const updateAttack = onDiary(writes.updateAttack);
export const stepSeverity = onDiary(writes.stepSeverity);
export const endAttack = onDiary(writes.endAttack);
export const deleteAttack = onDiary(writes.deleteAttack);

import { useCallback, useDeferredValue, useState } from "react";

import { daysOf } from "@/domain/attacks";
import { dayOf, rangeOfMonths, type Month } from "@/domain/days";
import { comparePhases } from "@/domain/phaseComparison";
import { readAttackTimes, readEntries, readFirstDays } from "@/services/database/diary/queries";
import type { Sql } from "@/services/database/sql";
import { useNow } from "@/store/clock";
import { useDiary } from "@/store/diary";
import { useTypicalLengths } from "@/store/preferences";
import { whenIdle } from "@/utils/whenIdle";

import { usePeriods } from "./periods";
import { useDiaryQuery } from "./useDiaryQuery";

const ATTACKS = ["attack"] as const;
const ATTACKS_AND_DOSES = ["attack", "dose"] as const;
const DATED_KINDS = ["attack", "dose", "period"] as const;

/** A "now" for counting days. It stands still until the date, or an open attack's days, change. */
export const useNowForDays = () => {
  const now = useNow();
  const open = useDiary(({ openAttacks }) => openAttacks);
  const days = [dayOf(now), ...open.map((attack) => daysOf(attack, now).to)].join();
  const [held, setHeld] = useState({ days, now });
  if (held.days !== days) setHeld({ days, now });
  // A save changes the open attacks, and must not wait for what is counted from them.
  return useDeferredValue(held.now);
};

const useComparisonQuery = () => {
  const periods = usePeriods();
  const typical = useTypicalLengths();
  const now = useNowForDays();
  return useCallback(
    async (sql: Sql) =>
      typical && comparePhases({ attacks: await readAttackTimes(sql), periods, typical, now }),
    [periods, typical, now],
  );
};

/** What Insights opens on, from one query. The comparison is null with cycle tracking off. */
export const useOverview = () => {
  const compare = useComparisonQuery();
  return useDiaryQuery(
    useCallback(
      async (sql: Sql) => {
        const comparison = await compare(sql);
        const firstAttack = comparison ? comparison.firstAttack : (await readFirstDays(sql)).attack;
        return { comparison, firstAttack };
      },
      [compare],
    ),
    ATTACKS,
  );
};

/** The whole diary's comparison, for a screen whose launch and saves must not wait for it. */
export const useComparisonWhenIdle = () => useDiaryQuery(useComparisonQuery(), ATTACKS, whenIdle);

export const useFirstDays = () => useDiaryQuery(readFirstDays, DATED_KINDS);

/** What the figures of some months are counted from. The last months' stay until the next are read. */
export const useMonths = (first: Month, last: Month) =>
  useDiaryQuery(
    useCallback(
      async (sql: Sql) => {
        const range = rangeOfMonths(first, last);
        return { range, entries: await readEntries(sql, range) };
      },
      [first, last],
    ),
    ATTACKS_AND_DOSES,
  );

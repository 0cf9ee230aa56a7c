import { useCallback } from "react";

import { monthOf, monthsOf, rangeOfMonths, type Day, type Month } from "@/domain/days";
import { attacksStarting, countAttackDays, mostLogged } from "@/domain/statistics";
import { useDiaryQuery } from "@/hooks/diary/useDiaryQuery";
import { readAttacksNear } from "@/services/database/diary/queries";
import type { Sql } from "@/services/database/sql";
import { useNow } from "@/store/clock";
import { useDiary } from "@/store/diary";

import { TopList } from "./TopList";
import { Trend } from "./Trend";

type Props = { lastMonth: Month; firstDay: Day };

const TREND_MONTHS = 6;

export const HalfYear = ({ lastMonth, firstDay }: Props) => {
  const now = useNow();
  const tags = useDiary((diary) => diary.tags);
  const shown = useDiaryQuery(
    useCallback(
      async (sql: Sql) => {
        const range = rangeOfMonths(lastMonth - TREND_MONTHS + 1, lastMonth);
        return { range, attacks: await readAttacksNear(sql, range) };
      },
      [lastMonth],
    ),
  );
  if (!shown) return null;

  const { range } = shown;
  const months = monthsOf(range).map((month) => ({
    month,
    attackDays: countAttackDays(shown.attacks, rangeOfMonths(month), now),
    // Before the diary began, nothing is known, which is not the same as no attacks.
    isKnown: monthOf(firstDay) <= month,
  }));
  const attacks = attacksStarting(shown.attacks, range);
  return (
    <>
      <Trend months={months} />
      <TopList title="Triggers" range={range} entries={mostLogged(attacks, "triggerIds", tags)} />
      <TopList title="Symptoms" range={range} entries={mostLogged(attacks, "symptomIds", tags)} />
    </>
  );
};

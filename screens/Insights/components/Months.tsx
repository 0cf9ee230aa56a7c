import { memo, useCallback, useState } from "react";
import { View } from "react-native";

import { Card } from "../../../components/Card";
import { MonthBar } from "../../../components/MonthBar";
import { dayOf, monthOf, monthsOf, rangeOfMonths } from "../../../domain/days";
import { attacksStarting, mostLogged, statisticsFor } from "../../../domain/statistics";
import { useDiaryQuery } from "../../../hooks/useDiaryQuery";
import { readEntries, readFirstDay } from "../../../services/database/queries";
import type { Sql } from "../../../services/database/sql";
import { useNow } from "../../../store/clock";
import { useDiary } from "../../../store/diary";
import { Figures } from "./Figures";
import { TopList } from "./TopList";
import { Trend } from "./Trend";

const TREND_MONTHS = 6;

/** A chosen month's figures, and the six months that end with it. */
export const Months = memo(function Months() {
  const now = useNow();
  const tags = useDiary((diary) => diary.tags);
  const [offset, setOffset] = useState(0);
  const thisMonth = monthOf(dayOf(now));
  const chosen = thisMonth + offset;

  const shown = useDiaryQuery(
    useCallback(
      async (sql: Sql) => {
        const range = rangeOfMonths(chosen - TREND_MONTHS + 1, chosen);
        return {
          month: chosen,
          range,
          entries: await readEntries(sql, range),
          firstDay: await readFirstDay(sql),
        };
      },
      [chosen],
    ),
  );
  if (!shown) return null;

  const { month, range, entries, firstDay } = shown;
  const months = monthsOf(range).map((each) => ({
    month: each,
    statistics: statisticsFor(entries, rangeOfMonths(each), now),
    // Before the diary began, nothing is known, which is not the same as no attacks.
    isKnown: firstDay !== null && monthOf(firstDay) <= each,
  }));
  const attacks = attacksStarting(entries.attacks, range);

  return (
    <>
      <Card testID="month-card">
        <View style={{ margin: -16, marginTop: -12 }}>
          <MonthBar
            month={month}
            isLast={month >= thisMonth}
            onStep={(step) => setOffset((last) => Math.min(0, last + step))}
          />
        </View>
        <Figures statistics={months.at(-1)!.statistics} isUnfinished={month === thisMonth} />
      </Card>
      {firstDay !== null && (
        <>
          <Trend months={months} />
          <TopList
            title="Triggers"
            range={range}
            entries={mostLogged(attacks, "triggerIds", tags)}
          />
          <TopList
            title="Symptoms"
            range={range}
            entries={mostLogged(attacks, "symptomIds", tags)}
          />
        </>
      )}
    </>
  );
});

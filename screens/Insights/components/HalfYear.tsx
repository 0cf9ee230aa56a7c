import { monthsOf, rangeOfMonths, type Day, type Month } from "@/domain/days";
import { attacksStarting, knownStatistics, mostLogged } from "@/domain/statistics";
import { useMonths, useNowForDays } from "@/hooks/diary/insights";
import { useTags } from "@/hooks/diary/tags";

import { TopList } from "./TopList";
import { Trend } from "./Trend";

type Props = { lastMonth: Month; present: Month; firstAttack: Day };

const TREND_MONTHS = 6;

export const HalfYear = ({ lastMonth, present, firstAttack }: Props) => {
  const now = useNowForDays();
  const tags = useTags();
  const shown = useMonths(lastMonth - TREND_MONTHS + 1, lastMonth);
  if (!shown) return null;

  const { range, entries } = shown;
  const months = monthsOf(range).map((month) => ({
    month,
    statistics: knownStatistics(entries, rangeOfMonths(month), firstAttack, now),
    isUnfinished: month >= present,
  }));
  const attacks = attacksStarting(entries.attacks, range);
  return (
    <>
      <Trend months={months} />
      <TopList title="Triggers" range={range} entries={mostLogged(attacks, "triggerIds", tags)} />
      <TopList title="Symptoms" range={range} entries={mostLogged(attacks, "symptomIds", tags)} />
    </>
  );
};

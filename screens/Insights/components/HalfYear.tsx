import { monthOf, monthsOf, rangeOfMonths, type Day, type Month } from "@/domain/days";
import { attacksStarting, countAttackDays, mostLogged } from "@/domain/statistics";
import { useAttacksNear } from "@/hooks/diary/calendar";
import { useTags } from "@/hooks/diary/tags";
import { useNow } from "@/store/clock";

import { TopList } from "./TopList";
import { Trend } from "./Trend";

type Props = { lastMonth: Month; firstDay: Day };

const TREND_MONTHS = 6;

export const HalfYear = ({ lastMonth, firstDay }: Props) => {
  const now = useNow();
  const tags = useTags();
  const shown = useAttacksNear(rangeOfMonths(lastMonth - TREND_MONTHS + 1, lastMonth));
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

import { View } from "react-native";

import { MonthBar } from "@/components/diary/MonthBar";
import { Card } from "@/components/ui/Card";
import { monthOf, type Day } from "@/domain/days";
import { knownStatistics } from "@/domain/statistics";
import { useMonths } from "@/hooks/diary/insights";
import { useChosenMonth } from "@/hooks/useChosenMonth";
import { useNow } from "@/store/clock";

import { Figures } from "./Figures";
import { HalfYear } from "./HalfYear";

type Props = { firstAttack: Day };

export const Months = ({ firstAttack }: Props) => {
  const now = useNow();
  const { month: chosen, present, step } = useChosenMonth();
  const shown = useMonths(chosen, chosen);
  if (!shown) return null;

  const month = monthOf(shown.range.from);
  const isPresent = month >= present;
  return (
    <>
      <Card testID="month-card">
        <View style={{ margin: -16, marginTop: -12 }}>
          <MonthBar month={month} isLast={isPresent} onStep={(months) => step(months, present)} />
        </View>
        <Figures
          statistics={knownStatistics(shown.entries, shown.range, firstAttack, now)}
          isUnfinished={isPresent}
        />
      </Card>
      <HalfYear lastMonth={month} present={present} firstAttack={firstAttack} />
    </>
  );
};

import { View } from "react-native";

import { MonthBar } from "@/components/diary/MonthBar";
import { Card } from "@/components/ui/Card";
import { dayOf, monthOf, rangeOfMonths } from "@/domain/days";
import { statisticsFor } from "@/domain/statistics";
import type { ShownMonth } from "@/hooks/diary/insights";
import { useNow } from "@/store/clock";

import { Figures } from "./Figures";

type Props = { shown: ShownMonth; onStep(months: number): void };

export const MonthFigures = ({ shown: { month, entries }, onStep }: Props) => {
  const now = useNow();
  const isPresent = month >= monthOf(dayOf(now));
  return (
    <Card testID="month-card">
      <View style={{ margin: -16, marginTop: -12 }}>
        <MonthBar month={month} isLast={isPresent} onStep={onStep} />
      </View>
      <Figures
        statistics={statisticsFor(entries, rangeOfMonths(month), now)}
        isUnfinished={isPresent}
      />
    </Card>
  );
};

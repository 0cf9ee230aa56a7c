import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Legend } from "@/components/ui/Legend";
import type { Month } from "@/domain/days";
import type { Statistics } from "@/domain/statistics";
import { BEFORE_FIRST_ATTACK, FIGURE_NAMES, counted, describeMonth } from "@/domain/wording";
import { useLook } from "@/theme/look";

import { Bars } from "./Bars";

type TrendMonth = { month: Month; statistics: Statistics | null; isUnfinished: boolean };
type Props = { months: TrendMonth[] };

/** Keeps a single attack day from filling the chart. */
const LEAST_SCALE = 4;
/** `place` is where the bar stands within its month, above the middle of its number. */
const SERIES = [
  { figure: "attackDays", tone: "accent", place: 0.29 },
  { figure: "medicationDays", tone: "medium", place: 0.71 },
] as const;

const spoken = ({ month, statistics, isUnfinished }: TrendMonth) => {
  const days = statistics
    ? `${counted(statistics.attackDays, "attack day")}, ${counted(statistics.medicationDays, "medication day")}`
    : BEFORE_FIRST_ATTACK;
  return `${describeMonth(month)}${isUnfinished ? " so far" : ""}: ${days}`;
};

export const Trend = ({ months }: Props) => {
  const { colors } = useLook();
  const bars = months.flatMap(({ statistics, isUnfinished }, index) =>
    SERIES.map(({ figure, tone, place }) => ({
      place: index + place,
      value: statistics?.[figure] ?? 0,
      color: colors[tone],
      isFaint: isUnfinished,
    })),
  );
  return (
    <Card title="Month by month" testID="trend">
      <View style={styles.chart} aria-hidden>
        <Bars
          direction="vertical"
          bars={bars}
          span={months.length}
          max={Math.max(LEAST_SCALE, ...bars.map(({ value }) => value))}
          thickness={13}
        />
      </View>
      <View style={styles.months}>
        {months.map((each, index) => (
          <View key={index} accessible role="img" aria-label={spoken(each)} style={styles.month}>
            <View style={styles.numbers}>
              {SERIES.map(({ figure }) => (
                <AppText key={figure} type="axis" centered style={styles.number}>
                  {each.statistics?.[figure] ?? "\u00a0"}
                </AppText>
              ))}
            </View>
            <AppText type="cellNote" tone="quietInk" centered>
              {describeMonth(each.month, "MMM")}
              {"\n"}
              {each.isUnfinished ? "so far" : "\u00a0"}
            </AppText>
          </View>
        ))}
      </View>
      <Legend
        entries={SERIES.map(({ figure, tone }) => ({
          label: FIGURE_NAMES[figure],
          mark: <View style={[styles.swatch, { backgroundColor: colors[tone] }]} />,
        }))}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  chart: { height: 110 },
  months: { flexDirection: "row", marginVertical: -6 },
  month: { flex: 1, gap: 2 },
  numbers: { flexDirection: "row", justifyContent: "center" },
  number: { width: "42%" },
  swatch: { width: 12, height: 12, borderRadius: 6 },
});

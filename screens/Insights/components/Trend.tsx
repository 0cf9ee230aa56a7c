import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import type { Month } from "@/domain/days";
import { counted, describeMonth } from "@/domain/wording";
import { useLook } from "@/theme/look";

import { Bars } from "./Bars";

type Props = { months: { month: Month; attackDays: number; isKnown: boolean }[] };

/** Keeps a single attack day from filling the chart. */
const LEAST_SCALE = 4;

export const Trend = ({ months }: Props) => {
  const { colors } = useLook();
  const values = months.map(({ attackDays }) => attackDays);
  return (
    <Card title="Attack days by month">
      <View style={styles.chart} aria-hidden>
        <Bars
          direction="vertical"
          values={values}
          max={Math.max(LEAST_SCALE, ...values)}
          thickness={24}
          color={colors.light}
        />
      </View>
      <View style={styles.labels}>
        {months.map(({ month, attackDays, isKnown }, place) => (
          <View
            key={place}
            accessible
            role="img"
            aria-label={`${describeMonth(month)}: ${isKnown ? counted(attackDays, "attack day") : "before your diary began"}`}
            style={styles.label}
          >
            <AppText type="cell">{isKnown ? attackDays : "\u00a0"}</AppText>
            <AppText type="cellNote" tone="quietInk">
              {describeMonth(month, "MMM")}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  chart: { height: 110 },
  labels: { flexDirection: "row", marginTop: -6 },
  label: { flex: 1, alignItems: "center" },
});

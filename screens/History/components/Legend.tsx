import { View } from "react-native";

import { SeverityDot } from "@/components/diary/SeverityDot";
import { AppText } from "@/components/ui/AppText";
import { SEVERITY_BANDS, bandOf } from "@/domain/attacks";
import { usePreferences } from "@/store/preferences";
import { themedStyles } from "@/theme/look";

export const Legend = () => {
  const styles = useStyles();
  const tracksCycle = usePreferences(({ cycleTracking }) => cycleTracking);
  const entries = [
    ...Object.values(SEVERITY_BANDS).map(({ name, min, max }) => ({
      label: `${name} ${min}–${max}`,
      mark: <SeverityDot band={bandOf(min)} />,
    })),
    ...(tracksCycle ? [{ label: "Period", mark: <View style={styles.period} /> }] : []),
  ];
  return (
    <View style={styles.legend}>
      {entries.map(({ label, mark }) => (
        <View key={label} style={styles.entry}>
          {mark}
          <AppText type="cellNote" tone="quietInk">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: 14,
    rowGap: 4,
    paddingHorizontal: 12,
    paddingTop: 4,
    paddingBottom: 12,
  },
  entry: { flexDirection: "row", alignItems: "center", gap: 5 },
  period: { width: 16, height: 16, borderRadius: 8, backgroundColor: colors.periodWash },
}));

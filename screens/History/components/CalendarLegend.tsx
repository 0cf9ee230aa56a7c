import { View } from "react-native";

import { SeverityDot } from "@/components/diary/SeverityDot";
import { Legend } from "@/components/ui/Legend";
import { SEVERITY_BANDS, bandOf } from "@/domain/attacks";
import { usePreferences } from "@/store/preferences";
import { themedStyles } from "@/theme/look";

export const CalendarLegend = () => {
  const styles = useStyles();
  const tracksCycle = usePreferences(({ cycleTracking }) => cycleTracking);
  const entries = [
    ...Object.values(SEVERITY_BANDS).map(({ name, min, max }) => ({
      label: `${name} ${min}–${max}`,
      mark: <SeverityDot band={bandOf(min)} />,
    })),
    ...(tracksCycle ? [{ label: "Period", mark: <View style={styles.period} /> }] : []),
  ];
  return <Legend entries={entries} style={styles.legend} />;
};

const useStyles = themedStyles((colors) => ({
  legend: { justifyContent: "center", padding: 12, paddingTop: 4 },
  period: { width: 16, height: 16, borderRadius: 8, backgroundColor: colors.periodWash },
}));

import { View } from "react-native";

import { SeverityDot } from "@/components/diary/SeverityDot";
import { Legend } from "@/components/ui/Legend";
import { SEVERITY_BANDS, bandOf } from "@/domain/attacks";
import { PHASE_NAMES } from "@/domain/phaseWording";
import { themedStyles } from "@/theme/look";

import { PERIOD_TINT } from "./CycleRows";

export const CycleLegend = () => {
  const styles = useStyles();
  return (
    <View style={styles.lines}>
      <Legend
        entries={[
          { label: PHASE_NAMES.around, mark: <View style={styles.window} /> },
          {
            label: "Period",
            mark: (
              <View style={styles.period}>
                <View style={styles.tint} />
              </View>
            ),
          },
        ]}
      />
      <Legend
        entries={Object.values(SEVERITY_BANDS).map(({ name, min, max }) => ({
          label: `${name} ${min}–${max}`,
          mark: <SeverityDot band={bandOf(min)} />,
        }))}
      />
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  lines: { gap: 6 },
  window: {
    width: 14,
    height: 16,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.quietInk,
    backgroundColor: colors.panel,
  },
  period: { width: 22, height: 12, borderRadius: 6, backgroundColor: colors.periodWash },
  tint: { flex: 1, borderRadius: 6, backgroundColor: colors.periodMark, opacity: PERIOD_TINT },
}));

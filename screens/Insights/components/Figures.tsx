import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Note } from "@/components/ui/Note";
import type { Statistics } from "@/domain/statistics";
import {
  BEFORE_FIRST_ATTACK,
  FIGURE_NAMES,
  describeEndsUnknown,
  describeFigures,
} from "@/domain/wording";
import { LARGE_TEXT_SCALE, themedStyles } from "@/theme/look";

type Props = { statistics: Statistics | null; isUnfinished: boolean };

const FIGURES = [
  ["attacks", "stat-attacks"],
  ["attackDays", "stat-attack-days"],
  ["mean", "stat-mean"],
  ["max", "stat-max"],
  ["hours", "stat-hours"],
  ["medicationDays", "stat-medication-days"],
] as const;

export const Figures = ({ statistics, isUnfinished }: Props) => {
  const styles = useStyles();
  const values = statistics && describeFigures(statistics);
  const endsUnknown = statistics && describeEndsUnknown(statistics);
  const extent = isUnfinished ? "This month so far" : "The whole month";
  return (
    <>
      <AppText type="small" tone="quietInk" centered>
        {statistics ? extent : BEFORE_FIRST_ATTACK}
      </AppText>
      <View style={styles.grid}>
        {FIGURES.map(([figure, testID]) => (
          <View key={figure} accessible style={styles.figure}>
            <Note>{FIGURE_NAMES[figure]}</Note>
            <AppText type="title" testID={testID}>
              {values?.[figure] ?? "\u00a0"}
            </AppText>
          </View>
        ))}
      </View>
      {endsUnknown && <Note>{endsUnknown}</Note>}
    </>
  );
};

const useStyles = themedStyles((colors, { textScale }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  figure: {
    flexGrow: 1,
    flexBasis: textScale < LARGE_TEXT_SCALE ? "40%" : "100%",
    justifyContent: "space-between",
    padding: 12,
    borderRadius: 12,
    backgroundColor: colors.panel,
  },
}));

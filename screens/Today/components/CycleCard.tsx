import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { PeriodIcon } from "@/components/ui/icons";
import { Note } from "@/components/ui/Note";
import { Tile } from "@/components/ui/Tile";
import { cycleDayOn, type CycleDay, type TypicalLengths } from "@/domain/cycle";
import type { Day } from "@/domain/days";
import { runningPeriod, type PeriodSpan } from "@/domain/periods";
import { PHASE_NAMES } from "@/domain/phaseWording";
import { describeDay } from "@/domain/wording";
import { usePeriods } from "@/hooks/diary/periods";
import { themedStyles, useLook } from "@/theme/look";

import { CycleTrack } from "./CycleTrack";

type Props = { today: Day; typical: TypicalLengths };

/** Past the estimate there may be a missed entry or a pregnancy, so it never says "late". */
const describeStatus = (cycle: CycleDay | null) => {
  if (!cycle) return "Log your first period";
  if (!cycle.phase) return `Last period: ${describeDay(cycle.periodStart)}`;
  return `Day ${cycle.cycleDay} · ${PHASE_NAMES[cycle.phase]}`;
};

/** Confirms what she logged today. Otherwise it says how far the status can be trusted. */
const describeDetail = (cycle: CycleDay | null, periods: PeriodSpan[], today: Day) => {
  const latest = periods.at(-1);
  if (latest?.end === today) return "Your period ended today";
  if (latest?.start === today) return "Your period started today";
  if (!cycle) return "to see where you are in your cycle";
  if (!cycle.phase) return "Too long ago to estimate a phase";
  const mayBeOver = cycle.phase !== "menstrual" && runningPeriod(periods, today);
  return mayBeOver ? "Estimated. Has your period ended?" : "Estimated from your periods";
};

export const CycleCard = ({ today, typical }: Props) => {
  const { navigate } = useNavigation();
  const styles = useStyles();
  const { isCalm } = useLook();
  const periods = usePeriods();
  const cycle = cycleDayOn(today, periods, typical);
  return (
    <View style={styles.card}>
      <View style={styles.head}>
        <Tile icon={PeriodIcon} wash="periodWash" />
        <View style={styles.text}>
          <AppText type="strong" testID="cycle-status">
            {describeStatus(cycle)}
          </AppText>
          <Note>{describeDetail(cycle, periods, today)}</Note>
        </View>
      </View>
      {cycle?.phase && !isCalm && <CycleTrack cycle={cycle} />}
      <Button
        label="Log period"
        kind="soft"
        testID="log-period"
        onPress={() => navigate("Periods")}
      />
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  card: { padding: 12, gap: 8, borderRadius: 16, backgroundColor: colors.card },
  head: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1, gap: 2 },
}));

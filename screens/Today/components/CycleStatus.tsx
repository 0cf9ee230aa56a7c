import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Tappable } from "@/components/ui/Tappable";
import { cycleDayOn, type CycleDay, type TypicalLengths } from "@/domain/cycle";
import type { Day } from "@/domain/days";
import { PHASE_NAMES } from "@/domain/phaseWording";
import { describeDay } from "@/domain/wording";
import { usePeriods } from "@/hooks/diary/periods";
import { useLook } from "@/theme/look";

import { CycleTrack } from "./CycleTrack";

type Props = { today: Day; typical: TypicalLengths };

/** Past the estimate there may be a missed entry or a pregnancy, so it never says "late". */
const describe = (cycle: CycleDay | null) => {
  if (!cycle)
    return { status: "Log your first period", detail: "to see where you are in your cycle" };
  if (!cycle.phase)
    return { status: `Last period: ${describeDay(cycle.periodStart)}`, detail: "Log period" };
  return {
    status: `Day ${cycle.cycleDay} · ${PHASE_NAMES[cycle.phase]}`,
    detail: "Estimated from your periods",
  };
};

export const CycleStatus = ({ today, typical }: Props) => {
  const { navigate } = useNavigation();
  const { isCalm } = useLook();
  const periods = usePeriods();
  const cycle = cycleDayOn(today, periods, typical);
  const { status, detail } = describe(cycle);
  return (
    <Tappable style={styles.frame} onPress={() => navigate("Periods")}>
      <AppText type="heading" tone="accent" centered testID="cycle-status">
        {status}
      </AppText>
      <AppText type="small" tone="quietInk" centered>
        {detail}
      </AppText>
      {cycle?.phase && !isCalm && <CycleTrack cycle={cycle} />}
    </Tappable>
  );
};

const styles = StyleSheet.create({ frame: { paddingHorizontal: 24, paddingBottom: 20, gap: 2 } });

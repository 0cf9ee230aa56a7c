import { View } from "react-native";

import { phaseOf, type CycleDay } from "@/domain/cycle";
import { themedStyles } from "@/theme/look";
import { groupBy } from "@/utils/groupBy";

type Props = { cycle: CycleDay };

/** The cycle as one line, a stretch for each phase, with a ring on today. */
export const CycleTrack = ({ cycle: { cycleDay, cycleLen, periodLen } }: Props) => {
  const styles = useStyles();
  const days = Array.from({ length: Math.max(cycleLen, cycleDay) }, (_, index) => index + 1);
  const stretches = groupBy(days, (day) => phaseOf(day, periodLen, cycleLen) ?? "luteal");
  return (
    <View style={styles.track} testID="cycle-track" aria-hidden>
      {[...stretches].map(([phase, { length }]) => (
        <View key={phase} style={{ flex: length }}>
          <View style={[styles.stretch, styles[phase]]} />
        </View>
      ))}
      <View style={[styles.ring, { left: `${(100 * (cycleDay - 0.5)) / days.length}%` }]} />
    </View>
  );
};

const RING_SIZE = 16;

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: "row", alignItems: "center", height: RING_SIZE, marginTop: 12 },
  stretch: { height: 6, marginHorizontal: 1.5, borderRadius: 3 },
  menstrual: { backgroundColor: colors.periodMark },
  follicular: { backgroundColor: colors.line },
  ovulatory: { backgroundColor: colors.light },
  luteal: { backgroundColor: colors.line },
  ring: {
    position: "absolute",
    width: RING_SIZE,
    height: RING_SIZE,
    marginLeft: -RING_SIZE / 2,
    borderRadius: RING_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.page,
  },
}));

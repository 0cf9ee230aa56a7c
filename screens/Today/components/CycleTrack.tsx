import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { phaseOf, type CycleDay } from "@/domain/cycle";
import { PHASE_NAMES } from "@/domain/phaseWording";
import { themedStyles } from "@/theme/look";
import { groupBy } from "@/utils/groupBy";

type Props = { cycle: CycleDay };

/** The cycle as one line, a named stretch for each phase, with a ring on today. */
export const CycleTrack = ({ cycle: { cycleDay, cycleLen, periodLen } }: Props) => {
  const styles = useStyles();
  const allDays = Array.from({ length: Math.max(cycleLen, cycleDay) }, (_, index) => index + 1);
  const stretches = groupBy(allDays, (day) => phaseOf(day, periodLen, cycleLen) ?? "luteal");
  return (
    <View style={styles.track} testID="cycle-track" aria-hidden>
      {[...stretches].map(([phase, days]) => {
        const place = days.indexOf(cycleDay);
        return (
          <View key={phase} style={[styles.stretch, { flex: days.length }]}>
            <View style={[styles.bar, styles[phase]]} />
            <AppText type="axis" tone={place < 0 ? "quietInk" : "ink"} centered>
              {PHASE_NAMES[phase]}
            </AppText>
            {place >= 0 && (
              <View style={[styles.ring, { left: `${(100 * (place + 0.5)) / days.length}%` }]} />
            )}
          </View>
        );
      })}
    </View>
  );
};

const RING_SIZE = 16;
const BAR_HEIGHT = 6;
/** A short phase is drawn wider than its share, so that its name fits under it. */
const NAME_WIDTH = 60;

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: "row", gap: 3, marginHorizontal: 4 },
  stretch: { minWidth: NAME_WIDTH },
  bar: { height: BAR_HEIGHT, marginVertical: (RING_SIZE - BAR_HEIGHT) / 2, borderRadius: 3 },
  menstrual: { backgroundColor: colors.periodMark },
  follicular: { backgroundColor: colors.line },
  ovulatory: { backgroundColor: colors.light },
  luteal: { backgroundColor: colors.line },
  ring: {
    position: "absolute",
    top: 0,
    width: RING_SIZE,
    height: RING_SIZE,
    marginLeft: -RING_SIZE / 2,
    borderRadius: RING_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
}));

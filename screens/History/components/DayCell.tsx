import { memo } from "react";
import { View } from "react-native";

import { SeverityDot } from "@/components/diary/SeverityDot";
import { AppText } from "@/components/ui/AppText";
import { Tappable } from "@/components/ui/Tappable";
import type { SeverityBand } from "@/domain/attacks";
import { dateOf, type Day } from "@/domain/days";
import { describeDate } from "@/domain/wording";
import { themedStyles } from "@/theme/look";

type Props = {
  day: Day;
  band: SeverityBand | null;
  isPeriod: boolean;
  isToday: boolean;
  isChosen: boolean;
  onChoose(day: Day): void;
};

/** Just under a seventh, so that rounding never wraps a week. */
export const COLUMN_PERCENT = 14.28;

type FaceProps = Omit<Props, "day" | "onChoose"> & { number: number };

/** Most faces look the same from one month to the next. */
const Face = memo(function Face({ number, band, isPeriod, isToday, isChosen }: FaceProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.circle,
        isChosen && styles.chosen,
        isPeriod && styles.period,
        isToday && styles.today,
      ]}
    >
      <AppText type="cell">{number}</AppText>
      <View style={styles.dotPlace}>{band && <SeverityDot band={band} />}</View>
    </View>
  );
});

export const DayCell = memo(function DayCell({ day, onChoose, ...face }: Props) {
  const { band, isPeriod, isToday, isChosen } = face;
  const styles = useStyles();
  const date = dateOf(day);
  const label = [
    describeDate(date),
    isToday && "today",
    band && `${band} attack`,
    isPeriod && "period",
    isChosen && "selected",
  ];
  return (
    <Tappable
      testID={`day-${date}`}
      aria-label={label.filter(Boolean).join(", ")}
      style={styles.place}
      onPress={() => onChoose(day)}
    >
      <Face number={Number(date.slice(8))} {...face} />
    </Tappable>
  );
});

const useStyles = themedStyles((colors) => ({
  place: { width: `${COLUMN_PERCENT}%`, alignItems: "center", justifyContent: "center" },
  circle: {
    width: 46,
    maxWidth: "100%",
    height: 46,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 23,
    borderWidth: 2,
    borderColor: "transparent",
  },
  chosen: { backgroundColor: colors.accentWash, borderColor: colors.line },
  period: { backgroundColor: colors.periodWash },
  today: { borderColor: colors.accent },
  dotPlace: { height: 12, marginTop: -1, justifyContent: "center" },
}));

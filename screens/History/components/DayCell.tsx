import { memo } from "react";
import { View } from "react-native";

import { SeverityDot } from "../../../components/SeverityDot";
import { Tappable } from "../../../components/Tappable";
import { Words } from "../../../components/Words";
import type { SeverityBand } from "../../../domain/attacks";
import { dateOf, type Day } from "../../../domain/days";
import { describeDate } from "../../../domain/wording";
import { themedSheet } from "../../../theme/look";

type Props = {
  day: Day;
  band: SeverityBand | null;
  isPeriod: boolean;
  isToday: boolean;
  isChosen: boolean;
  onChoose(day: Day): void;
};

export const DayCell = memo(function DayCell({
  day,
  band,
  isPeriod,
  isToday,
  isChosen,
  onChoose,
}: Props) {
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
      <View
        style={[
          styles.circle,
          isChosen && styles.chosen,
          isPeriod && styles.period,
          isToday && styles.today,
        ]}
      >
        <Words type="cell">{Number(date.slice(8))}</Words>
        <View style={styles.dotPlace}>{band && <SeverityDot band={band} />}</View>
      </View>
    </Tappable>
  );
});

const useStyles = themedSheet((colors) => ({
  place: { flex: 1, alignItems: "center", justifyContent: "center" },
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

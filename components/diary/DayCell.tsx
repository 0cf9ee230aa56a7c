import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Tappable } from "@/components/ui/Tappable";
import type { SeverityBand } from "@/domain/attacks";
import { dateOf, type Day } from "@/domain/days";
import { describeDate } from "@/domain/wording";
import { themedStyles } from "@/theme/look";

import { SeverityDot } from "./SeverityDot";

type Props = {
  day: Day;
  band: SeverityBand | null;
  isPeriod: boolean;
  isToday: boolean;
  isChosen?: boolean;
  /** Its test handle, before the date. */
  handle?: string;
  onChoose(day: Day): void;
};

/** Just under a seventh, so that rounding never wraps a week. */
export const COLUMN_PERCENT = 14.28;

/** A round day with its dot beneath, for Today's week and History's month. */
export const DayCell = (props: Props) => {
  const { day, band, isPeriod, isToday, isChosen, handle = "day", onChoose } = props;
  const styles = useStyles();
  const date = dateOf(day);
  const number = Number(date.slice(8));
  const label = [
    describeDate(date),
    isToday && "today",
    band && `${band} attack`,
    isPeriod && "period",
    isChosen && "selected",
  ];
  return (
    <Tappable
      testID={`${handle}-${date}`}
      aria-label={label.filter(Boolean).join(", ")}
      style={styles.place}
      onPress={() => onChoose(day)}
    >
      <Face number={number} band={band} isPeriod={isPeriod} isToday={isToday} isChosen={isChosen} />
    </Tappable>
  );
};

type FaceProps = Omit<Props, "day" | "handle" | "onChoose"> & { number: number };

/** Apart from the cell, because most faces stay the same from one month to the next. */
const Face = ({ number, band, isPeriod, isToday, isChosen }: FaceProps) => {
  const styles = useStyles();
  return (
    <>
      {(isPeriod || isChosen || isToday) && (
        <View
          style={[
            styles.circle,
            isPeriod && styles.period,
            isChosen && (isPeriod ? styles.chosenPeriod : styles.chosen),
            isToday && styles.today,
          ]}
        />
      )}
      <AppText type="cell" tone={isChosen ? "page" : "ink"}>
        {number}
      </AppText>
      {band && (
        <View style={styles.dotPlace}>
          <SeverityDot band={band} />
        </View>
      )}
    </>
  );
};

const TOP_GAP = 4;
const CIRCLE_SIZE = 36;
const DOT_ROOM = 14;

const useStyles = themedStyles((colors) => ({
  place: {
    width: `${COLUMN_PERCENT}%`,
    height: TOP_GAP + CIRCLE_SIZE + DOT_ROOM,
    paddingTop: TOP_GAP,
    paddingBottom: DOT_ROOM,
    alignItems: "center",
    justifyContent: "center",
  },
  // It lies behind the number, so that a plain day needs none.
  circle: {
    position: "absolute",
    top: TOP_GAP,
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
  },
  period: { backgroundColor: colors.periodWash },
  chosen: { backgroundColor: colors.accent },
  chosenPeriod: { backgroundColor: colors.period },
  today: { borderWidth: 2, borderColor: colors.accent },
  dotPlace: { position: "absolute", bottom: 0, height: DOT_ROOM, justifyContent: "center" },
}));

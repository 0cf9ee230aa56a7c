import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { bandOf } from "@/domain/attacks";
import {
  calendarOf,
  dayOf,
  includesDay,
  overlaps,
  rangeOfMonths,
  type Day,
  type Month,
  type Timestamp,
} from "@/domain/days";
import { bleedingDays } from "@/domain/periods";
import type { Attack } from "@/domain/records";
import { severityByDay } from "@/domain/statistics";
import { describeDay } from "@/domain/wording";
import { usePeriods } from "@/hooks/diary/periods";
import { useDeviceCalendar } from "@/hooks/useDeviceCalendar";
import { useTypicalLengths } from "@/store/preferences";

import { COLUMN_PERCENT, DayCell } from "./DayCell";

type Props = {
  month: Month;
  attacks: Attack[];
  now: Timestamp;
  chosenDay: Day;
  onChoose(day: Day): void;
};

/** 4 January 1970. */
const A_SUNDAY: Day = 3;

const Weekdays = memo(function Weekdays({ firstWeekday }: { firstWeekday: number }) {
  return (
    <View style={styles.weekdays} aria-hidden>
      {Array.from({ length: 7 }, (_, column) => (
        <AppText key={column} type="cellNote" tone="quietInk" centered style={styles.weekday}>
          {describeDay(A_SUNDAY + firstWeekday + column, "dd")}
        </AppText>
      ))}
    </View>
  );
});

export const Calendar = memo(function Calendar({
  month,
  attacks,
  now,
  chosenDay,
  onChoose,
}: Props) {
  const { firstWeekday } = useDeviceCalendar();
  const typical = useTypicalLengths();
  const periods = usePeriods();

  const today = dayOf(now);
  const range = rangeOfMonths(month);
  const severities = severityByDay(attacks, range, now);
  const shaded = typical
    ? bleedingDays(periods, typical.typicalPeriodLen, today).filter((days) => overlaps(days, range))
    : [];

  const leadingDays = (calendarOf(range.from).day() - firstWeekday + 7) % 7;

  return (
    <View style={styles.grid}>
      <Weekdays firstWeekday={firstWeekday} />
      <View style={{ width: `${COLUMN_PERCENT * leadingDays}%` }} />
      {Array.from({ length: range.to + 1 - range.from }, (_, index) => {
        const day = range.from + index;
        const severity = severities.get(day);
        return (
          <DayCell
            // Keyed by its number, so that a change of month only moves the cell.
            key={index}
            day={day}
            band={severity === undefined ? null : bandOf(severity)}
            isPeriod={shaded.some((stretch) => includesDay(stretch, day))}
            isToday={day === today}
            isChosen={day === chosenDay}
            onChoose={onChoose}
          />
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: 8, rowGap: 2 },
  weekdays: { flexDirection: "row", width: "100%" },
  weekday: { flex: 1 },
});

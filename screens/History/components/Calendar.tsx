import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { Words } from "../../../components/Words";
import { bandOf } from "../../../domain/attacks";
import {
  calendarOf,
  dayOf,
  includesDay,
  overlaps,
  rangeOfMonths,
  type Day,
  type Month,
  type Timestamp,
} from "../../../domain/days";
import { bleedingDays } from "../../../domain/periods";
import type { Attack } from "../../../domain/records";
import { severityByDay } from "../../../domain/statistics";
import { describeDay } from "../../../domain/wording";
import { useDeviceCalendar } from "../../../hooks/useDeviceCalendar";
import { useDiary } from "../../../store/diary";
import { useTypicalLengths } from "../../../store/preferences";
import { batches } from "../../../utils/batches";
import { DayCell } from "./DayCell";

type Props = {
  month: Month;
  attacks: Attack[];
  now: Timestamp;
  chosenDay: Day;
  onChoose(day: Day): void;
};

export const Calendar = memo(function Calendar({
  month,
  attacks,
  now,
  chosenDay,
  onChoose,
}: Props) {
  const { firstWeekday } = useDeviceCalendar();
  const typical = useTypicalLengths();
  const periods = useDiary((diary) => diary.periods);

  const today = dayOf(now);
  const range = rangeOfMonths(month);
  const severities = severityByDay(attacks, range, now);
  const shaded = typical
    ? bleedingDays(periods, typical.typicalPeriodLen, today).filter((days) => overlaps(days, range))
    : [];

  const first = range.from - ((calendarOf(range.from).day() - firstWeekday + 7) % 7);
  const days = Array.from(
    { length: 7 * Math.ceil((range.to + 1 - first) / 7) },
    (_, index) => first + index,
  );

  return (
    <View style={styles.grid}>
      <View style={styles.week} aria-hidden>
        {days.slice(0, 7).map((day, column) => (
          <Words key={column} type="cellNote" tone="quietInk" centered style={styles.place}>
            {describeDay(day, "dd")}
          </Words>
        ))}
      </View>
      {batches(days, 7).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) => {
            if (!includesDay(range, day)) return <View key={column} style={styles.place} />;
            const severity = severities.get(day);
            return (
              <DayCell
                key={column}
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
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { paddingHorizontal: 8, gap: 2 },
  week: { flexDirection: "row" },
  place: { flex: 1 },
});

import { StyleSheet, View } from "react-native";

import { COLUMN_PERCENT, DayCell } from "@/components/diary/DayCell";
import { WeekdayNames } from "@/components/diary/WeekdayNames";
import { calendarOf, type Day, type DayRange } from "@/domain/days";
import type { Attack } from "@/domain/records";
import { useDayMarks } from "@/hooks/useDayMarks";
import { useDeviceCalendar } from "@/hooks/useDeviceCalendar";

type Props = { month: DayRange; attacks: Attack[]; chosenDay: Day; onChoose(day: Day): void };

export const Calendar = ({ month, attacks, chosenDay, onChoose }: Props) => {
  const { firstWeekday } = useDeviceCalendar();
  const days = useDayMarks(month, attacks);
  const leadingDays = (calendarOf(month.from).day() - firstWeekday + 7) % 7;

  return (
    <View style={styles.grid}>
      <WeekdayNames firstWeekday={firstWeekday} />
      <View style={{ width: `${COLUMN_PERCENT * leadingDays}%` }} />
      {days.map((marks, index) => (
        // Keyed by its number, so that a change of month only moves the cell.
        <DayCell key={index} {...marks} isChosen={marks.day === chosenDay} onChoose={onChoose} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: 8 },
});

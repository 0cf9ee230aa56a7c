import { StyleSheet, View } from "react-native";

import { DayCell } from "@/components/diary/DayCell";
import { WeekdayNames } from "@/components/diary/WeekdayNames";
import { calendarOf, dateOf, type Day } from "@/domain/days";
import { useRecentAttacks } from "@/hooks/diary/calendar";
import { useDayMarks } from "@/hooks/useDayMarks";
import { useTabNavigation } from "@/hooks/useTabNavigation";

type Props = { today: Day };

/** The seven days up to today. Each opens that day in History. */
export const LastWeek = ({ today }: Props) => {
  const { navigate } = useTabNavigation();
  const attacks = useRecentAttacks();
  const week = { from: today - 6, to: today };
  const days = useDayMarks(week, attacks);
  const open = (day: Day) => navigate("History", { date: dateOf(day) });
  return (
    <View style={styles.strip} testID="week-strip">
      <WeekdayNames firstWeekday={calendarOf(week.from).day()} />
      {days.map((marks) => (
        <DayCell key={marks.day} {...marks} handle="week" onChoose={open} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  strip: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: 8, marginBottom: 6 },
});

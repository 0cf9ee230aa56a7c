import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";

/** 0 is Sunday. */
type Props = { firstWeekday: number };

const NAMES = ["Su", "Mo", "Tu", "We", "Th", "Fr", "Sa"];

/** The headings of seven columns of days. Each day speaks its own date, so these are not read out. */
export const WeekdayNames = ({ firstWeekday }: Props) => (
  <View style={styles.row} aria-hidden>
    {NAMES.map((_, column) => (
      <AppText key={column} type="cellNote" tone="quietInk" centered style={styles.name}>
        {NAMES[(firstWeekday + column) % NAMES.length]}
      </AppText>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", width: "100%" },
  name: { flex: 1 },
});

import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Note } from "@/components/ui/Note";
import type { DayRange } from "@/domain/days";
import { describeDay } from "@/domain/wording";

type Props = { title: string; range: DayRange; entries: { name: string; count: number }[] };

export const TopList = ({ title, range, entries }: Props) => (
  <Card title={title}>
    <Note>
      {entries.length === 0 ? "None logged" : "Most often logged"} from{" "}
      {describeDay(range.from, "MMM YYYY")} to {describeDay(range.to, "MMM YYYY")}
    </Note>
    {entries.map(({ name, count }) => (
      <View key={name} accessible style={styles.line}>
        <AppText style={styles.name}>{name}</AppText>
        <AppText type="strong">{count}</AppText>
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: 12 },
  name: { flex: 1, minWidth: 0 },
});

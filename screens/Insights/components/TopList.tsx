import { StyleSheet, View } from "react-native";

import { Card } from "../../../components/Card";
import { Note } from "../../../components/Note";
import { Words } from "../../../components/Words";
import type { DayRange } from "../../../domain/days";
import { describeDay } from "../../../domain/wording";

type Props = { title: string; range: DayRange; entries: { name: string; count: number }[] };

export const TopList = ({ title, range, entries }: Props) => (
  <Card title={title}>
    <Note>
      {entries.length === 0 ? "None logged" : "Most often logged"} from{" "}
      {describeDay(range.from, "MMM YYYY")} to {describeDay(range.to, "MMM YYYY")}
    </Note>
    {entries.map(({ name, count }) => (
      <View key={name} accessible style={styles.line}>
        <Words style={styles.name}>{name}</Words>
        <Words type="strong">{count}</Words>
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({ line: { flexDirection: "row", gap: 12 }, name: { flex: 1 } });

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";

type Props = { entries: { label: string; mark: ReactNode }[] };

export const Legend = ({ entries }: Props) => (
  <View style={styles.legend} aria-hidden>
    {entries.map(({ label, mark }) => (
      <View key={label} style={styles.entry}>
        {mark}
        <AppText type="cellNote" tone="quietInk">
          {label}
        </AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: 14, rowGap: 6 },
  entry: { flexDirection: "row", alignItems: "center", gap: 5 },
});

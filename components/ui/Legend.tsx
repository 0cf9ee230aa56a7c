import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { AppText } from "./AppText";

type Props = { entries: { label: string; mark: ReactNode }[]; style?: StyleProp<ViewStyle> };

export const Legend = ({ entries, style }: Props) => (
  <View style={[styles.legend, style]} aria-hidden>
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

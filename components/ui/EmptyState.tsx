import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";
import { Glyph, type Icon } from "./Glyph";

type Props = { icon: Icon; title: string; detail?: string; children?: ReactNode };

export const EmptyState = ({ icon, title, detail, children }: Props) => (
  <View style={styles.frame}>
    <View style={styles.glyph}>
      <Glyph icon={icon} size={40} />
    </View>
    <AppText type="heading" centered>
      {title}
    </AppText>
    {detail && (
      <AppText tone="quietInk" centered>
        {detail}
      </AppText>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  frame: { gap: 10, paddingVertical: 16 },
  glyph: { alignItems: "center" },
});

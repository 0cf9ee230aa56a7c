import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Glyph, type Icon } from "./Glyph";
import { Words } from "./Words";

type Props = { icon: Icon; title: string; detail?: string; children?: ReactNode };

export const EmptyState = ({ icon, title, detail, children }: Props) => (
  <View style={styles.frame}>
    <View style={styles.glyph}>
      <Glyph icon={icon} size={40} />
    </View>
    <Words type="heading" centered>
      {title}
    </Words>
    {detail && (
      <Words tone="quietInk" centered>
        {detail}
      </Words>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  frame: { gap: 10, paddingVertical: 16 },
  glyph: { alignItems: "center" },
});

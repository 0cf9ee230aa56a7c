import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Note } from "@/components/ui/Note";
import { Problem } from "@/components/ui/Problem";
import { TARGET_SIZE, themedStyles } from "@/theme/look";
import { typeStyle } from "@/theme/typeScale";

type Props = { label?: string; note?: string; problem?: string; children: ReactNode };

export const FieldFrame = ({ label, note, problem, children }: Props) => (
  <View style={layout.frame}>
    {label && <Note>{label}</Note>}
    {children}
    {note && <Note>{note}</Note>}
    <Problem message={problem} />
  </View>
);

const layout = StyleSheet.create({ frame: { gap: 6 } });

/** The look that every kind of input shares. */
export const useInputStyles = themedStyles((colors, { textScale }) => ({
  row: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
  box: {
    minHeight: TARGET_SIZE,
    justifyContent: "center",
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  text: { ...typeStyle("body", textScale), color: colors.ink },
  unset: { color: colors.quietInk },
  tall: { minHeight: 120, maxHeight: 220, textAlignVertical: "top" },
}));

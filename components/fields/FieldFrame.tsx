import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { TARGET_SIZE, themedSheet } from "../../theme/look";
import { typeStyle } from "../../theme/typeScale";
import { Note } from "../Note";
import { Problem } from "../Problem";

type Props = { label: string; problem?: string; children: ReactNode };

export const FieldFrame = ({ label, problem, children }: Props) => (
  <View style={layout.frame}>
    <Note>{label}</Note>
    {children}
    <Problem message={problem} />
  </View>
);

const layout = StyleSheet.create({ frame: { gap: 6 } });

/** The look that every kind of input shares. */
export const useInputStyles = themedSheet((colors, { textScale }) => ({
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
  tall: { minHeight: 120, maxHeight: 220, textAlignVertical: "top" },
}));

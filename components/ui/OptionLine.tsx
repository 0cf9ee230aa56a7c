import type { ReactNode } from "react";
import { StyleSheet, View, type PressableProps } from "react-native";

import { themedStyles } from "@/theme/look";

import { AppText } from "./AppText";
import { Glyph } from "./Glyph";
import { NextIcon } from "./icons";
import { Note } from "./Note";
import { Tappable } from "./Tappable";

type LineProps = { label: string; detail?: string; testID?: string };

type Props = LineProps &
  Pick<PressableProps, "role" | "aria-checked" | "disabled"> & {
    tone?: "ink" | "caution";
    trailing?: ReactNode;
    onPress(): void;
  };

/** A label and a line about it, with its control at the right. The whole line is the target. */
export const OptionLine = ({ label, detail, tone, trailing, onPress, ...rest }: Props) => (
  <Tappable style={layout.line} onPress={() => onPress()} {...rest}>
    <View style={layout.text}>
      <AppText type="strong" tone={tone}>
        {label}
      </AppText>
      {detail && <Note>{detail}</Note>}
    </View>
    {trailing ?? <Glyph icon={NextIcon} tone="quietInk" size={20} />}
  </Tappable>
);

type ToggleProps = LineProps & { value: boolean; onChange(value: boolean): void };

/** The system's switch always slides, and has a white thumb; neither suits Calm Mode. */
export const ToggleLine = ({ value, onChange, ...rest }: ToggleProps) => {
  const styles = useStyles();
  return (
    <OptionLine
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
      {...rest}
    />
  );
};

const layout = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1, gap: 2 },
});

const useStyles = themedStyles((colors) => ({
  track: {
    width: 52,
    height: 32,
    paddingHorizontal: 3,
    justifyContent: "center",
    borderRadius: 16,
    borderWidth: 1.5,
    borderColor: colors.quietInk,
  },
  trackOn: { alignItems: "flex-end", backgroundColor: colors.action, borderColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.quietInk },
  thumbOn: { backgroundColor: colors.onAction },
}));

import type { StyleProp, ViewStyle } from "react-native";

import { TARGET_SIZE, themedStyles } from "@/theme/look";

import { AppText } from "./AppText";
import { Tappable } from "./Tappable";

const TEXT_TONES = {
  main: "onAction",
  soft: "accent",
  plain: "accent",
  caution: "caution",
} as const;

export type ButtonKind = keyof typeof TEXT_TONES;

type Props = {
  label: string;
  spokenLabel?: string;
  kind?: ButtonKind;
  disabled?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
};

export const Button = ({ label, spokenLabel, kind = "main", style, onPress, ...rest }: Props) => {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={spokenLabel}
      style={[styles.button, styles[kind], style]}
      onPress={() => onPress()}
      {...rest}
    >
      <AppText type="strong" tone={TEXT_TONES[kind]} centered>
        {label}
      </AppText>
    </Tappable>
  );
};

const outline = (borderColor: string) => ({ borderWidth: 1.5, borderColor });

const useStyles = themedStyles((colors, { isCalm }) => ({
  button: {
    minWidth: TARGET_SIZE,
    justifyContent: "center",
    borderRadius: 16,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  main: { minHeight: 56, backgroundColor: colors.action },
  // Calm Mode's fills are too alike to tell apart, so there only the main button has one.
  soft: isCalm ? outline(colors.line) : { backgroundColor: colors.accentWash },
  plain: {},
  caution: isCalm ? outline(colors.line) : { backgroundColor: colors.cautionWash },
}));

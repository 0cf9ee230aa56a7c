import { StyleSheet, View, type ViewProps } from "react-native";

import { TARGET_SIZE, themedStyles } from "@/theme/look";

import { AppText } from "./AppText";
import { Tappable } from "./Tappable";

type Props = {
  label: string;
  spokenLabel?: string;
  role?: "checkbox" | "radio" | "button";
  isChosen?: boolean;
  disabled?: boolean;
  onPress(): void;
};

export const Chip = (props: Props) => {
  const { label, spokenLabel, role = "button", isChosen, disabled, onPress } = props;
  const styles = useStyles();
  return (
    <Tappable
      role={role}
      aria-label={spokenLabel}
      disabled={disabled}
      aria-checked={isChosen}
      style={[styles.chip, isChosen && styles.chosen]}
      onPress={() => onPress()}
    >
      <AppText tone={isChosen ? "onAction" : role === "button" ? "accent" : "ink"}>{label}</AppText>
    </Tappable>
  );
};

export const ChipRow = (props: ViewProps) => <View style={layout.row} {...props} />;

const layout = StyleSheet.create({ row: { flexDirection: "row", flexWrap: "wrap", gap: 8 } });

const useStyles = themedStyles((colors) => ({
  chip: {
    minWidth: TARGET_SIZE,
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: 24,
    borderWidth: 1.5,
    borderColor: colors.line,
  },
  chosen: { backgroundColor: colors.action, borderColor: colors.accent },
}));

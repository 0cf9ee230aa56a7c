import type { ReactNode } from "react";
import { Keyboard, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Tappable } from "@/components/ui/Tappable";

import { useInputStyles } from "./FieldFrame";

type Props = {
  label: string;
  text: string;
  /** The text stands in for a value, and must not look like one. */
  isUnset: boolean;
  isOpen?: boolean;
  before?: ReactNode;
  after?: ReactNode;
  onPress(): void;
};

/** Shows a field's value, and opens the system's picker for it. */
export const PickerButton = ({ label, text, isUnset, isOpen, before, after, onPress }: Props) => {
  const styles = useInputStyles();
  return (
    <View style={styles.row}>
      {before}
      <Tappable
        aria-label={`${label}: ${text}`}
        aria-expanded={isOpen}
        style={[styles.box, styles.fill]}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <AppText tone={isUnset ? "quietInk" : isOpen ? "accent" : "ink"}>{text}</AppText>
      </Tappable>
      {after}
    </View>
  );
};

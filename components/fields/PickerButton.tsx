import { Keyboard } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Tappable } from "@/components/ui/Tappable";

import { useInputStyles } from "./FieldFrame";

type Props = { label: string; text: string; isOpen?: boolean; onPress(): void };

/** Shows a field's value, and opens the system's picker for it. */
export const PickerButton = ({ label, text, isOpen, onPress }: Props) => (
  <Tappable
    aria-label={`${label}: ${text}`}
    aria-expanded={isOpen}
    style={useInputStyles().box}
    onPress={() => {
      Keyboard.dismiss();
      onPress();
    }}
  >
    <AppText tone={isOpen ? "accent" : "ink"}>{text}</AppText>
  </Tappable>
);

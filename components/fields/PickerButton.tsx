import { Keyboard } from "react-native";

import { Tappable } from "../Tappable";
import { Words } from "../Words";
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
    <Words tone={isOpen ? "accent" : "ink"}>{text}</Words>
  </Tappable>
);

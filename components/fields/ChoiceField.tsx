import { Picker } from "@react-native-picker/picker";
import { useState } from "react";

import { FieldFrame, useInputStyles } from "./FieldFrame";
import { PickerButton } from "./PickerButton";
import type { ChoiceProps } from "./types";

/** On iOS the picker is a tall wheel, so it is folded away until asked for. */
export const ChoiceField = ({ label, options, value, problem, onChange }: ChoiceProps) => {
  const styles = useInputStyles();
  const [isOpen, setIsOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label ?? "";
  return (
    <FieldFrame label={label} problem={problem}>
      <PickerButton
        label={label}
        text={text}
        isUnset={!value}
        isOpen={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <Picker
          selectedValue={value}
          onValueChange={(chosen) => onChange(chosen)}
          itemStyle={styles.text}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      )}
    </FieldFrame>
  );
};

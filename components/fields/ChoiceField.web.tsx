import { Picker } from "@react-native-picker/picker";

import { useLook } from "@/theme/look";

import { FieldFrame, useInputStyles } from "./FieldFrame";
import type { ChoiceProps } from "./types";

export const ChoiceField = ({ label, options, value, problem, onChange }: ChoiceProps) => {
  const styles = useInputStyles();
  const { colors } = useLook();
  return (
    <FieldFrame label={label} problem={problem}>
      <Picker
        aria-label={label}
        selectedValue={value}
        onValueChange={(chosen) => onChange(chosen)}
        dropdownIconColor={colors.quietInk}
        style={[styles.box, styles.text, !value && styles.unset]}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </FieldFrame>
  );
};

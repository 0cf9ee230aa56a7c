import { Picker } from "@react-native-picker/picker";
import { View } from "react-native";

import { useLook } from "@/theme/look";
import { CALM_TEXT_SCALE, typeStyle } from "@/theme/typeScale";

import { FieldFrame, useInputStyles } from "./FieldFrame";
import type { ChoiceProps } from "./types";

/** Android's picker draws no frame, and takes its text size from each item. */
export const ChoiceField = ({ label, options, value, problem, onChange }: ChoiceProps) => {
  const styles = useInputStyles();
  const { colors, isCalm } = useLook();
  // It applies the system's text scale itself.
  const { fontSize } = typeStyle("body", isCalm ? CALM_TEXT_SCALE : 1);
  return (
    <FieldFrame label={label} problem={problem}>
      <View style={[styles.box, { paddingHorizontal: 0, paddingVertical: 0 }]}>
        <Picker
          accessibilityLabel={label}
          selectedValue={value}
          onValueChange={(chosen) => onChange(chosen)}
          dropdownIconColor={colors.quietInk}
          style={{ color: value ? colors.ink : colors.quietInk }}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} style={{ fontSize }} />
          ))}
        </Picker>
      </View>
    </FieldFrame>
  );
};

import { TextInput, type TextInputProps } from "react-native";

import { useLook } from "@/theme/look";

import { FieldFrame, useInputStyles } from "./FieldFrame";

type Props = TextInputProps & { label: string; problem?: string };

export const TextField = ({ label, problem, ...input }: Props) => {
  const styles = useInputStyles();
  const { colors, scheme } = useLook();
  return (
    <FieldFrame label={label} problem={problem}>
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.quietInk}
        selectionColor={colors.accent}
        autoComplete="off"
        style={[styles.box, styles.text, input.multiline && styles.tall]}
        {...input}
      />
    </FieldFrame>
  );
};

import { TextInput, type TextInputProps } from "react-native";

import { describeCount } from "@/domain/wording";
import { useLook } from "@/theme/look";

import { FieldFrame, useInputStyles } from "./FieldFrame";

type Props = TextInputProps & {
  label: string;
  /** The text is counted as it nears this length. It is not cut there: a paste would lose its end. */
  limit?: number;
  problem?: string;
};

const COUNTED_FROM_SHARE = 0.8;

export const TextField = ({ label, limit, problem, ...input }: Props) => {
  const styles = useInputStyles();
  const { colors, scheme } = useLook();
  const length = input.value?.length ?? 0;
  const count =
    limit && length >= limit * COUNTED_FROM_SHARE
      ? `${describeCount(length)} of ${describeCount(limit)} characters`
      : undefined;
  return (
    <FieldFrame label={label} note={count} problem={problem}>
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        keyboardAppearance={scheme}
        selectionColor={colors.accent}
        autoComplete="off"
        style={[styles.box, styles.text, input.multiline && styles.tall]}
        {...input}
      />
    </FieldFrame>
  );
};

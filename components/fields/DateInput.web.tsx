import { useState, type SyntheticEvent } from "react";
import { View } from "react-native";

import { TARGET_SIZE, useLook } from "@/theme/look";
import { typeStyle } from "@/theme/typeScale";

import { useInputStyles } from "./FieldFrame";
import type { DateInputProps } from "./types";

/** The browser's input cannot wrap its text, so it grows less than other text, and not beside a button. */
const MAX_TEXT_SCALE = 1.1;

export const DateInput = ({ label, withTime, value, before, after, onChange }: DateInputProps) => {
  const styles = useInputStyles();
  const { colors, textScale } = useLook();
  const { fontFamily, fontSize } = typeStyle(
    "body",
    after ? 1 : Math.min(textScale, MAX_TEXT_SCALE),
  );
  // A year passes through 0002 and 0020 while it is typed; the form is only told "not yet".
  const [unfinished, setUnfinished] = useState("");

  const report = ({ currentTarget: input }: SyntheticEvent<HTMLInputElement>) => {
    setUnfinished(input.value);
    const next = input.validity.valid ? input.value || null : "";
    if (next !== value) onChange(next);
  };

  const time = withTime ? "T00:00" : "";
  return (
    <View style={styles.row}>
      {before}
      <input
        type={withTime ? "datetime-local" : "date"}
        aria-label={label}
        min={`1900-01-01${time}`}
        max={`9999-12-31${time}`}
        value={value === "" ? unfinished : (value ?? "")}
        onChange={report}
        onBlur={report}
        style={{
          boxSizing: "border-box",
          flex: 1,
          minWidth: 0,
          minHeight: TARGET_SIZE,
          padding: after ? "8px 2px 8px 10px" : "8px 10px",
          border: `1px solid ${colors.line}`,
          borderRadius: 12,
          background: colors.page,
          color: value === null ? colors.quietInk : colors.ink,
          fontFamily,
          fontSize,
        }}
      />
      {after}
    </View>
  );
};

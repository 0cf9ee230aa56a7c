import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { useLook } from "@/theme/look";

import { PickerButton } from "./PickerButton";
import type { DateInputProps } from "./types";
import { fromPickerDate, toPickerDate } from "./wallClock";

/** iOS: wheels that unfold in place, since a popover over a sheet is small and bright. */
export const DateInput = (props: DateInputProps) => {
  const { label, withTime, value, text, suggest, before, after, onChange } = props;
  const { colors, scheme } = useLook();
  // Where the open wheels stand until there is a value. Opening them changes nothing.
  const [suggestion, setSuggestion] = useState<string | null>(null);
  const isOpen = suggestion !== null;

  return (
    <>
      <PickerButton
        label={label}
        text={text}
        isUnset={value === null}
        isOpen={isOpen}
        before={before}
        after={after}
        onPress={() => setSuggestion(isOpen ? null : suggest())}
      />
      {isOpen && (
        <DateTimePicker
          testID="date-wheels"
          mode={withTime ? "datetime" : "date"}
          display="spinner"
          value={toPickerDate(value ?? suggestion)}
          themeVariant={scheme}
          textColor={colors.ink}
          style={{ alignSelf: "center" }}
          onValueChange={(_, date) => onChange(fromPickerDate(date, withTime))}
        />
      )}
      {/* The wheels report only a turn, so the value that they start at needs a button. */}
      {isOpen && value === null && (
        <Button
          label={`Use this ${withTime ? "time" : "date"}`}
          kind="soft"
          onPress={() => onChange(suggestion)}
        />
      )}
    </>
  );
};

import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";

import { useLook } from "@/theme/look";

import { PickerButton } from "./PickerButton";
import type { DateInputProps } from "./types";
import { fromPickerDate, toPickerDate } from "./wallClock";

/** iOS: wheels that unfold in place, since a popover over a sheet is small and bright. */
export const DateInput = ({ label, withTime, value, text, suggest, onChange }: DateInputProps) => {
  const { colors, scheme } = useLook();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const isOpen = isUnfolded && value !== null;

  const toggle = () => {
    if (value === null) onChange(suggest());
    setIsUnfolded(!isOpen);
  };

  return (
    <>
      <PickerButton label={label} text={text} isOpen={isOpen} onPress={toggle} />
      {isOpen && (
        <DateTimePicker
          testID="date-wheels"
          mode={withTime ? "datetime" : "date"}
          display="spinner"
          value={toPickerDate(value)}
          themeVariant={scheme}
          textColor={colors.ink}
          style={{ alignSelf: "center" }}
          onValueChange={(_, date) => onChange(fromPickerDate(date, withTime))}
        />
      )}
    </>
  );
};

import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";

import { useDeviceCalendar } from "@/hooks/useDeviceCalendar";

import { PickerButton } from "./PickerButton";
import type { DateInputProps } from "./types";
import { fromPickerDate, toPickerDate } from "./wallClock";

/** Android has one dialog for the date and another for the time. */
export const DateInput = (props: DateInputProps) => {
  const { label, withTime, value, text, suggest, before, after, onChange } = props;
  const { uses24Hours } = useDeviceCalendar();

  const open = (mode: "date" | "time", from: Date) =>
    DateTimePickerAndroid.open({
      mode,
      value: from,
      is24Hour: uses24Hours,
      onValueChange: (_, date) =>
        withTime && mode === "date" ? open("time", date) : onChange(fromPickerDate(date, withTime)),
    });

  return (
    <PickerButton
      label={label}
      text={text}
      isUnset={value === null}
      before={before}
      after={after}
      onPress={() => open("date", toPickerDate(value ?? suggest()))}
    />
  );
};

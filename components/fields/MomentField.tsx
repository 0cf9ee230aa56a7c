import { useState } from "react";
import { useWindowDimensions } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { ClearIcon } from "@/components/ui/icons";
import { Note } from "@/components/ui/Note";
import { describeClock, isOnOtherClock, readOnClockOf } from "@/domain/clocks";
import type { Timestamp } from "@/domain/days";
import { describeDate, describeMoment } from "@/domain/wording";
import { useDeviceCalendar } from "@/hooks/useDeviceCalendar";
import { useNow } from "@/store/clock";
import { LARGE_TEXT_SCALE, useLook } from "@/theme/look";

import { DateInput } from "./DateInput";
import { FieldFrame } from "./FieldFrame";

const ONE_ROW_WIDTH = 375;
const LABEL_WIDTH = 40;

type Props = {
  label: string;
  /** A timestamp, or with `dateOnly` a plain date. */
  value: string | null;
  dateOnly?: boolean;
  /** Makes the field optional. It gives the value at which its picker starts. */
  suggest?(): string;
  /** Settles which of the two is meant in the hour that autumn repeats. */
  notBefore?: Timestamp;
  /** Puts a short label in the row of its value, where there is room. */
  isCompact?: boolean;
  problem?: string;
  onChange(value: string | null): void;
};

/** Shows a time as it was written, and reads a changed one on that same clock. */
export const MomentField = (props: Props) => {
  const { label, value, dateOnly, suggest, notBefore, isCompact, problem, onChange } = props;
  const { uses24Hours } = useDeviceCalendar();
  const now = useNow();
  const { width } = useWindowDimensions();
  const { textScale } = useLook();
  const isOneRow = isCompact && textScale < LARGE_TEXT_SCALE && width >= ONE_ROW_WIDTH;
  // A value passes through blanks and other dates while it is typed, and must keep its clock.
  const [edit, setEdit] = useState<{ from: string; to: string | null }>();
  const suggestion = () => suggest?.() || now;
  const original = edit?.to === value ? edit.from : value || suggestion();

  const digitsOf = (text: string) => text.slice(0, dateOnly ? 10 : 16);
  const describe = dateOnly ? describeDate : describeMoment;

  const change = (digits: string | null) => {
    if (digits === (value && digitsOf(value))) return;
    const to = digits && !dateOnly ? readOnClockOf(original, digits, notBefore) : digits;
    setEdit({ from: original, to });
    onChange(to);
  };

  const clock = !dateOnly && isOnOtherClock(original) && describeClock(original);
  return (
    <FieldFrame
      label={isOneRow ? undefined : suggest && !isCompact ? `${label} (optional)` : label}
      note={clock ? `On the clock where it was recorded, ${clock}` : undefined}
      problem={problem}
    >
      <DateInput
        label={label}
        withTime={!dateOnly}
        value={value && digitsOf(value)}
        text={value ? describe(value, uses24Hours) : "Not set"}
        suggest={() => digitsOf(suggestion())}
        before={isOneRow && <Note style={{ width: LABEL_WIDTH * textScale }}>{label}</Note>}
        after={
          suggest &&
          value !== null && (
            <IconButton
              icon={ClearIcon}
              label={`Remove ${label.toLowerCase()}`}
              onPress={() => change(null)}
            />
          )
        }
        onChange={change}
      />
    </FieldFrame>
  );
};

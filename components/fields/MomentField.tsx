import { Button } from "@/components/ui/Button";
import { timestampFromWallClock } from "@/domain/days";
import { describeDate, describeMoment } from "@/domain/wording";
import { useDeviceCalendar } from "@/hooks/useDeviceCalendar";
import { currentTime } from "@/store/clock";

import { DateInput } from "./DateInput";
import { FieldFrame } from "./FieldFrame";

type Props = {
  label: string;
  /** A timestamp, or with `dateOnly` a plain date. */
  value: string | null;
  dateOnly?: boolean;
  /** Makes the field optional. It gives the value at which its picker starts. */
  suggest?(): string;
  problem?: string;
  onChange(value: string | null): void;
};

/** Shows a time as it was written, and reads a changed one in the device's zone on that date. */
export const MomentField = ({ label, value, dateOnly, suggest, problem, onChange }: Props) => {
  const { uses24Hours } = useDeviceCalendar();
  const digitsOf = (text: string) => text.slice(0, dateOnly ? 10 : 16);
  const describe = dateOnly ? describeDate : describeMoment;
  return (
    <FieldFrame label={suggest ? `${label} (optional)` : label} problem={problem}>
      <DateInput
        label={label}
        withTime={!dateOnly}
        value={value && digitsOf(value)}
        text={value ? describe(value, uses24Hours) : "Not set"}
        suggest={() => digitsOf((suggest ?? currentTime)())}
        onChange={(digits) =>
          onChange(digits && !dateOnly ? timestampFromWallClock(digits) : digits)
        }
      />
      {suggest && value !== null && (
        <Button
          label={`Remove ${label.toLowerCase()}`}
          kind="plain"
          style={{ alignSelf: "flex-start", marginLeft: -16 }}
          onPress={() => onChange(null)}
        />
      )}
    </FieldFrame>
  );
};

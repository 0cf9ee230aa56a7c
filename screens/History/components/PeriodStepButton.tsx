import { savePeriodOrAsk } from "@/components/diary/savePeriodOrAsk";
import { Button } from "@/components/ui/Button";
import type { Day } from "@/domain/days";
import { periodStepOn } from "@/domain/periodEntry";
import { describeDay } from "@/domain/wording";
import { usePeriods } from "@/hooks/diary/periods";

type Props = { day: Day };

/** It always asks, because this place is under the thumb whenever she browses or comes back. */
export const PeriodStepButton = ({ day }: Props) => {
  const step = periodStepOn(day, usePeriods());
  if (!step) return null;
  const date = describeDay(day, "D MMMM");
  const [label, question] = step.edited
    ? ["Period ended this day", `Did your period end on ${date}?`]
    : ["Period started this day", `Did a period start on ${date}?`];
  return (
    <Button
      label={label}
      kind="soft"
      testID="period-this-day"
      onPress={() => savePeriodOrAsk(step, { question })}
    />
  );
};

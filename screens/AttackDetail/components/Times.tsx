import { useStore } from "@tanstack/react-form";

import { MomentField } from "@/components/fields/MomentField";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { durationMs, endingNow } from "@/domain/attacks";
import { dayOf } from "@/domain/days";
import type { Problems } from "@/domain/problems";
import { describeDuration, describeLength, describeMomentFrom } from "@/domain/wording";
import { useDeviceCalendar } from "@/hooks/useDeviceCalendar";
import { useNow } from "@/store/clock";

import type { AttackFormApi } from "../useAttackForm";

type Props = { form: AttackFormApi; problems: Problems; openState: "ongoing" | "unended" | "new" };

export const Times = ({ form, problems, openState }: Props) => {
  const { uses24Hours } = useDeviceCalendar();
  const now = useNow();
  const startAt = useStore(form.store, ({ values }) => values.startAt);
  const endAt = useStore(form.store, ({ values }) => values.endAt);

  const summarise = () => {
    if (problems.startAt || problems.endAt) return "When";
    if (endAt) {
      const ended = describeMomentFrom(dayOf(startAt), endAt, uses24Hours);
      const length = describeLength({ startAt, endAt });
      return length ? `Ended ${ended} · lasted ${length}` : `Ended ${ended}`;
    }
    if (openState === "ongoing")
      return `Ongoing for ${describeDuration(durationMs({ startAt, endAt }, now))}`;
    return openState === "unended" ? "When did this attack end?" : "When";
  };

  return (
    <Card>
      <AppText type="heading" role="heading" testID="attack-summary">
        {summarise()}
      </AppText>
      <MomentField
        label="Start"
        value={startAt}
        problem={problems.startAt}
        onChange={(value) => form.setFieldValue("startAt", value ?? "")}
      />
      <MomentField
        label="End"
        value={endAt}
        suggest={() => (openState === "ongoing" ? endingNow(startAt, now) : startAt)}
        problem={problems.endAt}
        onChange={(value) => form.setFieldValue("endAt", value)}
      />
    </Card>
  );
};

import type { ReactNode } from "react";

import { MomentField } from "@/components/fields/MomentField";
import { Card } from "@/components/ui/Card";
import type { Problems } from "@/domain/problems";
import { currentTime } from "@/store/clock";

import type { PeriodFormApi } from "../usePeriodForm";

type Props = {
  /** Each save starts the fields afresh, which folds away an open picker. */
  saveCount?: number;
  form: PeriodFormApi;
  problems: Problems;
  heading?: ReactNode;
  children?: ReactNode;
};

export const PeriodDates = ({ saveCount, form, problems, heading, children }: Props) => (
  <Card>
    {heading}
    <form.Field name="startDate">
      {(field) => (
        <MomentField
          key={saveCount}
          dateOnly
          label="First day"
          value={field.state.value}
          problem={problems.startDate}
          onChange={field.handleChange}
        />
      )}
    </form.Field>
    <form.Field name="endDate">
      {(field) => (
        <MomentField
          key={saveCount}
          dateOnly
          label="Last day"
          value={field.state.value}
          suggest={() => form.state.values.startDate || currentTime()}
          problem={problems.endDate}
          onChange={field.handleChange}
        />
      )}
    </form.Field>
    {children}
  </Card>
);

import { useStore } from "@tanstack/react-form";
import { Fragment, type ReactNode } from "react";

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

export const PeriodDates = ({ saveCount, form, problems, heading, children }: Props) => {
  const { startDate, endDate } = useStore(form.store, ({ values }) => values);
  return (
    <Card>
      {heading}
      <Fragment key={saveCount}>
        <MomentField
          dateOnly
          label="First day"
          value={startDate}
          problem={problems.startDate}
          onChange={(date) => form.setFieldValue("startDate", date)}
        />
        <MomentField
          dateOnly
          label="Last day"
          value={endDate}
          suggest={() => startDate || currentTime()}
          problem={problems.endDate}
          onChange={(date) => form.setFieldValue("endDate", date)}
        />
      </Fragment>
      {children}
    </Card>
  );
};

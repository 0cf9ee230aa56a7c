import { MomentField } from "@/components/fields/MomentField";
import { Card } from "@/components/ui/Card";
import type { Problems } from "@/domain/problems";

import type { PeriodFormApi } from "../usePeriodForm";

type Props = { title?: string; form: PeriodFormApi; problems: Problems };

export const PeriodDates = ({ title, form, problems }: Props) => (
  <Card title={title}>
    <form.Field name="startDate">
      {(field) => (
        <MomentField
          dateOnly
          label="First day"
          value={field.state.value}
          problem={problems.startDate}
          onChange={(date) => field.handleChange(date ?? "")}
        />
      )}
    </form.Field>
    <form.Field name="endDate">
      {(field) => (
        <MomentField
          dateOnly
          label="Last day"
          value={field.state.value}
          suggest={() => form.state.values.startDate}
          problem={problems.endDate}
          onChange={field.handleChange}
        />
      )}
    </form.Field>
  </Card>
);

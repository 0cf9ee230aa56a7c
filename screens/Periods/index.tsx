import { Button } from "@/components/ui/Button";
import { Page } from "@/components/ui/Page";
import { Problem } from "@/components/ui/Problem";
import { BackBar } from "@/components/ui/TitleBar";

import { FormHeading } from "./components/FormHeading";
import { PeriodDates } from "./components/PeriodDates";
import { PeriodList } from "./components/PeriodList";
import { TodayStep } from "./components/TodayStep";
import { usePeriodForm } from "./usePeriodForm";

export const Periods = () => {
  const { form, problems, failure, hasChanges, saved, saveCount, save } = usePeriodForm(null);

  const otherDates = (
    <PeriodDates
      saveCount={saveCount}
      form={form}
      problems={problems}
      heading={<FormHeading saved={saved} />}
    >
      <Problem message={failure} />
      <Button
        label="Save period"
        kind={hasChanges ? "main" : "soft"}
        disabled={!hasChanges}
        testID="save-period"
        onPress={save}
      />
    </PeriodDates>
  );

  return (
    <Page
      header={<BackBar title="Periods" />}
      footer={<TodayStep disabled={hasChanges} />}
      list={<PeriodList header={otherDates} />}
    />
  );
};

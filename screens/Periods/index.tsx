import { useDeferredValue } from "react";
import { FlatList } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { PeriodIcon } from "@/components/ui/icons";
import { Page, panelLayout } from "@/components/ui/Page";
import { Problem } from "@/components/ui/Problem";
import { BackBar } from "@/components/ui/TitleBar";
import { usePeriods } from "@/hooks/diary/periods";

import { FormHeading } from "./components/FormHeading";
import { PeriodDates } from "./components/PeriodDates";
import { PeriodRow } from "./components/PeriodRow";
import { TodayStep } from "./components/TodayStep";
import { usePeriodForm } from "./usePeriodForm";

export const Periods = () => {
  const periods = usePeriods();
  // The rows are drawn just after the rest, so that no tap waits for them.
  const latestFirst = [...useDeferredValue(periods, [])].reverse();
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
      list={
        <FlatList
          data={latestFirst}
          keyExtractor={({ ids }) => ids.join()}
          initialNumToRender={4}
          windowSize={2}
          tabIndex={0}
          contentContainerStyle={[panelLayout.column, panelLayout.cards]}
          ListHeaderComponent={otherDates}
          ListEmptyComponent={
            periods.length > 0 ? null : (
              <EmptyState
                icon={PeriodIcon}
                title="No periods yet"
                detail="Earlier ones count too, if you remember when they began."
              />
            )
          }
          renderItem={({ item: { ids, start, end, uncutEnd }, index }) => (
            <PeriodRow
              id={ids[0]!}
              start={start}
              end={end}
              uncutEnd={uncutEnd}
              nextStart={latestFirst[index - 1]?.start}
            />
          )}
        />
      }
    />
  );
};

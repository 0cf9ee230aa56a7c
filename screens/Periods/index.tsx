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
  const latestFirst = [...periods].reverse();
  const { form, problems, failure, hasChanges, saved, save } = usePeriodForm(null);

  const otherDates = (
    <PeriodDates form={form} problems={problems} heading={<FormHeading saved={saved} />}>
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
          windowSize={3}
          tabIndex={0}
          contentContainerStyle={[panelLayout.column, panelLayout.cards]}
          ListHeaderComponent={otherDates}
          ListEmptyComponent={
            <EmptyState
              icon={PeriodIcon}
              title="No periods yet"
              detail="Earlier ones count too, if you remember when they began."
            />
          }
          renderItem={({ item, index }) => (
            <PeriodRow period={item} nextStart={latestFirst[index - 1]?.start} />
          )}
        />
      }
    />
  );
};

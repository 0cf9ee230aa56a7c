import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { FlatList } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { PeriodIcon } from "@/components/ui/icons";
import { Page, panelLayout } from "@/components/ui/Page";
import { Problem } from "@/components/ui/Problem";
import { TileCard } from "@/components/ui/TileCard";
import { BackBar } from "@/components/ui/TitleBar";
import { counted, describeDay, describeRange } from "@/domain/wording";
import { usePeriods } from "@/hooks/diary/periods";

import { PeriodDates } from "./components/PeriodDates";
import { usePeriodForm } from "./usePeriodForm";

export const Periods = () => {
  const { navigate } = useNavigation();
  const periods = usePeriods();
  const latestFirst = useMemo(() => [...periods].reverse(), [periods]);
  const { form, problems, failure, save } = usePeriodForm(null);

  return (
    <Page
      header={<BackBar title="Periods" />}
      footer={
        <>
          <Problem message={failure} />
          <Button label="Save period" testID="save-period" onPress={save} />
        </>
      }
      list={
        <FlatList
          data={latestFirst}
          keyExtractor={({ ids }) => ids.join()}
          initialNumToRender={6}
          windowSize={3}
          contentContainerStyle={[panelLayout.column, panelLayout.cards]}
          ListHeaderComponent={<PeriodDates title="Log a period" form={form} problems={problems} />}
          ListEmptyComponent={
            <EmptyState
              icon={PeriodIcon}
              title="No periods yet"
              detail="Earlier ones count too, if you remember when they began."
            />
          }
          renderItem={({ item: { ids, start, end } }) => (
            <TileCard
              icon={PeriodIcon}
              wash="periodWash"
              title={end === null ? describeDay(start) : describeRange({ from: start, to: end })}
              detail={end === null ? "No end recorded" : counted(end - start + 1, "day")}
              testID="period"
              onPress={() => navigate("Period", { id: ids[0]! })}
            />
          )}
        />
      }
    />
  );
};

import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { InsightsIcon } from "@/components/ui/icons";
import { Page } from "@/components/ui/Page";
import { TitleBar } from "@/components/ui/TitleBar";
import { useAttackTimes, useMonth } from "@/hooks/diary/insights";
import { useChosenMonth } from "@/hooks/useChosenMonth";
import { useTypicalLengths } from "@/store/preferences";
import { openQuickLog } from "@/store/quickLog";

import { HalfYear } from "./components/HalfYear";
import { MonthFigures } from "./components/MonthFigures";
import { PhaseCard } from "./components/PhaseCard";

export const Insights = () => {
  const { navigate } = useNavigation();
  const typical = useTypicalLengths();
  const attacks = useAttackTimes(typical !== null);
  const { month, present, step } = useChosenMonth();
  const shown = useMonth(month);

  const logFirst = () => {
    navigate("Tabs", { screen: "Today" });
    openQuickLog();
  };

  return (
    <Page header={<TitleBar title="Insights" />}>
      {shown?.firstDays.attack === null && (
        <EmptyState
          icon={InsightsIcon}
          title="No attacks yet"
          detail="Patterns will show here as your diary grows."
        >
          <Button label="Log migraine" kind="soft" onPress={logFirst} />
        </EmptyState>
      )}
      {shown && attacks && typical && <PhaseCard attacks={attacks} typical={typical} />}
      {shown && <MonthFigures shown={shown} onStep={(months) => step(months, present)} />}
      {shown && shown.firstDays.any !== null && (
        <HalfYear lastMonth={shown.month} firstDay={shown.firstDays.any} />
      )}
    </Page>
  );
};

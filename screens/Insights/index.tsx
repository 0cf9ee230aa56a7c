import { useNavigation } from "@react-navigation/native";

import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { InsightsIcon } from "../../components/icons";
import { Page } from "../../components/Page";
import { TitleBar } from "../../components/TitleBar";
import { useDiaryQuery } from "../../hooks/useDiaryQuery";
import { readAttackTimes } from "../../services/database/queries";
import { useTypicalLengths } from "../../store/preferences";
import { openQuickLog } from "../../store/quickLog";
import { Months } from "./components/Months";
import { PhaseCard } from "./components/PhaseCard";

export const Insights = () => {
  const { navigate } = useNavigation();
  const typical = useTypicalLengths();
  const attacks = useDiaryQuery(readAttackTimes);

  const logFirst = () => {
    navigate("Tabs", { screen: "Today" });
    openQuickLog();
  };

  return (
    <Page header={<TitleBar title="Insights" />}>
      {attacks?.length === 0 && (
        <EmptyState
          icon={InsightsIcon}
          title="No attacks yet"
          detail="Patterns will show here as your diary grows."
        >
          <Button label="Log migraine" kind="soft" onPress={logFirst} />
        </EmptyState>
      )}
      {attacks && typical && <PhaseCard attacks={attacks} typical={typical} />}
      <Months />
    </Page>
  );
};

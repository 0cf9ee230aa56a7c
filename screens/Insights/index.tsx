import { Deferred } from "@/components/ui/Deferred";
import { EmptyState } from "@/components/ui/EmptyState";
import { InsightsIcon } from "@/components/ui/icons";
import { Page } from "@/components/ui/Page";
import { TitleBar } from "@/components/ui/TitleBar";
import { useOverview } from "@/hooks/diary/insights";
import { usePeriods } from "@/hooks/diary/periods";

import { Answer } from "./components/Answer";
import { LogMigraine } from "./components/LogMigraine";
import { Months } from "./components/Months";
import { NoAnswer } from "./components/NoAnswer";
import { PhaseCard } from "./components/PhaseCard";
import { PictureCard } from "./components/PictureCard";

const Contents = () => {
  const overview = useOverview();
  const hasPeriods = usePeriods().length > 0;
  if (!overview) return null;

  const { comparison, firstAttack } = overview;
  if (firstAttack === null && !(comparison && hasPeriods)) {
    return (
      <EmptyState
        icon={InsightsIcon}
        title="No attacks yet"
        detail="Patterns will show here as your diary grows."
      >
        <LogMigraine />
      </EmptyState>
    );
  }
  return (
    <>
      {comparison &&
        (comparison.answer ? (
          <Answer comparison={comparison} />
        ) : (
          <NoAnswer comparison={comparison} hasAttacks={firstAttack !== null} />
        ))}
      <Deferred>
        <PictureCard />
        {comparison?.answer && <PhaseCard comparison={comparison} />}
        {firstAttack !== null && <Months firstAttack={firstAttack} />}
      </Deferred>
    </>
  );
};

export const Insights = () => (
  <Page header={<TitleBar title="Insights" />}>
    <Contents />
  </Page>
);

import { useNavigation } from "@react-navigation/native";

import { DamagedDiaryCard } from "@/components/diary/DamagedDiaryCard";
import { ReplacedEdits } from "@/components/diary/ReplacedEdits";
import { SyncQuestionCard } from "@/components/diary/SyncQuestionCard";
import { IconButton } from "@/components/ui/IconButton";
import { ReportIcon, SettingsIcon } from "@/components/ui/icons";
import { Page } from "@/components/ui/Page";
import { TileCard } from "@/components/ui/TileCard";
import { TitleBar } from "@/components/ui/TitleBar";
import { describeDay } from "@/domain/wording";
import { useToday } from "@/store/clock";
import { useTypicalLengths } from "@/store/preferences";
import { LARGE_TEXT_SCALE, useLook } from "@/theme/look";

import { CycleCard } from "./components/CycleCard";
import { InsightsCard } from "./components/InsightsCard";
import { LastWeek } from "./components/LastWeek";
import { LogButton } from "./components/LogButton";
import { MonthCard } from "./components/MonthCard";
import { OngoingCard, useIsCardInPage } from "./components/OngoingCard";
import { UnendedAttacks } from "./components/UnendedAttacks";

export const Today = () => {
  const { navigate } = useNavigation();
  const today = useToday();
  const { textScale, isCalm } = useLook();
  const typical = useTypicalLengths();
  const isCardInPage = useIsCardInPage();

  const attackControls = (
    <>
      <OngoingCard />
      <LogButton />
    </>
  );

  return (
    <Page
      header={
        <TitleBar
          title={describeDay(today, textScale >= LARGE_TEXT_SCALE ? "ddd D MMM" : "ddd D MMMM")}
          right={
            <IconButton icon={SettingsIcon} label="Settings" onPress={() => navigate("Settings")} />
          }
        />
      }
      lead={!isCalm && <LastWeek today={today} />}
      footer={!isCardInPage && attackControls}
    >
      {isCardInPage && attackControls}
      <UnendedAttacks />
      <DamagedDiaryCard />
      <SyncQuestionCard />
      <ReplacedEdits />
      {typical && <CycleCard today={today} typical={typical} />}
      <MonthCard today={today} />
      <InsightsCard />
      <TileCard
        icon={ReportIcon}
        title="Reports"
        detail="A PDF for your doctor"
        onPress={() => navigate("Reports")}
      />
    </Page>
  );
};

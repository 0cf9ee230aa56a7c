import { useNavigation } from "@react-navigation/native";

import { SyncQuestionCard } from "@/components/diary/SyncQuestionCard";
import { IconButton } from "@/components/ui/IconButton";
import { PeriodIcon, ReportIcon, SettingsIcon } from "@/components/ui/icons";
import { Page } from "@/components/ui/Page";
import { TileCard } from "@/components/ui/TileCard";
import { TitleBar } from "@/components/ui/TitleBar";
import { describeDay } from "@/domain/wording";
import { useToday } from "@/store/clock";
import { useTypicalLengths } from "@/store/preferences";
import { LARGE_TEXT_SCALE, useLook } from "@/theme/look";

import { CycleStatus } from "./components/CycleStatus";
import { InsightsCard } from "./components/InsightsCard";
import { LogButton } from "./components/LogButton";
import { MonthCard } from "./components/MonthCard";
import { OpenAttacks } from "./components/OpenAttacks";

export const Today = () => {
  const { navigate } = useNavigation();
  const today = useToday();
  const hasLargeText = useLook().textScale >= LARGE_TEXT_SCALE;
  const typical = useTypicalLengths();
  return (
    <Page
      header={
        <TitleBar
          title={describeDay(today, hasLargeText ? "ddd D MMM" : "ddd D MMMM")}
          right={
            <IconButton icon={SettingsIcon} label="Settings" onPress={() => navigate("Settings")} />
          }
        />
      }
      lead={typical && <CycleStatus today={today} typical={typical} />}
      footer={<LogButton />}
    >
      <OpenAttacks />
      <SyncQuestionCard />
      <MonthCard today={today} />
      {typical && (
        <TileCard
          icon={PeriodIcon}
          wash="periodWash"
          title="Log period"
          onPress={() => navigate("Periods")}
        />
      )}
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

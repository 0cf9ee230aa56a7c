import { useNavigation } from "@react-navigation/native";

import { CycleQuestions } from "@/components/diary/CycleQuestions";
import { DamagedDiaryCard } from "@/components/diary/DamagedDiaryCard";
import { SyncQuestionCard } from "@/components/diary/SyncQuestionCard";
import { Card } from "@/components/ui/Card";
import { OptionLine, ToggleLine } from "@/components/ui/OptionLine";
import { Page } from "@/components/ui/Page";
import { BackBar } from "@/components/ui/TitleBar";
import { setPreferences, usePreferences } from "@/store/preferences";

import { DataCard } from "./components/DataCard";
import { SyncCard } from "./components/SyncCard";

export const Settings = () => {
  const { navigate } = useNavigation();
  const isCalm = usePreferences(({ calmMode }) => calmMode);
  return (
    <Page header={<BackBar title="Settings" />}>
      <Card>
        <ToggleLine
          label="Calm Mode"
          detail="Dim colours and larger text, with no motion or vibration."
          testID="calm-mode"
          value={isCalm}
          onChange={(calmMode) => setPreferences({ calmMode })}
        />
      </Card>
      <Card>
        <CycleQuestions />
      </Card>
      <SyncCard />
      <SyncQuestionCard />
      <Card>
        <OptionLine
          label="Manage lists"
          detail="Symptoms, triggers and medications"
          onPress={() => navigate("Settings", { screen: "Lists" })}
        />
        <OptionLine
          label="About"
          detail="Privacy and disclaimer"
          onPress={() => navigate("Settings", { screen: "About" })}
        />
      </Card>
      <DataCard />
      <DamagedDiaryCard />
    </Page>
  );
};

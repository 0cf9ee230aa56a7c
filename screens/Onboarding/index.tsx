import { useState } from "react";

import { CycleQuestions } from "@/components/diary/CycleQuestions";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Note } from "@/components/ui/Note";
import { Page } from "@/components/ui/Page";
import { TitleBar } from "@/components/ui/TitleBar";
import { DISCLAIMER } from "@/domain/wording";
import { setPreferences } from "@/store/preferences";

import { Greeting } from "./components/Greeting";

export const Onboarding = () => {
  const [hasRead, setHasRead] = useState(false);

  if (!hasRead) {
    return (
      <Page
        key="disclaimer"
        header={<TitleBar title="Welcome" />}
        footer={
          <Button label="Continue" testID="onboarding-continue" onPress={() => setHasRead(true)} />
        }
      >
        <Greeting />
        <Card title="Not medical advice">
          <AppText>{DISCLAIMER}</AppText>
        </Card>
      </Page>
    );
  }

  return (
    <Page
      key="questions"
      header={<TitleBar title="Your cycle" />}
      footer={
        <Button
          label="Start my diary"
          testID="onboarding-finish"
          onPress={() => setPreferences({ onboarded: true })}
        />
      }
    >
      <Card>
        <CycleQuestions />
      </Card>
      <Note>Not sure? Leave these as they are. You can change them in Settings.</Note>
    </Page>
  );
};

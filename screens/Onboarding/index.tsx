import { useState } from "react";

import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { CycleQuestions } from "../../components/CycleQuestions";
import { EmptyState } from "../../components/EmptyState";
import { CalmIcon } from "../../components/icons";
import { Note } from "../../components/Note";
import { Page } from "../../components/Page";
import { TitleBar } from "../../components/TitleBar";
import { Words } from "../../components/Words";
import { DISCLAIMER } from "../../domain/wording";
import { setPreferences } from "../../store/preferences";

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
        <EmptyState
          icon={CalmIcon}
          title="A quiet migraine diary"
          detail="Log an attack in two taps. What you write stays on this device, and in your own iCloud if you sync or back up."
        />
        <Card title="Not medical advice">
          <Words>{DISCLAIMER}</Words>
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

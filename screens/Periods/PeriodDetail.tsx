import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { useState } from "react";

import { Dialog } from "@/components/dialogs/Dialog";
import { ReplacedEdits } from "@/components/diary/ReplacedEdits";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { NoticeIcon } from "@/components/ui/icons";
import { Page } from "@/components/ui/Page";
import { Problem } from "@/components/ui/Problem";
import { BackBar } from "@/components/ui/TitleBar";
import type { PeriodSpan } from "@/domain/periods";
import { deletePeriod, usePeriods } from "@/hooks/diary/periods";
import { showDialog } from "@/store/dialog";
import type { StackRoutes } from "@/types/routes";

import { PeriodDates } from "./components/PeriodDates";
import { usePeriodForm } from "./usePeriodForm";

type Props = NativeStackScreenProps<StackRoutes, "Period">;

const Editor = ({ span }: { span: PeriodSpan }) => {
  const { form, problems, failure, hasChanges, save, leave } = usePeriodForm(span);

  const isCut = span.uncutEnd !== undefined && !hasChanges;

  const askToDelete = () =>
    showDialog(
      <Dialog
        title="Delete this period?"
        message="Your phases will be worked out without it."
        choices={[
          {
            label: "Delete",
            kind: "caution",
            run: () => deletePeriod(span.ids).then(leave),
          },
        ]}
      />,
    );

  return (
    <Page
      header={<BackBar title="Edit period" />}
      footer={
        <>
          <Problem message={failure} />
          <Button label="Save changes" testID="save-period-changes" onPress={save} />
          {/* Below Save, so that a second tap on Save misses "Started today" on the screen behind. */}
          <Button label="Delete period" kind="caution" onPress={askToDelete} />
        </>
      }
    >
      <ReplacedEdits ids={span.ids} />
      <PeriodDates
        form={form}
        problems={isCut ? { endDate: "This runs into the next period." } : problems}
      />
    </Page>
  );
};

export const PeriodDetail = ({ route, navigation }: Props) => {
  const stored = usePeriods().find(({ ids }) => ids.includes(route.params?.id));
  // If another device deletes it, the form stays with what was typed.
  const [first] = useState(stored);
  const span = stored ?? first;
  if (span) return <Editor span={span} />;
  return (
    <Page header={<BackBar title="Edit period" />}>
      <EmptyState icon={NoticeIcon} title="This period has been deleted">
        <Button label="Go back" kind="soft" onPress={navigation.goBack} />
      </EmptyState>
    </Page>
  );
};

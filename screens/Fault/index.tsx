import { DialogHost } from "@/components/dialogs/DialogHost";
import { DamagedDiaryCard } from "@/components/diary/DamagedDiaryCard";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { NoticeIcon } from "@/components/ui/icons";
import { Page } from "@/components/ui/Page";
import { TitleBar } from "@/components/ui/TitleBar";

type Props = { title: string; detail: string; onRetry(): void };

export const Fault = ({ title, detail, onRetry }: Props) => (
  <DialogHost>
    <Page
      header={<TitleBar title="Migraine diary" />}
      footer={<Button label="Try again" onPress={onRetry} />}
    >
      <EmptyState icon={NoticeIcon} title={title} detail={detail} />
      <DamagedDiaryCard />
    </Page>
  </DialogHost>
);

export const UnopenedDiary = ({ cause, onRetry }: { cause: string; onRetry(): void }) => (
  <Fault
    title="Your diary could not be opened"
    detail={`${cause} Nothing has been deleted.`}
    onRetry={onRetry}
  />
);

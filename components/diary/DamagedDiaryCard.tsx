import { Dialog } from "@/components/dialogs/Dialog";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { showDialog } from "@/store/dialog";
import { startNewDiaryFile, useIsDiaryDamaged } from "@/store/launch";

const askToStartAnew = () =>
  showDialog(
    <Dialog
      title="Start a new diary file?"
      message="The damaged file is set aside on this device, and only Delete all data removes it. The new diary starts empty. Entries that are in neither iCloud nor an export will not be in it."
      choices={[
        {
          label: "Set it aside and start anew",
          kind: "caution",
          testID: "set-aside-confirm",
          run: startNewDiaryFile,
        },
      ]}
    />,
  );

/** The way out once any work has found the database damaged. */
export const DamagedDiaryCard = () =>
  useIsDiaryDamaged() && (
    <Card title="The diary’s file is damaged" ground="cautionWash" testID="damaged-diary">
      <AppText type="small">
        You can start a new file, and fill it again with iCloud sync or from a CSV export. The
        damaged one is kept.
      </AppText>
      <Button label="Start a new file" kind="soft" testID="set-aside" onPress={askToStartAnew} />
    </Card>
  );

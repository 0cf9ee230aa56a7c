import { useState } from "react";

import { Dialog } from "@/components/dialogs/Dialog";
import { TextField } from "@/components/fields/TextField";
import { deleteAll } from "@/hooks/diary/sync";
import { removeTemporaryFiles } from "@/services/files/deviceFiles";

type Props = { hasSynced: boolean; onDeleted(): void };

const CONFIRMATION = "DELETE";

const HERE =
  "Every attack, dose, period and list entry is deleted from this device. This can’t be undone.";
const IN_ICLOUD =
  "They are deleted from iCloud and your other devices too. Those keep their copy until this device has synced, so sync must be on.";

export const DeleteAllDialog = ({ hasSynced, onDeleted }: Props) => {
  const [typed, setTyped] = useState("");

  const run = async () => {
    // First, because it frees space, and because a report is the most readable copy.
    removeTemporaryFiles();
    await deleteAll();
    onDeleted();
  };

  return (
    <Dialog
      title="Delete all data?"
      message={hasSynced ? `${HERE} ${IN_ICLOUD}` : `${HERE} This device has never synced.`}
      choices={[
        {
          label: "Delete all data",
          kind: "caution",
          testID: "delete-all-confirm",
          disabled: typed.trim() !== CONFIRMATION,
          run,
        },
      ]}
    >
      <TextField
        label={`Type ${CONFIRMATION} to confirm`}
        testID="delete-all-input"
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
    </Dialog>
  );
};

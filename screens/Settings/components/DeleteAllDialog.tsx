import { useState } from "react";

import { Dialog } from "@/components/dialogs/Dialog";
import { TextField } from "@/components/fields/TextField";
import { deleteAll } from "@/hooks/diary/sync";
import { removeTemporaryFiles } from "@/services/files/deviceFiles";
import { setPreferences, usePreferences } from "@/store/preferences";

type Props = { hasSynced: boolean; onDeleted(): void };

const CONFIRMATION = "DELETE";

const WHAT = "Every attack, dose, period and list entry is deleted";
const FINAL = "This can’t be undone. Earlier backups of this device keep their copy.";

const MESSAGES = {
  syncing: `${WHAT} from this device, from iCloud and from your other devices. They keep their copy until this device has synced, so leave sync on.`,
  syncOff: `${WHAT} from this device only. iCloud and your other devices keep their copy. To delete that too, cancel, turn iCloud sync on, then delete all data.`,
  neverSynced: `${WHAT} from this device only. If iCloud holds a diary from another device, that stays. To delete it too, first sync this device with iCloud, then delete all data.`,
};

export const DeleteAllDialog = ({ hasSynced, onDeleted }: Props) => {
  const [typed, setTyped] = useState("");
  const isSyncOn = usePreferences(({ syncEnabled }) => syncEnabled);
  const state = !hasSynced ? "neverSynced" : isSyncOn ? "syncing" : "syncOff";

  const run = async () => {
    // First, because it frees space, and because a report is the most readable copy.
    removeTemporaryFiles();
    await deleteAll(state === "syncing" ? "everywhere" : "device");
    if (state !== "syncing") setPreferences({ lastSyncAt: null });
    onDeleted();
  };

  return (
    <Dialog
      title={
        state === "syncing" ? "Delete all data everywhere?" : "Delete all data on this device?"
      }
      message={`${MESSAGES[state]} ${FINAL}`}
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

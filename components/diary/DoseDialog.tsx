import { useState } from "react";

import { Dialog } from "@/components/dialogs/Dialog";
import { TextField } from "@/components/fields/TextField";
import { Chip, ChipRow } from "@/components/ui/Chip";
import type { DosePair } from "@/domain/doses";
import { MAX_DOSE_LENGTH, MAX_NAME_LENGTH } from "@/domain/limits";
import { doseSchema } from "@/domain/schemas";
import { tagsToOffer } from "@/domain/tags";
import { useMedicineChange } from "@/hooks/diary/doses";
import { addTag, useTags } from "@/hooks/diary/tags";
import { showDialog } from "@/store/dialog";
import { Refusal } from "@/utils/Refusal";

import { MedicationField } from "./MedicationField";

type Props = { onAdd(pair: DosePair): unknown };

const DoseDialog = ({ onAdd }: Props) => {
  const hasMedicines = tagsToOffer("medication", [], useTags()).length > 0;
  const changeMedicine = useMedicineChange();
  const [pair, setPair] = useState<DosePair>({ medicationId: "", dose: "" });
  // Null while the medicine is chosen from the list.
  const [newName, setNewName] = useState(hasMedicines ? null : "");

  const beginNewMedicine = () => {
    setPair(changeMedicine(pair, ""));
    setNewName("");
  };

  const add = async () => {
    const medicationId = newName === null ? pair.medicationId : await addTag("medication", newName);
    const entered = doseSchema
      .pick({ medicationId: true, dose: true })
      .safeParse({ ...pair, medicationId });
    if (!entered.success) throw new Refusal(entered.error.issues[0]?.message);
    await onAdd(entered.data);
  };

  return (
    <Dialog
      title="What did you take?"
      message={hasMedicines ? undefined : "Next time it will be one tap."}
      isAtFoot
      entry={JSON.stringify([pair, newName])}
      choices={[{ label: "Add dose", kind: "main", testID: "save-dose", run: add }]}
    >
      {newName === null ? (
        <>
          <MedicationField
            medicationId={pair.medicationId}
            onChange={(id) => setPair(changeMedicine(pair, id))}
          />
          <ChipRow>
            <Chip label="+ Add" spokenLabel="Add a medication" onPress={beginNewMedicine} />
          </ChipRow>
        </>
      ) : (
        <TextField
          label="Name"
          value={newName}
          limit={MAX_NAME_LENGTH}
          autoFocus
          autoCorrect={false}
          onChangeText={setNewName}
        />
      )}
      <TextField
        label="Amount (optional)"
        value={pair.dose}
        limit={MAX_DOSE_LENGTH}
        autoCapitalize="none"
        onChangeText={(dose) => setPair({ ...pair, dose })}
      />
    </Dialog>
  );
};

/** For a dose that is none of her usual ones. */
export const askForDose = (onAdd: Props["onAdd"]) => showDialog(<DoseDialog onAdd={onAdd} />);

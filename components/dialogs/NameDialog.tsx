import { useState } from "react";

import { TextField } from "@/components/fields/TextField";
import { MAX_NAME_LENGTH } from "@/domain/limits";
import type { TagKind } from "@/domain/tags";
import { addTag } from "@/hooks/diary/tags";
import { showDialog } from "@/store/dialog";

import { Dialog, type Choice } from "./Dialog";

type Props = {
  title: string;
  initial?: string;
  saveLabel: string;
  otherChoices?(name: string): Choice[];
  onSave(name: string): Promise<unknown>;
};

export const NameDialog = ({ title, initial = "", saveLabel, otherChoices, onSave }: Props) => {
  const [name, setName] = useState(initial);
  const save: Choice = {
    label: saveLabel,
    kind: "main",
    testID: "save-name",
    run: () => onSave(name),
  };
  return (
    <Dialog title={title} entry={name} choices={[save, ...(otherChoices?.(name) ?? [])]}>
      <TextField
        label="Name"
        limit={MAX_NAME_LENGTH}
        value={name}
        onChangeText={setName}
        autoFocus={!initial}
        autoCapitalize="none"
      />
    </Dialog>
  );
};

export const askForNewTag = (kind: TagKind, onAdded?: (id: string) => void) =>
  showDialog(
    <NameDialog
      title={`Add a ${kind}`}
      saveLabel="Add"
      onSave={(name) => addTag(kind, name).then(onAdded)}
    />,
  );

import { View } from "react-native";

import { askForNewTag } from "@/components/dialogs/NameDialog";
import { ChoiceField } from "@/components/fields/ChoiceField";
import { FieldFrame } from "@/components/fields/FieldFrame";
import { MomentField } from "@/components/fields/MomentField";
import { TextField } from "@/components/fields/TextField";
import { Button } from "@/components/ui/Button";
import { Chip, ChipRow } from "@/components/ui/Chip";
import type { DoseDraft } from "@/domain/attackDraft";
import { RELIEF_NAMES } from "@/domain/doses";
import { medicationName, tagsToOffer } from "@/domain/tags";
import { useTags } from "@/hooks/diary/tags";
import { themedStyles } from "@/theme/look";

type Props = {
  dose: DoseDraft;
  problemOf(field: keyof DoseDraft): string | undefined;
  onChange(changes: Partial<DoseDraft>): void;
  onRemove(): void;
};

export const DoseEntry = ({ dose, problemOf, onChange, onRemove }: Props) => {
  const styles = useStyles();
  const tags = useTags();
  const listed = tags.byId.get(dose.medicationId);
  const options = tagsToOffer("medication", [dose.medicationId], tags).map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  if (!listed) {
    const label = dose.medicationId ? medicationName(dose.medicationId, tags) : "Choose…";
    options.unshift({ value: dose.medicationId, label });
  }
  const choose = (medicationId: string) => onChange({ medicationId });

  return (
    <View style={styles.entry} testID="dose">
      <ChoiceField
        label="Medication"
        options={options}
        value={listed?.id ?? dose.medicationId}
        problem={problemOf("medicationId")}
        onChange={choose}
      />
      <ChipRow>
        <Chip
          label="+ Add"
          spokenLabel="Add a medication"
          onPress={() => askForNewTag("medication", choose)}
        />
      </ChipRow>
      <TextField
        label="Dose (optional)"
        placeholder="50 mg"
        value={dose.dose}
        problem={problemOf("dose")}
        onChangeText={(text) => onChange({ dose: text })}
      />
      <MomentField
        label="Time taken"
        value={dose.takenAt}
        problem={problemOf("takenAt")}
        onChange={(takenAt) => onChange({ takenAt: takenAt ?? "" })}
      />
      <FieldFrame label="Relief (optional)">
        <ChipRow role="radiogroup" aria-label="Relief">
          {RELIEF_NAMES.map((name, relief) => (
            <Chip
              key={name}
              role="radio"
              label={name}
              isChosen={dose.relief === relief}
              onPress={() => onChange({ relief: dose.relief === relief ? null : relief })}
            />
          ))}
        </ChipRow>
      </FieldFrame>
      <Button label="Remove this dose" kind="plain" onPress={onRemove} />
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  entry: { gap: 12, paddingBottom: 4, borderBottomWidth: 1, borderBottomColor: colors.line },
}));

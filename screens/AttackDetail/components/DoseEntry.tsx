import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { MedicationField } from "@/components/diary/MedicationField";
import { MomentField } from "@/components/fields/MomentField";
import { TextField } from "@/components/fields/TextField";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Glyph } from "@/components/ui/Glyph";
import { FoldIcon, UnfoldIcon } from "@/components/ui/icons";
import { Note } from "@/components/ui/Note";
import { Segments } from "@/components/ui/Segments";
import { Tappable } from "@/components/ui/Tappable";
import type { DoseDraft } from "@/domain/attackDraft";
import type { Day } from "@/domain/days";
import { RELIEF_NAMES, describeDose } from "@/domain/doses";
import { MAX_DOSE_LENGTH } from "@/domain/limits";
import { describeMomentFrom } from "@/domain/wording";
import { useMedicineChange } from "@/hooks/diary/doses";
import { useTags } from "@/hooks/diary/tags";
import { useDeviceCalendar } from "@/hooks/useDeviceCalendar";

const RELIEF_SEGMENTS = RELIEF_NAMES.map((label, value) => ({
  value,
  label,
  testID: `relief-${value}`,
}));

type FieldsProps = {
  dose: DoseDraft;
  problemOf(field: keyof DoseDraft): string | undefined;
  onChange(changes: Partial<DoseDraft>): void;
  onRemove(): void;
};

const DoseFields = ({ dose, problemOf, onChange, onRemove }: FieldsProps) => {
  const changeMedicine = useMedicineChange();
  return (
    <View style={styles.fields}>
      <MedicationField
        medicationId={dose.medicationId}
        problem={problemOf("medicationId")}
        onChange={(id) => onChange(changeMedicine(dose, id))}
      />
      <TextField
        label="Amount (optional)"
        value={dose.dose}
        limit={MAX_DOSE_LENGTH}
        autoCapitalize="none"
        problem={problemOf("dose")}
        onChangeText={(text) => onChange({ dose: text })}
      />
      <MomentField
        label="Time taken"
        value={dose.takenAt}
        problem={problemOf("takenAt")}
        onChange={(takenAt) => onChange({ takenAt: takenAt ?? "" })}
      />
      <View style={styles.actions}>
        <Button label="Remove this dose" kind="caution" style={styles.shrink} onPress={onRemove} />
        {dose.relief !== null && (
          <Button label="Clear relief" kind="plain" onPress={() => onChange({ relief: null })} />
        )}
      </View>
    </View>
  );
};

type Props = FieldsProps & { attackDay: Day; isStored: boolean };

/** One line and its relief, until it is opened or has a fault. */
export const DoseEntry = ({ attackDay, isStored, ...fields }: Props) => {
  const { dose, problemOf, onChange, onRemove } = fields;
  const name = describeDose(dose, useTags());
  const { uses24Hours } = useDeviceCalendar();
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && (problemOf("takenAt") || problemOf("dose"))) setIsOpen(true);

  return (
    <View testID="dose">
      <View style={styles.line}>
        <Tappable aria-expanded={isOpen} style={styles.opener} onPress={() => setIsOpen(!isOpen)}>
          <View style={styles.words}>
            <AppText type="strong" style={styles.shrink}>
              {name}
            </AppText>
            <Note style={styles.shrink}>
              {dose.takenAt && describeMomentFrom(attackDay, dose.takenAt, uses24Hours)}
            </Note>
          </View>
          <Glyph icon={isOpen ? FoldIcon : UnfoldIcon} tone="quietInk" size={20} />
        </Tappable>
        {!isStored && (
          <Button
            label="Undo"
            spokenLabel={`Undo ${name}`}
            kind="plain"
            testID="undo-dose"
            onPress={onRemove}
          />
        )}
      </View>
      <Segments
        label={`Relief from ${name}`}
        segments={RELIEF_SEGMENTS}
        chosen={dose.relief}
        onChoose={(relief) => onChange({ relief })}
      />
      {isOpen && <DoseFields {...fields} />}
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", marginTop: -8 },
  opener: { flexGrow: 1, flexBasis: 160, flexDirection: "row", alignItems: "center", gap: 8 },
  words: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8 },
  shrink: { flexShrink: 1 },
  fields: { gap: 12, paddingVertical: 12 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});

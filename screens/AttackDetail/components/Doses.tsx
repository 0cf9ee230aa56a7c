import { useStore } from "@tanstack/react-form";

import { DoseChips } from "@/components/diary/DoseChips";
import { askForDose } from "@/components/diary/DoseDialog";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Note } from "@/components/ui/Note";
import type { DoseDraft } from "@/domain/attackDraft";
import { dayOf } from "@/domain/days";
import { afterOthersInMinute, defaultDoseTime, repeatedDose, type DosePair } from "@/domain/doses";
import type { Problems } from "@/domain/problems";
import { newRecordId } from "@/hooks/diary/attacks";
import { useUsualDoses } from "@/hooks/diary/doses";
import { currentTime, useNow } from "@/store/clock";
import { themedStyles } from "@/theme/look";

import type { AttackFormApi } from "../useAttackForm";
import { DoseEntry } from "./DoseEntry";

type Props = {
  form: AttackFormApi;
  storedDoses: DoseDraft[];
  problems: Problems;
  /** A new attack whose length is not yet given, and which is therefore not known to go on. */
  awaitsLength: boolean;
};

export const Doses = ({ form, storedDoses, problems, awaitsLength }: Props) => {
  const styles = useStyles();
  const now = useNow();
  const hasUsual = useUsualDoses().length > 0;
  const doses = useStore(form.store, ({ values }) => values.doses);
  const startAt = useStore(form.store, ({ values }) => values.startAt);
  const endAt = useStore(form.store, ({ values }) => values.endAt);
  const update = (change: (all: DoseDraft[]) => DoseDraft[]) => form.setFieldValue("doses", change);

  const timeAt = (present: string) =>
    defaultDoseTime({ startAt, endAt: awaitsLength ? startAt : endAt }, present);

  const add = (pair: DosePair) => {
    const [id, time] = [newRecordId(), timeAt(currentTime())];
    update((all) => [
      ...all,
      { ...pair, id, takenAt: afterOthersInMinute(time, all), relief: null },
    ]);
  };

  const isStored = (dose: DoseDraft) => storedDoses.some(({ id }) => id === dose.id);

  const isJustAdded = (all: DoseDraft[], pair: DosePair) =>
    !!repeatedDose(
      all.filter((dose) => !isStored(dose)),
      { ...pair, takenAt: timeAt(now) },
    );

  const change = (id: string, changes: Partial<DoseDraft>) =>
    update((all) => {
      const others = all.filter((dose) => dose.id !== id);
      const time = changes.takenAt && { takenAt: afterOthersInMinute(changes.takenAt, others) };
      return all.map((dose) => (dose.id === id ? { ...dose, ...changes, ...time } : dose));
    });

  const entries = (areStored: boolean) =>
    doses.map(
      (dose, index) =>
        isStored(dose) === areStored && (
          <DoseEntry
            key={dose.id}
            dose={dose}
            attackDay={dayOf(startAt)}
            isStored={areStored}
            problemOf={(field) => problems[`doses[${index}].${field}`]}
            onChange={(changes) => change(dose.id, changes)}
            onRemove={() => update((all) => all.filter(({ id }) => id !== dose.id))}
          />
        ),
    );

  // New doses go below the chips, so that the chips stay under her thumb.
  return (
    <Card title={doses.length > 0 ? "Medication and relief" : "Medication"}>
      {entries(true)}
      {hasUsual && <Note style={doses.some(isStored) && styles.apart}>Add a dose</Note>}
      <DoseChips
        isJustTaken={(pair) => isJustAdded(doses, pair)}
        onTake={(pair) => isJustAdded(form.state.values.doses, pair) || add(pair)}
        onAddFirst={() => askForDose(add)}
      />
      {entries(false)}
      {hasUsual && (
        <Button label="Other dose" kind="soft" testID="add-dose" onPress={() => askForDose(add)} />
      )}
    </Card>
  );
};

const useStyles = themedStyles((colors) => ({
  apart: { marginTop: 4, paddingTop: 12, borderTopWidth: 1, borderTopColor: colors.line },
}));

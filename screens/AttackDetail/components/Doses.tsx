import { useStore } from "@tanstack/react-form";

import { askForNewTag } from "@/components/dialogs/NameDialog";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import type { DoseDraft } from "@/domain/attackDraft";
import type { Problems } from "@/domain/problems";
import { tagsToOffer } from "@/domain/tags";
import { newRecordId } from "@/hooks/diary/attacks";
import { useTags } from "@/hooks/diary/tags";
import { currentTime } from "@/store/clock";

import type { AttackFormApi } from "../useAttackForm";
import { DoseEntry } from "./DoseEntry";

type Props = { form: AttackFormApi; problems: Problems; isOngoing: boolean };

export const Doses = ({ form, problems, isOngoing }: Props) => {
  const doses = useStore(form.store, ({ values }) => values.doses);
  const tags = useTags();
  const update = (change: (all: DoseDraft[]) => DoseDraft[]) => form.setFieldValue("doses", change);

  const addDose = (medicationId: string) => {
    const { startAt, endAt } = form.state.values;
    const takenAt = isOngoing && endAt === null ? currentTime() : startAt;
    const id = newRecordId();
    update((all) => [...all, { id, medicationId, dose: "", takenAt, relief: null }]);
  };

  // A medicine is filled in only where there is no other that it could be.
  const begin = () => {
    const [first, second] = tagsToOffer("medication", [], tags);
    if (first) addDose(second ? "" : first.id);
    else askForNewTag("medication", addDose);
  };

  return (
    <Card title="Medication">
      {doses.map((dose, index) => (
        <DoseEntry
          key={dose.id}
          dose={dose}
          problemOf={(field) => problems[`doses[${index}].${field}`]}
          onChange={(changes) =>
            update((all) =>
              all.map((each) => (each.id === dose.id ? { ...each, ...changes } : each)),
            )
          }
          onRemove={() => update((all) => all.filter(({ id }) => id !== dose.id))}
        />
      ))}
      <Button label="+ Add a dose" kind="soft" testID="add-dose" onPress={begin} />
    </Card>
  );
};

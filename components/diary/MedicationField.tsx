import { ChoiceField } from "@/components/fields/ChoiceField";
import { medicationName, tagsToOffer } from "@/domain/tags";
import { useTags } from "@/hooks/diary/tags";

type Props = { medicationId: string; problem?: string; onChange(medicationId: string): void };

export const MedicationField = ({ medicationId, problem, onChange }: Props) => {
  const tags = useTags();
  const listed = tags.byId.get(medicationId);
  const offered = tagsToOffer("medication", [medicationId], tags).map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  const unlisted = {
    value: medicationId,
    label: medicationId ? medicationName(medicationId, tags) : "Choose…",
  };
  return (
    <ChoiceField
      label="Medication"
      options={listed ? offered : [unlisted, ...offered]}
      value={listed?.id ?? medicationId}
      problem={problem}
      onChange={onChange}
    />
  );
};

import { askForNewTag } from "@/components/dialogs/NameDialog";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { type TagKind, tagsToOffer } from "@/domain/tags";
import { useTags } from "@/hooks/diary/tags";

type Props = {
  kind: TagKind;
  chosenIds: string[];
  /** An archived tag that the attack came with stays on offer, so that a slip can be undone. */
  keptIds: string[];
  onChange(update: (ids: string[]) => string[]): void;
};

export const TagChips = ({ kind, chosenIds, keptIds, onChange }: Props) => {
  const tags = useTags();
  const choose = (id: string) => onChange((ids) => (ids.includes(id) ? ids : [...ids, id]));
  return (
    <ChipRow>
      {tagsToOffer(kind, [...keptIds, ...chosenIds], tags).map((tag) => {
        const isChosen = tag.ids.some((id) => chosenIds.includes(id));
        const drop = () => onChange((ids) => ids.filter((id) => !tag.ids.includes(id)));
        return (
          <Chip
            key={tag.id}
            role="checkbox"
            label={tag.name}
            isChosen={isChosen}
            onPress={isChosen ? drop : () => choose(tag.id)}
          />
        );
      })}
      <Chip
        label="+ Add"
        spokenLabel={`Add a ${kind}`}
        onPress={() => askForNewTag(kind, choose)}
      />
    </ChipRow>
  );
};

import { useStore } from "@tanstack/react-form";

import { askForNewTag } from "@/components/dialogs/NameDialog";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { type ListedTag, type TagKind, tagsToOffer } from "@/domain/tags";
import { useTags } from "@/hooks/diary/tags";

import type { AttackFormApi } from "../useAttackForm";

type Update = (ids: string[]) => string[];

const adding = (id: string) => (ids: string[]) => (ids.includes(id) ? ids : [...ids, id]);

type ChipProps = { tag: ListedTag; isChosen: boolean; onChange(update: Update): void };

/** A component of its own, so that a tap redraws one chip and not the whole row. */
const TagChip = ({ tag, isChosen, onChange }: ChipProps) => {
  const dropping = (ids: string[]) => ids.filter((id) => !tag.ids.includes(id));
  return (
    <Chip
      role="checkbox"
      label={tag.name}
      isChosen={isChosen}
      onPress={() => onChange(isChosen ? dropping : adding(tag.id))}
    />
  );
};

type Props = {
  form: AttackFormApi;
  name: "symptomIds" | "triggerIds";
  kind: TagKind;
  /** An archived tag that the attack came with stays on offer, so that a slip can be undone. */
  keptIds: string[];
};

export const TagChips = ({ form, name, kind, keptIds }: Props) => {
  const tags = useTags();
  const chosenIds = useStore(form.store, ({ values }) => values[name]);
  const onChange = (update: Update) => form.setFieldValue(name, update);
  return (
    <ChipRow>
      {tagsToOffer(kind, [...keptIds, ...chosenIds], tags).map((tag) => (
        <TagChip
          key={tag.id}
          tag={tag}
          isChosen={tag.ids.some((id) => chosenIds.includes(id))}
          onChange={onChange}
        />
      ))}
      <Chip
        label="+ Add"
        spokenLabel={`Add a ${kind}`}
        onPress={() => askForNewTag(kind, (id) => onChange(adding(id)))}
      />
    </ChipRow>
  );
};

import { useState } from "react";

import { NameDialog, askForNewTag } from "@/components/dialogs/NameDialog";
import { ReplacedEdits } from "@/components/diary/ReplacedEdits";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { CardList } from "@/components/ui/CardList";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { EmptyState } from "@/components/ui/EmptyState";
import { CalmIcon } from "@/components/ui/icons";
import { OptionLine } from "@/components/ui/OptionLine";
import { Page } from "@/components/ui/Page";
import { BackBar } from "@/components/ui/TitleBar";
import { TAG_KINDS, type TagKind, type ListedTag } from "@/domain/tags";
import { renameTag, setTagArchived, useTags } from "@/hooks/diary/tags";
import { showDialog } from "@/store/dialog";

const LIST_NAMES = { symptom: "Symptoms", trigger: "Triggers", medication: "Medications" };

const edit = (tag: ListedTag) =>
  showDialog(
    <NameDialog
      title={`Edit ${tag.kind}`}
      initial={tag.name}
      saveLabel="Rename"
      onSave={(name) => renameTag(tag, name)}
      otherChoices={(name) => [
        {
          label: tag.archived ? "Restore" : "Archive",
          run: () => setTagArchived(tag, !tag.archived, name),
        },
      ]}
    />,
  );

export const Lists = () => {
  const [kind, setKind] = useState<TagKind>("symptom");
  const tags = useTags().all.filter((tag) => tag.kind === kind);
  return (
    <Page
      header={<BackBar title="Lists" />}
      footer={<Button label={`Add a ${kind}`} onPress={() => askForNewTag(kind)} />}
      list={
        <CardList
          data={[
            ...tags.filter(({ archived }) => !archived),
            ...tags.filter(({ archived }) => archived),
          ]}
          windowSize={3}
          ListHeaderComponent={
            <>
              <ChipRow role="radiogroup" aria-label="List">
                {TAG_KINDS.map((each) => (
                  <Chip
                    key={each}
                    role="radio"
                    label={LIST_NAMES[each]}
                    isChosen={each === kind}
                    onPress={() => setKind(each)}
                  />
                ))}
              </ChipRow>
              <ReplacedEdits ids={tags.flatMap(({ ids }) => ids)} />
            </>
          }
          ListEmptyComponent={<EmptyState icon={CalmIcon} title="Nothing on this list yet" />}
          renderItem={({ item }) => (
            <Card>
              <OptionLine
                label={item.name}
                detail={item.archived ? "Archived: stays on old attacks" : undefined}
                onPress={() => edit(item)}
              />
            </Card>
          )}
        />
      }
    />
  );
};

import { useState } from "react";

import { Card } from "@/components/ui/Card";
import { OptionLine } from "@/components/ui/OptionLine";
import { useReplacedEdits } from "@/hooks/diary/sync";
import { usePreferences } from "@/store/preferences";

import { ReplacedEditCard } from "./ReplacedEditCard";

/** Without `ids`, those of the whole diary. An attack's id stands for its doses too. */
type Props = { ids?: readonly string[] };

/** The values that lost to another device's edit, one at a time and the latest first. */
export const ReplacedEdits = ({ ids }: Props) => {
  const showsPeriods = usePreferences(({ cycleTracking }) => cycleTracking);
  const [last, setLast] = useState<{ answer: "restore" | "dismiss"; recordId: string }>();
  const edits = useReplacedEdits().filter(
    ({ kind, recordId, current }) =>
      (showsPeriods || kind !== "period") &&
      (ids?.some((id) => id === recordId || id === current.attackId) ?? true),
  );
  const edit = edits.at(-1);
  if (!edit) return null;

  const title = edits.length > 1 ? `${edits.length} edits were replaced` : "An edit was replaced";
  // The next one waits to be opened, so that a second tap on Dismiss cannot throw it away unread.
  if (last?.answer === "dismiss") {
    return (
      <Card ground="cautionWash">
        <OptionLine label={title} onPress={() => setLast(undefined)} />
      </Card>
    );
  }
  return (
    <ReplacedEditCard
      edit={edit}
      title={title}
      followsRestore={last?.recordId === edit.recordId}
      onAnswer={(answer) =>
        setLast(
          answer === "restore" || edits.length > 1
            ? { answer, recordId: edit.recordId }
            : undefined,
        )
      }
    />
  );
};

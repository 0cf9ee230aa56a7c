import { useState } from "react";

import { Dialog } from "@/components/dialogs/Dialog";
import { MomentField } from "@/components/fields/MomentField";
import type { AttackDraft } from "@/domain/attackDraft";
import { endingNow } from "@/domain/attacks";
import type { Timestamp } from "@/domain/days";
import { entryProblems } from "@/domain/problems";
import type { Attack } from "@/domain/records";
import { describeMoment } from "@/domain/wording";
import { AnotherIsOpen, addAttack } from "@/hooks/diary/attacks";
import { useDeviceCalendar } from "@/hooks/useDeviceCalendar";
import { currentTime, useNow } from "@/store/clock";
import { showDialog } from "@/store/dialog";

type EndProps = { ongoing: Attack; onEnd(endAt?: Timestamp): Promise<void> };

const EndDialog = ({ ongoing, onEnd }: EndProps) => {
  const [endAt, setEndAt] = useState(() => endingNow(ongoing.startAt, currentTime()));
  const problem = entryProblems("attack", { ...ongoing, endAt }, useNow(), { endAt }).endAt;
  return (
    <Dialog
      title="When did it end?"
      choices={[
        {
          label: "End it and save the new one",
          kind: "main",
          disabled: !!problem,
          run: () => onEnd(endAt),
        },
      ]}
    >
      <MomentField
        label="End"
        value={endAt}
        onChange={(value) => setEndAt(value ?? "")}
        problem={problem}
      />
    </Dialog>
  );
};

const OpenAttackDialog = ({ onKeep, ...props }: EndProps & { onKeep(): void }) => {
  const { uses24Hours } = useDeviceCalendar();
  return (
    <Dialog
      title="An attack is still open"
      message={`It started on ${describeMoment(props.ongoing.startAt, uses24Hours)}. End it before the new one is saved?`}
      choices={[
        { label: "End it now", kind: "main", run: () => props.onEnd() },
        { label: "Choose its end", run: () => showDialog(<EndDialog {...props} />) },
        { label: "Keep it and open it", run: onKeep },
      ]}
    />
  );
};

type Outcomes = { onSaved(id: string): void; onOpenOther(id: string): void };

/** Saves a new attack, asking first if another is open. The caller's form stays as it is meanwhile. */
export const addAttackOrAsk = async (draft: AttackDraft, { onSaved, onOpenOther }: Outcomes) => {
  try {
    onSaved(await addAttack(draft));
  } catch (error) {
    if (!(error instanceof AnotherIsOpen)) throw error;
    const { id } = error.ongoing;
    showDialog(
      <OpenAttackDialog
        ongoing={error.ongoing}
        onEnd={(endAt) => addAttack(draft, { id, endAt }).then(onSaved)}
        onKeep={() => onOpenOther(id)}
      />,
    );
  }
};

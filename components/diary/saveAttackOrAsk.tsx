import { useState } from "react";

import { Dialog } from "@/components/dialogs/Dialog";
import { MomentField } from "@/components/fields/MomentField";
import { endingBefore } from "@/domain/attacks";
import { dayOf, type Timestamp } from "@/domain/days";
import { entryProblems } from "@/domain/problems";
import type { Attack } from "@/domain/records";
import { describeMoment, describeMomentFrom } from "@/domain/wording";
import { AnotherIsOpen, type Ending } from "@/hooks/diary/attacks";
import { useDeviceCalendar } from "@/hooks/useDeviceCalendar";
import { currentTime, useNow } from "@/store/clock";
import { showDialog } from "@/store/dialog";

type EndProps = { ongoing: Attack; offeredEnd: Timestamp; onEnd(endAt: Timestamp): Promise<void> };

const EndDialog = ({ ongoing, offeredEnd, onEnd }: EndProps) => {
  const [endAt, setEndAt] = useState(offeredEnd);
  const problem = entryProblems("attack", { ...ongoing, endAt }, useNow(), { endAt }).endAt;
  return (
    <Dialog
      title="When did it end?"
      entry={endAt}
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
        notBefore={ongoing.startAt}
        onChange={(value) => setEndAt(value ?? "")}
        problem={problem}
      />
    </Dialog>
  );
};

const OpenAttackDialog = ({ onKeep, ...props }: EndProps & { onKeep(): void }) => {
  const { ongoing, offeredEnd, onEnd } = props;
  const { uses24Hours } = useDeviceCalendar();
  const now = useNow();
  const when =
    offeredEnd === now ? "now" : `at ${describeMomentFrom(dayOf(now), offeredEnd, uses24Hours)}`;
  return (
    <Dialog
      title="An attack is still open"
      message={`It started on ${describeMoment(ongoing.startAt, uses24Hours)}. End it before this one is saved?`}
      choices={[
        { label: `End it ${when}`, kind: "main", run: () => onEnd(offeredEnd) },
        { label: "Choose its end", run: () => showDialog(<EndDialog {...props} />) },
        { label: "Keep it and open it", run: onKeep },
      ]}
    />
  );
};

type Saving = {
  startAt: Timestamp;
  /** `first` is the ongoing attack, to be ended in the same transaction. */
  save(first?: Ending): Promise<void>;
  onOpenOther(id: string): void;
};

/** Saves an attack, asking first if another is ongoing. The caller's form stays as it is meanwhile. */
export const saveAttackOrAsk = async ({ startAt, save, onOpenOther }: Saving) => {
  try {
    await save();
  } catch (error) {
    if (!(error instanceof AnotherIsOpen)) throw error;
    const { ongoing } = error;
    showDialog(
      <OpenAttackDialog
        ongoing={ongoing}
        offeredEnd={endingBefore(ongoing, startAt, currentTime())}
        onEnd={(endAt) => save({ id: ongoing.id, endAt })}
        onKeep={() => onOpenOther(ongoing.id)}
      />,
    );
  }
};

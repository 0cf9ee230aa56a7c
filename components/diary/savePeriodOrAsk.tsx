import { Dialog } from "@/components/dialogs/Dialog";
import { isUnusuallyLong, planPeriodSave, type PeriodEntry } from "@/domain/periodEntry";
import type { PeriodDays } from "@/domain/periods";
import { describePeriod, describePeriodLength } from "@/domain/periodWording";
import { addPeriod, currentPeriods, updatePeriod } from "@/hooks/diary/periods";
import { feelSaved } from "@/hooks/haptics";
import { showDialog } from "@/store/dialog";
import { usePreferences } from "@/store/preferences";

type Options = {
  /** Asks this even where the dates raise no question of their own. */
  question?: string;
  onSaved?(period: PeriodDays, wasAsked: boolean): void;
};

const describeOutcome = (period: PeriodDays) =>
  `${describePeriod(period)} (${describePeriodLength(period).toLowerCase()})`;

/** Saves at once, or first names the dates where the entry joins another period or is very long. */
export const savePeriodOrAsk = async (entry: PeriodEntry, { question, onSaved }: Options) => {
  const { typicalPeriodLen } = usePreferences.getState();
  const { period, isJoined, write } = planPeriodSave(entry, currentPeriods(), typicalPeriodLen);

  const save = async (wasAsked: boolean) => {
    const { ids, fields, changes } = write;
    await (ids.length > 0 ? updatePeriod(ids, fields, changes) : addPeriod(fields));
    feelSaved();
    onSaved?.(period, wasAsked);
  };

  const ask = (title: string, message: string, label = "Save period") =>
    showDialog(
      <Dialog
        title={title}
        message={message}
        choices={[{ label, kind: "main", testID: "confirm-period", run: () => save(true) }]}
      />,
    );

  const outcome = describeOutcome(period);
  if (isJoined) {
    const message = `It is so close to a logged period that the two will be saved as one:\n${outcome}`;
    return ask("Is this the same period?", message, "Extend that period");
  }
  const title = isUnusuallyLong(period) ? "Did this period last that long?" : question;
  return title ? ask(title, `This period will be saved:\n${outcome}`) : save(false);
};

import { timestampAt } from "@/domain/days";
import {
  DOSE_TOO_FAR,
  afterOthersInMinute,
  isNearAttack,
  repeatedDose,
  type DosePair,
} from "@/domain/doses";
import type { DiaryDatabase } from "@/services/database/DiaryDatabase";
import { Refusal } from "@/utils/Refusal";

import { deleteRecords, editRecords } from "./edits";

/** Records a dose as taken now, and returns its id. A second tap finds the first one's dose. */
export const takeDose = (database: DiaryDatabase, attackId: string, pair: DosePair) => {
  // Read before the wait in the queue, during which the phone may go to sleep.
  const now = timestampAt(database.host.now());
  return database.write((transaction) =>
    editRecords(transaction, [attackId], (editor) => {
      const [attack] = editor.records("attack");
      const doses = editor.records("dose");
      if (!attack) throw new Refusal("This attack has been deleted.");
      if (!isNearAttack(now, attack, now)) throw new Refusal(DOSE_TOO_FAR);
      const dose = { ...pair, attackId, takenAt: afterOthersInMinute(now, doses), relief: null };
      return repeatedDose(doses, dose)?.id ?? editor.create("dose", dose);
    }),
  );
};

export const deleteDose = (database: DiaryDatabase, id: string) =>
  database.write((transaction) => deleteRecords(transaction, [id]));

import { usualDoses, withMedicine, type DosePair } from "@/domain/doses";
import * as writes from "@/services/database/diary/doseWrites";
import { useDiary } from "@/store/diary";

import { onDiary } from "./onDiary";
import { useTags } from "./tags";

const useDosePairs = () => useDiary(({ dosePairs }) => dosePairs);

export const useUsualDoses = () => {
  const pairs = useDosePairs();
  const tags = useTags();
  return usualDoses(pairs, tags);
};

/** Gives a dose another medicine, and the amount that goes with it. */
export const useMedicineChange = () => {
  const pairs = useDosePairs();
  const tags = useTags();
  return (dose: DosePair, medicationId: string) => withMedicine(dose, medicationId, pairs, tags);
};

/** The doses of a recent attack, in the order taken. */
export const useRecentDoses = (attackId: string) => {
  const doses = useDiary(({ recentDoses }) => recentDoses);
  return doses.filter((dose) => dose.attackId === attackId);
};

export const takeDose = onDiary(writes.takeDose);
export const deleteDose = onDiary(writes.deleteDose);

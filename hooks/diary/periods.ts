import * as writes from "@/services/database/diary/periodWrites";
import { useDiary } from "@/store/diary";

import { onDiary } from "./onDiary";

/** Every period, earliest first. */
export const usePeriods = () => useDiary(({ periods }) => periods);
/** For handlers, which need the periods as they are at that moment. */
export const currentPeriods = () => useDiary.getState().periods;

export const addPeriod = onDiary(writes.addPeriod);
export const updatePeriod = onDiary(writes.updatePeriod);
export const deletePeriod = onDiary(writes.deletePeriod);

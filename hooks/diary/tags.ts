import * as writes from "@/services/database/diary/tagWrites";
import { useDiary } from "@/store/diary";

import { onDiary } from "./onDiary";

export const useTags = () => useDiary(({ tags }) => tags);

export const addTag = onDiary(writes.addTag);
export const renameTag = onDiary(writes.renameTag);
export const setTagArchived = onDiary(writes.setTagArchived);

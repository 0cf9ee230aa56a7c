import { exportZip } from "@/services/csv/exportZip";
import { importFile } from "@/services/csv/importFile";
import { readDiary } from "@/services/database/diary/queries";

import { onDiary } from "./onDiary";

export { describeSummary } from "@/services/csv/importFile";
export type { OlderRows } from "@/services/database/diary/importRecords";

export const exportDiary = onDiary(async (database) => exportZip(await database.read(readDiary)));
export const importIntoDiary = onDiary(importFile);

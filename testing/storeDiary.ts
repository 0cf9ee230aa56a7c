import { RECORD_KINDS, RECORD_TABLE, type Diary } from "@/domain/records";
import { importRecords } from "@/services/database/diary/importRecords";
import type { DiaryDatabase } from "@/services/database/DiaryDatabase";

/** Writes a diary's records with their own ids and stamps. */
export const storeDiary = (database: DiaryDatabase, diary: Partial<Diary>) => {
  const records = RECORD_KINDS.flatMap((kind) =>
    (diary[RECORD_TABLE[kind].list] ?? []).map(({ id, updatedAt, ...data }) => ({
      id,
      kind,
      updatedAt,
      data,
    })),
  );
  return importRecords(database, records, "refill");
};

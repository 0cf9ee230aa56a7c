import type { Diary } from "@/domain/records";
import { importRecords } from "@/services/database/diary/importRecords";
import type { DiaryDatabase } from "@/services/database/DiaryDatabase";

/** Writes a diary's records with their own ids and stamps. */
export const storeDiary = (database: DiaryDatabase, diary: Partial<Diary>) => {
  const { tags = [], attacks = [], doses = [], periods = [] } = diary;
  const lists = [
    ["tag", tags],
    ["attack", attacks],
    ["dose", doses],
    ["period", periods],
  ] as const;
  const records = lists.flatMap(([kind, rows]) =>
    rows.map(({ id, updatedAt, ...data }) => ({ id, kind, updatedAt, data })),
  );
  return importRecords(database, records, "keep");
};

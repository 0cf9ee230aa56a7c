import type { PeriodFields } from "@/domain/records";
import type { DiaryDatabase } from "@/services/database/DiaryDatabase";

import { createRecord, deleteRecords, writeFields } from "./edits";

export const addPeriod = (database: DiaryDatabase, fields: PeriodFields) =>
  database.write((transaction) => createRecord(transaction, "period", fields));

/** `ids` are the rows that read as one period. An edit goes to them all, so they stay one. */
export const updatePeriod = (
  database: DiaryDatabase,
  ids: readonly string[],
  fields: PeriodFields,
  changes: Partial<PeriodFields> = fields,
) =>
  database.write(async (transaction) => {
    for (const id of ids) {
      // Members differ from one another, so only a lone row can take part of the dates.
      await writeFields(transaction, "period", id, ids.length > 1 ? fields : changes, fields);
    }
  });

export const deletePeriod = (database: DiaryDatabase, ids: readonly string[]) =>
  database.write((transaction) => deleteRecords(transaction, ids));

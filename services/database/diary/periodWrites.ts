import type { PeriodFields } from "@/domain/records";
import type { DiaryDatabase } from "@/services/database/DiaryDatabase";

import { createRecord, deleteRecords, editRecords } from "./edits";

export const addPeriod = (database: DiaryDatabase, fields: PeriodFields) =>
  database.write((transaction) => createRecord(transaction, "period", fields));

/** `ids` are the rows that read as one period. An edit goes to them all, so they stay one. */
export const updatePeriod = (
  database: DiaryDatabase,
  ids: readonly string[],
  fields: PeriodFields,
  changes: Partial<PeriodFields> = fields,
) =>
  database.write((transaction) =>
    editRecords(transaction, ids, (editor) => {
      // Members differ from one another, so only a lone row can take part of the dates.
      for (const id of ids) editor.write("period", id, ids.length > 1 ? fields : changes, fields);
    }),
  );

export const deletePeriod = (database: DiaryDatabase, ids: readonly string[]) =>
  database.write((transaction) => deleteRecords(transaction, ids));

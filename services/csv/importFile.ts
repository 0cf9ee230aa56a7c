import { timestampAt } from "@/domain/days";
import { counted } from "@/domain/wording";
import {
  countOlderRows,
  importRecords,
  type OlderRows,
} from "@/services/database/diary/importRecords";
import { readDiary } from "@/services/database/diary/queries";
import type { DiaryDatabase } from "@/services/database/DiaryDatabase";
import { Refusal } from "@/utils/Refusal";
import { reportFault } from "@/utils/reportFault";

import { ImportPlanner, type SkippedRow } from "./ImportPlanner";
import { readTables } from "./readTables";
import { unpack, type PickedFile } from "./unpack";

export type ImportSummary = {
  imported: number;
  skipped: SkippedRow[];
  /** Rows for which the app's newer version was kept. */
  keptNewer: number;
  withoutEnd: number;
};

export type ImportDialogue = {
  /** Asked at most once, before anything is written. Null calls the import off. */
  askAboutOlderRows(count: number): Promise<OlderRows | null>;
  onProgress?(share: number): void;
};

/** Rejects with a `Refusal` that names the cause. Null means that the user called it off. */
export const importFile = async (
  database: DiaryDatabase,
  file: PickedFile,
  { askAboutOlderRows, onProgress }: ImportDialogue,
): Promise<ImportSummary | null> => {
  const tables = await readTables(await unpack(file));
  // Each row is passed twice: to check it, and to write it.
  const steps = 2 * tables.reduce((sum, { rows }) => sum + rows.length, 0);
  let stepsDone = 0;
  const advance = (rows: number) => onProgress?.(Math.min(1, (stepsDone += rows) / steps));

  const { now, newId } = database.host;
  const planner = new ImportPlanner(await database.read(readDiary), timestampAt(now()), newId);
  const plans = await planner.plan(tables, advance);
  const rows = plans.flatMap((plan) => plan.rows);

  const older = await database.read((sql) => countOlderRows(sql, rows));
  const olderRows = older > 0 ? await askAboutOlderRows(older) : "keep";
  if (olderRows === null) return null;

  let written = 0;
  for (const plan of plans) {
    try {
      await importRecords(database, [...plan.newTags, ...plan.rows], olderRows, advance);
    } catch (error) {
      reportFault("import", error);
      throw new Refusal(
        `The import stopped after ${counted(written, "row")}, because this device could not store more. Free some space and import the file again; nothing will be added twice.`,
      );
    }
    written += plan.rows.length;
  }
  const keptNewer = olderRows === "keep" ? older : 0;
  return {
    imported: written - keptNewer,
    skipped: planner.skipped,
    keptNewer,
    withoutEnd: rows.filter(({ kind, data }) => kind === "attack" && data.endAt === null).length,
  };
};

export const describeSummary = ({ imported, skipped, keptNewer, withoutEnd }: ImportSummary) => ({
  headline: `${imported} imported, ${skipped.length} skipped`,
  lines: [
    ...(keptNewer > 0
      ? [`The app’s newer version was kept for ${counted(keptNewer, "row")}.`]
      : []),
    ...(withoutEnd > 0 ? [`${counted(withoutEnd, "attack")} with no end: see Today.`] : []),
    ...skipped.map(({ file, row, cause }) => `${file}, row ${row}: ${cause}`),
  ],
});

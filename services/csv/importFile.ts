import { timestampAt } from "@/domain/days";
import { joinPeriods } from "@/domain/periods";
import type { PeriodFields } from "@/domain/records";
import { counted } from "@/domain/wording";
import { isDiaryEmpty, readAliases } from "@/services/database/diary/aliases";
import {
  importRecords,
  readStandings,
  type Imported,
  type Overtaken,
  type Standing,
} from "@/services/database/diary/importRecords";
import { readDiary } from "@/services/database/diary/queries";
import type { DiaryDatabase } from "@/services/database/DiaryDatabase";
import { faultCause } from "@/utils/faultCause";
import { Refusal } from "@/utils/Refusal";
import { reportFault } from "@/utils/reportFault";

import { ImportPlanner } from "./ImportPlanner";
import { readTables } from "./readTables";
import { countKinds, type ImportSummary, type OvertakenRows } from "./summary";
import { unpack, type PickedFile } from "./unpack";

export type Answer = Exclude<Overtaken, "refill">;

export type ImportDialogue = {
  /** Asked at most once, before anything is written. Null calls the import off. */
  askAboutOvertaken(rows: OvertakenRows): Promise<Answer | null>;
  onProgress?(share: number): void;
};

/** An import that failed after some of its files were stored. */
export class ImportStopped extends Refusal {}

const tagIdsOf = ({ data }: Imported) =>
  [data.symptomIds, data.triggerIds, data.medicationId].flat().filter(Boolean) as string[];

/** Rejects with a `Refusal` that names the cause. Null means that the user called it off. */
export const importFile = async (
  database: DiaryDatabase,
  file: PickedFile,
  { askAboutOvertaken, onProgress }: ImportDialogue,
): Promise<ImportSummary | null> => {
  const tables = await readTables(await unpack(file));
  // Each row is passed twice: to check it, and to write it.
  const steps = 2 * tables.reduce((sum, { rows }) => sum + rows.length, 0);
  let stepsDone = 0;
  const advance = (rows: number) => onProgress?.(Math.min(1, (stepsDone += rows) / steps));

  const { now, newId } = database.host;
  const [diary, aliases] = await database.read(
    async (sql) => [await readDiary(sql), await readAliases(sql)] as const,
  );
  const planner = new ImportPlanner(diary, aliases, timestampAt(now()), newId, advance);
  const plans = await planner.plan(tables);
  const rows = plans.flatMap((plan) => plan.rows);

  // In an empty diary only a starter tag can be there already, and nothing is asked.
  const isEmpty = await database.read(isDiaryEmpty);
  const compared = isEmpty ? rows.filter(({ kind }) => kind === "tag") : rows;
  const standings = await database.read((sql) => readStandings(sql, compared, now()));
  const standingOf = ({ id, data }: Imported) =>
    // A dose shares the fate of a deleted attack, even one that the diary never had.
    standings.get(data.attackId as string) === "deleted" ? "deleted" : standings.get(id);
  const having = (standing: Standing) => rows.filter((row) => standingOf(row) === standing);
  const [older, deleted] = [having("older"), having("deleted")];
  const overtaken = { older: countKinds(older), deleted: countKinds(deleted) };

  let choice: Overtaken | null = "keep";
  if (isEmpty) choice = "refill";
  else if (older.length + deleted.length > 0) choice = await askAboutOvertaken(overtaken);
  if (choice === null) return null;
  const kept = new Set<Imported>(choice === "keep" ? [...older, ...deleted] : []);
  const imported = rows.filter((row) => !kept.has(row));

  // A tag that is new, or left deleted, is stored only along with a record that needs it.
  const waitingTags = new Map(planner.tags.made);
  for (const row of deleted) {
    if (row.kind === "tag" && kept.has(row)) waitingTags.set(row.id, { ...row, updatedAt: now() });
  }
  let written = 0;
  for (const plan of plans) {
    const taken = plan.rows.filter((row) => !kept.has(row));
    const tags = [...new Set(waitingTags.size > 0 ? taken.flatMap(tagIdsOf) : [])].flatMap(
      (id) => waitingTags.get(id) ?? [],
    );
    for (const { id } of tags) waitingTags.delete(id);
    // An older row leaves its record as it is, but still gives it the import's mark and its number.
    const records = plan.rows.filter((row) => !kept.has(row) || standingOf(row) === "older");
    try {
      await importRecords(database, [...tags, ...records], choice, advance);
    } catch (error) {
      if (written === 0) throw error;
      reportFault("import", error);
      throw new ImportStopped(
        `The import stopped after ${counted(written, "row")}. ${faultCause(error)} Importing the file again adds nothing twice.`,
      );
    }
    written += taken.length;
  }
  onProgress?.(1);

  const periodRows = imported.filter(({ kind }) => kind === "period");
  const periods = joinPeriods(
    periodRows.map(({ id, data }) => ({ id, ...(data as PeriodFields) })),
  );
  return {
    imported: imported.length,
    kinds: { ...countKinds(imported), period: periods.length },
    alreadyThere: having("same").length,
    skipped: plans.flatMap(({ skipped }) => skipped),
    kept: choice === "keep" ? overtaken : { older: countKinds([]), deleted: countKinds([]) },
    unread: tables
      .filter(({ unreadColumns }) => unreadColumns.length > 0)
      .map(({ name, unreadColumns }) => ({ file: name, columns: unreadColumns })),
    renamed: [...planner.tags.renamed],
    withoutEnd: imported.filter(({ data }) => data.endAt === null).length,
    withoutTime: imported.filter(({ isUntimed }) => isUntimed).length,
    joinedRows: plans.reduce(
      (sum, { joinedRows }) => sum + joinedRows,
      periodRows.length - periods.length,
    ),
  };
};

import type { Timestamp } from "@/domain/days";
import { identityOf } from "@/domain/identity";
import { entryProblems } from "@/domain/problems";
import {
  recordsOf,
  type Diary,
  type FieldsOf,
  type RecordKind,
  RECORD_KINDS,
} from "@/domain/records";
import type { Imported } from "@/services/database/diary/importRecords";
import { batches } from "@/utils/batches";
import { yieldToScreen } from "@/utils/yieldToScreen";

import { BadCell } from "./BadCell";
import { dateReaderFor } from "./dates";
import { type Column } from "./format";
import type { Table, TableRow } from "./readTables";
import { ROW_READERS, idFrom, type RowContext } from "./rowReaders";
import { TagResolver } from "./TagResolver";

export type SkippedRow = { file: string; row: number; cause: string };

/** What one file will write: its valid rows, and the tags that they name for the first time. */
export type FilePlan = { rows: Imported[]; newTags: Imported[] };

const ROWS_PER_STEP = 500;

/** Checks each row and finds the record that it stands for. It writes nothing. */
export class ImportPlanner {
  readonly skipped: SkippedRow[] = [];
  private readonly kindOf = new Map<string, RecordKind>();
  private readonly rowOf = new Map<string, number>();
  private readonly skippedAttacks = new Set<string>();
  private readonly tags: TagResolver;

  constructor(
    private readonly diary: Diary,
    private readonly now: Timestamp,
    private readonly newId: () => string,
  ) {
    for (const kind of RECORD_KINDS)
      for (const { id } of recordsOf(diary, kind)) this.kindOf.set(id, kind);
    this.tags = new TagResolver(diary.tags, newId);
  }

  async plan(tables: readonly Table[], onProgress: (rows: number) => void) {
    const plans: FilePlan[] = [];
    for (const kind of RECORD_KINDS) {
      for (const table of tables.filter((each) => each.kind === kind)) {
        plans.push(await this.planTable(kind, table, onProgress));
      }
      if (kind === "tag") this.tags.learn(plans.flatMap(({ rows }) => rows));
    }
    return plans;
  }

  private async planTable(kind: RecordKind, table: Table, onProgress: (rows: number) => void) {
    const plan: FilePlan = { rows: [], newTags: [] };
    const dates = dateReaderFor(table.rows);
    const match = this.matcherFor(kind);
    for (const batch of batches(table.rows, ROWS_PER_STEP)) {
      for (const row of batch) {
        try {
          const context = { cells: row.cells, dates, tags: this.tags, now: this.now };
          plan.rows.push(this.accept(kind, row, context, match));
          plan.newTags.push(...this.tags.finishRow(true));
        } catch (error) {
          if (!(error instanceof BadCell)) throw error;
          this.tags.finishRow(false);
          this.skipped.push({ file: table.name, row: row.number, cause: error.message });
          if (kind === "attack" && row.cells.id)
            this.skippedAttacks.add(idFrom(kind, row.cells.id));
        }
      }
      onProgress(batch.length);
      await yieldToScreen();
    }
    return plan;
  }

  /** Finds a row's id and fields: by its id if it has one, otherwise by what it describes. */
  private matcherFor<Kind extends RecordKind>(kind: Kind) {
    const { read } = ROW_READERS[kind];
    const byId = new Map<string, FieldsOf[Kind]>(
      recordsOf(this.diary, kind).map((each) => [each.id, each]),
    );
    const idByIdentity = new Map(
      [...byId].map(([id, each]) => [identityOf(kind, each, this.tags.list), id]),
    );
    return (context: RowContext) => {
      const given = context.cells.id && idFrom(kind, context.cells.id);
      const fields = read(context, given ? byId.get(given) : undefined);
      const key = identityOf(kind, fields, this.tags.list);
      const id = given || (idByIdentity.get(key) ?? this.newId());
      idByIdentity.set(key, id);
      return { id, fields: !given && byId.has(id) ? read(context, byId.get(id)) : fields };
    };
  }

  private accept<Kind extends RecordKind>(
    kind: Kind,
    { number, cells, overflows }: TableRow,
    context: RowContext,
    match: (context: RowContext) => { id: string; fields: FieldsOf[Kind] },
  ): Imported {
    if (overflows) {
      throw new BadCell("it has", "more cells than the header", "Put text with commas in quotes.");
    }
    const { id, fields } = match(context);
    const [problem] = Object.entries(entryProblems(kind, fields, this.now));
    if (problem) throw new BadCell(problem[0], cells[problem[0] as Column], problem[1]);
    if ("attackId" in fields) this.requireAttack(fields.attackId, cells.attackId);
    if (this.rowOf.has(id)) {
      throw new BadCell("it repeats", `row ${this.rowOf.get(id)}`, "Only the first is imported.");
    }
    if ((this.kindOf.get(id) ?? kind) !== kind) {
      throw new BadCell("id", cells.id, "A record of another kind has this id.");
    }
    const updatedAt = cells.updatedAt ? context.dates.instant("updatedAt", cells.updatedAt) : null;
    this.rowOf.set(id, number);
    this.kindOf.set(id, kind);
    return { id, kind, updatedAt, data: fields };
  }

  private requireAttack(id: string, written: string | undefined) {
    if (this.skippedAttacks.has(id) && !this.rowOf.has(id)) {
      throw new BadCell("attackId", written, "Its attack was skipped.");
    }
    if (this.kindOf.get(id) !== "attack") {
      throw new BadCell("attackId", written, "No attack has this id. Import attacks.csv first.");
    }
  }
}

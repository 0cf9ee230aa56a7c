import { dateOf, dayOf, laterOf, type Day, type Timestamp } from "@/domain/days";
import { DOSE_TOO_FAR, isNearAttack } from "@/domain/doses";
import { entryProblems } from "@/domain/problems";
import {
  RECORD_KINDS,
  RECORD_TABLE,
  recordsOf,
  type Diary,
  type FieldsOf,
  type RecordKind,
} from "@/domain/records";
import type { Aliases } from "@/services/database/diary/aliases";
import type { Imported } from "@/services/database/diary/importRecords";
import { batches } from "@/utils/batches";
import { yieldToScreen } from "@/utils/yieldToScreen";

import { AttackLinks } from "./AttackLinks";
import { BadCell, BadRow } from "./BadRow";
import { dateReaderFor, instantFrom, timestampFrom, type DateReader } from "./dates";
import { plainDigits, type Column } from "./format";
import { checkPeriodEnd, joinBleedingDays } from "./periodRows";
import type { Cells, Table, TableRow } from "./readTables";
import { RecordFinder, aliasFor, type Draft } from "./RecordFinder";
import { ROW_READERS } from "./rowReaders";
import { numberIn, uuidIn } from "./sheetIds";
import { TagResolver } from "./TagResolver";

export type SkippedRow = { file: string; row: number; cause: string };

/** `isUntimed` marks an attack whose start or end came as a date alone. */
export type PlannedRow = Imported & { isUntimed: boolean };

/** One file's valid rows, and the others. `joinedRows` went into the period of an earlier day. */
export type FilePlan = { rows: PlannedRow[]; skipped: SkippedRow[]; joinedRows: number };

type FileInHand<Kind extends RecordKind> = FilePlan & {
  name: string;
  kind: Kind;
  readDate: DateReader;
  finder: RecordFinder<Kind>;
};

const ROWS_PER_STEP = 500;

const isDateAlone = (cell?: string) => !!cell && !plainDigits(cell).includes(":");
const hasDateAlone = ({ startAt, endAt }: Cells) => isDateAlone(startAt) || isDateAlone(endAt);

/** Checks each row and finds the record that it stands for. It writes nothing. */
export class ImportPlanner {
  readonly tags: TagResolver;
  private readonly attacks: AttackLinks;
  private readonly kindOf = new Map<string, RecordKind>();
  /** The row that stands for each record. */
  private readonly claims = new Map<string, { file: string; row: number }>();
  private readonly periodStarts: Set<Day>;
  private readonly today: Day;
  /** A date alone is read as noon, which must do for today's date in the morning too. */
  private readonly noonOrLater: Timestamp;

  constructor(
    private readonly diary: Diary,
    private readonly aliases: Aliases,
    private readonly now: Timestamp,
    private readonly newId: () => string,
    private readonly onProgress: (rows: number) => void,
  ) {
    for (const kind of RECORD_KINDS)
      for (const { id } of recordsOf(diary, kind)) this.kindOf.set(id, kind);
    this.tags = new TagResolver(diary.tags, aliases, now, newId);
    this.attacks = new AttackLinks(diary.attacks, aliases);
    this.periodStarts = new Set(diary.periods.map(({ startDate }) => dayOf(startDate)));
    this.today = dayOf(now);
    this.noonOrLater = laterOf(now, timestampFrom({ date: dateOf(this.today), milliseconds: 0 }));
  }

  async plan(tables: readonly Table[]) {
    const plans: FilePlan[] = [];
    for (const kind of RECORD_KINDS) {
      const records = recordsOf(this.diary, kind);
      const finder = new RecordFinder(kind, records, this.aliases, this.tags.list);
      for (const { name, rows } of tables.filter((table) => table.kind === kind)) {
        const readDate = dateReaderFor(rows);
        const file = { name, kind, readDate, finder, rows: [], skipped: [], joinedRows: 0 };
        plans.push(await this.planFile(file, rows));
      }
      if (kind === "tag") this.tags.learn(plans.flatMap(({ rows }) => rows));
    }
    return plans;
  }

  /**
   * Rows claim their records in the order of how sure the match is: by UUID, by what the record is
   * now, and last by what it once was.
   */
  private async planFile<Kind extends RecordKind>(file: FileInHand<Kind>, all: TableRow[]) {
    const rows = file.kind === "period" ? joinBleedingDays(all, file.readDate, this.today) : all;
    file.joinedRows = all.length - rows.length;
    const drafts = new Map<TableRow, Draft<Kind>>();
    const matched: TableRow[] = [];
    const unmatched: TableRow[] = [];
    await this.forEachRow(file, rows, (row) => {
      if (row.overflows) {
        throw new BadRow("it has more cells than the header. Put text with commas in quotes.");
      }
      const id = uuidIn(row.cells.id);
      if (id) return this.accept(file, row, id, this.read(file, row, id));
      const draft = this.draftOf(file, row);
      drafts.set(row, draft);
      (file.finder.present(draft) ? matched : unmatched).push(row);
    });
    await this.forEachRow(file, [...matched, ...unmatched], (row) => {
      const draft = drafts.get(row)!;
      const id = this.idFor(file, draft);
      const fields = file.finder.live.has(id) ? this.read(file, row, id) : draft.fields;
      this.accept(file, row, id, fields, draft);
    });
    file.skipped.sort((a, b) => a.row - b.row);
    return file;
  }

  private async forEachRow<Kind extends RecordKind>(
    file: FileInHand<Kind>,
    rows: TableRow[],
    work: (row: TableRow) => void,
  ) {
    for (const batch of batches(rows, ROWS_PER_STEP)) {
      const settled = file.rows.length + file.skipped.length;
      for (const row of batch) {
        try {
          work(row);
        } catch (error) {
          if (!(error instanceof BadRow)) throw error;
          file.skipped.push({ file: file.name, row: row.number, cause: error.message });
          if (file.kind === "attack" && row.cells.id) this.attacks.skip(row.cells.id);
        }
      }
      this.onProgress(file.rows.length + file.skipped.length - settled);
      await yieldToScreen();
    }
  }

  /** The row's fields, on top of those of the record with that id. */
  private read<Kind extends RecordKind>(file: FileInHand<Kind>, { cells }: TableRow, id?: string) {
    const { tags, attacks, now } = this;
    const context = { cells, readDate: file.readDate, tags, attacks, now };
    const fields = ROW_READERS[file.kind](context, id ? file.finder.live.get(id) : undefined);
    if ("startDate" in fields) this.periodStarts.add(dayOf(fields.startDate));
    return fields;
  }

  private draftOf<Kind extends RecordKind>(file: FileInHand<Kind>, row: TableRow): Draft<Kind> {
    const { cells } = row;
    const column = RECORD_TABLE[file.kind].dateField;
    return {
      fields: this.read(file, row),
      isZoned: !!column && !!file.readDate(column as Column, cells[column as Column] ?? "").zone,
      number: cells.id ? numberIn(cells.id) : null,
    };
  }

  private idFor<Kind extends RecordKind>({ finder }: FileInHand<Kind>, draft: Draft<Kind>) {
    const { fields } = draft;
    const present = finder.present(draft);
    if (present) return present;
    const former =
      "name" in fields
        ? this.tags.formerlyNamed(fields.kind, fields.name)?.id
        : finder.former(draft);
    if (former) {
      const claim = this.claims.get(former);
      if (!claim) return former;
      throw new BadRow(`it was changed in the app. Row ${claim.row} is what it is now.`);
    }
    const numbered = finder.numbered(draft);
    return numbered && !this.claims.has(numbered) ? numbered : this.newId();
  }

  /** The checks that a form would make. `isOwn` marks a row with a UUID, such as an export's. */
  private checkEntry<Kind extends RecordKind>(
    { kind, finder }: FileInHand<Kind>,
    cells: Cells,
    id: string,
    fields: FieldsOf[Kind],
    isOwn: boolean,
  ) {
    // An export must come back whole, also with what the app would no longer accept.
    const entered = kind === "tag" && isOwn ? {} : fields;
    const now = hasDateAlone(cells) ? this.noonOrLater : this.now;
    const [problem] = Object.entries(entryProblems(kind, fields, now, entered));
    if (problem) {
      const [field, message] = problem;
      throw new BadCell(field, cells[field as Column] ?? "as it is in the app", message);
    }
    if (isOwn) return;
    if ("endDate" in fields && cells.endDate) checkPeriodEnd(fields, this.periodStarts, this.today);
    if ("takenAt" in fields && !finder.live.has(id)) {
      const isNear = isNearAttack(fields.takenAt, this.attacks.fieldsOf(fields.attackId), this.now);
      if (!isNear) throw new BadCell("takenAt", cells.takenAt, DOSE_TOO_FAR);
    }
  }

  /** `draft` is given for a row without a UUID. */
  private accept<Kind extends RecordKind>(
    file: FileInHand<Kind>,
    { number, cells }: TableRow,
    id: string,
    fields: FieldsOf[Kind],
    draft?: Draft<Kind>,
  ) {
    const { kind, readDate } = file;
    const isUntimed = hasDateAlone(cells);
    this.checkEntry(file, cells, id, fields, !draft);
    const claim = this.claims.get(id);
    if (claim) {
      const where = `row ${claim.row}${claim.file === file.name ? "" : ` of ${claim.file}`}`;
      const remedy = isUntimed
        ? "For two attacks on one day, give their times."
        : "Only one of them is imported.";
      throw new BadRow(`it repeats ${where}. ${remedy}`);
    }
    if ((this.kindOf.get(id) ?? kind) !== kind) {
      throw new BadCell("id", cells.id, "A record of another kind has this id.");
    }
    const updatedAt = cells.updatedAt ? instantFrom(readDate("updatedAt", cells.updatedAt)) : null;
    const alias = draft && aliasFor(kind, draft);

    this.claims.set(id, { file: file.name, row: number });
    this.kindOf.set(id, kind);
    file.finder.add(id, fields);
    if ("severity" in fields) this.attacks.add(id, fields, alias);
    file.rows.push({ id, kind, updatedAt, data: fields, isProvisional: !!draft, alias, isUntimed });
  }
}

import type { RecordKind } from "@/domain/records";

import { shortened } from "./BadRow";
import { couldBeEither, findHeader, isSpeltAsPeriods } from "./findHeader";
import { MAX_ROWS, unguardFormulas, type Column } from "./format";
import { isBlank, scanRows, tooManyRows, type Sheet } from "./scanRows";
import type { TextFile } from "./unpack";

/** A column that the file lacks is undefined; a blank cell is "". */
export type Cells = Partial<Record<Column, string>>;
/** `number` is the row's number in a spreadsheet. */
export type TableRow = { number: number; cells: Cells; overflows: boolean };
export type Table = { name: string; kind: RecordKind; rows: TableRow[]; unreadColumns: string[] };

/** Any time but midnight, which a spreadsheet may add to a date by itself. */
const TIME_OF_DAY = /[ T](?!0?0:00|12:00(:00)?\s*am)\d\d?:\d\d/i;

/**
 * Papa Parse takes a quote for text once a space precedes it, as in `7, "nausea, aura"`. Every
 * quoted cell is matched whole, so nothing inside one is changed.
 */
const trimQuotedCells = (text: string, delimiter: string) => {
  const quotedCell = `(^|[\n${delimiter}]) *("[^"]*(?:""[^"]*)*") *(?=[\n${delimiter}]|$)`;
  return text.replace(new RegExp(quotedCell, "g"), "$1$2");
};

const sheetOf = ({ name, text: raw }: TextFile): Sheet => {
  // A spreadsheet obeys a `sep=` line and does not show it as a row.
  const text = raw.replace(/\r\n?/g, "\n").replace(/^"?sep=.*\n/i, "");
  const header = findHeader(name, text);
  if (!text.includes(' "')) return { name, text, header };
  const trimmed = trimQuotedCells(text, header.delimiter);
  return { name, text: trimmed, header: findHeader(name, trimmed) };
};

const countLineEnds = (text: string) => {
  let count = 0;
  for (let at = text.indexOf("\n"); at >= 0; at = text.indexOf("\n", at + 1)) count++;
  return count;
};

/** Counts without keeping anything. Each row follows a line end, so most files need no count. */
const refuseTooManyRows = async (sheets: readonly Sheet[]) => {
  if (sheets.reduce((sum, { text }) => sum + countLineEnds(text), 0) <= MAX_ROWS) return;
  let rows = 0;
  for (const sheet of sheets) {
    await scanRows(sheet, () => {
      if (++rows > MAX_ROWS) throw tooManyRows();
    });
  }
};

const readTable = async (sheet: Sheet): Promise<Table> => {
  const { name, header } = sheet;
  const { kind, titles } = header;
  const positions = [...header.positions];
  const rows: TableRow[] = [];
  // A column with no title is worth naming only if it holds something.
  const emptyColumns = new Set(titles.flatMap((title, position) => (title ? [] : position)));
  await scanRows(sheet, (values, number) => {
    const cells: Cells = {};
    for (const [column, position] of positions) {
      cells[column] = unguardFormulas(values[position]?.trim() ?? "");
    }
    for (const position of emptyColumns) {
      if (!isBlank(values[position] ?? "")) emptyColumns.delete(position);
    }
    rows.push({ number, cells, overflows: !values.slice(titles.length).every(isBlank) });
  });

  const unreadColumns = titles.flatMap((title, position) =>
    emptyColumns.has(position) || positions.some(([, read]) => read === position)
      ? []
      : shortened(title) || `column ${position + 1}`,
  );
  // Times of day suggest attacks, unless the header is that of our own periods.csv and no more.
  const isOwnHeader = isSpeltAsPeriods(header) && unreadColumns.length === 0;
  const isTimed = ({ cells }: TableRow) => TIME_OF_DAY.test(cells.startDate ?? "");
  if (kind === "period" && !isOwnHeader && rows.some(isTimed)) throw couldBeEither(name, header);
  return { name, kind, rows, unreadColumns };
};

/** Reads every file before anything is written, so that a bad one changes nothing. */
export const readTables = async (files: readonly TextFile[]) => {
  const sheets = files.map(sheetOf);
  await refuseTooManyRows(sheets);
  const tables: Table[] = [];
  for (const sheet of sheets) tables.push(await readTable(sheet));
  return tables;
};

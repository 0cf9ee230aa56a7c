import type { RecordKind } from "@/domain/records";

import { findHeader } from "./findHeader";
import { MAX_ROWS, unguardFormulas, type Column } from "./format";
import { isBlank, scanRows, tooManyRows, type Sheet } from "./scanRows";
import type { TextFile } from "./unpack";

/** A column that the file lacks is undefined; a blank cell is "". */
export type Cells = Partial<Record<Column, string>>;
/** `number` is the row's number in a spreadsheet. */
export type TableRow = { number: number; cells: Cells; overflows: boolean };
export type Table = { name: string; kind: RecordKind; rows: TableRow[] };

const sheetOf = ({ name, text: raw }: TextFile): Sheet => {
  // A spreadsheet obeys a `sep=` line and does not show it as a row.
  const text = raw.replace(/\r\n?/g, "\n").replace(/^"?sep=.*\n/i, "");
  return { name, text, header: findHeader(name, text) };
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
  const { kind, positions, width } = sheet.header;
  const rows: TableRow[] = [];
  await scanRows(sheet, (values, number) => {
    const cells: Cells = {};
    for (const [column, position] of positions) {
      cells[column] = unguardFormulas(values[position]?.trim() ?? "");
    }
    rows.push({ number, cells, overflows: !values.slice(width).every(isBlank) });
  });
  return { name: sheet.name, kind, rows };
};

/** Reads every file before anything is written, so that a bad one changes nothing. */
export const readTables = async (files: readonly TextFile[]) => {
  const sheets = files.map(sheetOf);
  await refuseTooManyRows(sheets);
  const tables: Table[] = [];
  for (const sheet of sheets) tables.push(await readTable(sheet));
  return tables;
};

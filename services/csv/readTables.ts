import Papa from "papaparse";

import type { RecordKind } from "../../domain/records";
import { breathe } from "../../utils/breathe";
import { Refusal } from "../../utils/Refusal";
import { findHeader } from "./findHeader";
import { MAX_ROWS, unguardFormulas, type Column } from "./format";
import type { TextFile } from "./unpack";

/** A column that the file lacks is undefined; a blank cell is "". */
export type Cells = Partial<Record<Column, string>>;
/** `number` is the row's number in a spreadsheet. */
export type TableRow = { number: number; cells: Cells; overflows: boolean };
export type Table = { name: string; kind: RecordKind; rows: TableRow[] };

const CHUNK_CHARACTERS = 256 * 1024;
/** A spreadsheet that pads a file with blank rows stops at its own last row. */
const MAX_LINES = 1_048_576;

const isBlank = (cell: string) => cell.trim() === "";

const tooManyRows = () =>
  new Refusal("This file has more than 200,000 rows. Split it, and import the parts one by one.");

const readTable = async (file: TextFile, rowsAllowed: number): Promise<Table> => {
  const { name } = file;
  // A spreadsheet obeys a `sep=` line and does not show it as a row.
  const text = file.text.replace(/\r\n?/g, "\n").replace(/^"?sep=.*\n/i, "");
  const header = findHeader(name, text);
  const rows: TableRow[] = [];
  let rowsSeen = 0;

  const unclosedQuote = (rowsAhead: number) =>
    new Refusal(
      `${name} has a quote (") that is never closed, in row ${rowsSeen + rowsAhead + 1}. Remove or close it, and import again.`,
    );

  const take = ({ data, errors }: Papa.ParseResult<string[]>, chunkEnd: number) => {
    // The unfinished row at a chunk's end is read again with the next one.
    const fault = errors.find(({ type, row = 0 }) => type === "Quotes" && row < data.length);
    if (fault) throw unclosedQuote(fault.row ?? 0);
    if (data.length === 0 && chunkEnd < text.length) {
      throw errors.length > 0 || text.includes('"')
        ? unclosedQuote(0)
        : new Refusal(`Row ${rowsSeen + 1} of ${name} is far too long to be a diary entry.`);
    }
    for (const values of data) {
      if (rowsSeen++ <= header.rowIndex || values.every(isBlank)) continue;
      const cells: Cells = {};
      for (const [column, position] of header.positions) {
        cells[column] = unguardFormulas(values[position]?.trim() ?? "");
      }
      rows.push({ number: rowsSeen, cells, overflows: !values.slice(header.width).every(isBlank) });
    }
    if (rows.length > rowsAllowed || rowsSeen > MAX_LINES + 1) throw tooManyRows();
  };

  await new Promise<void>((resolve, reject) => {
    let chunkEnd = 0;
    // The types allow chunks only for files; Papa Parse takes them for a string too.
    Papa.parse<string[]>(text as unknown as File, {
      delimiter: header.delimiter,
      newline: "\n",
      chunkSize: CHUNK_CHARACTERS,
      complete: () => resolve(),
      chunk: (results, parser) => {
        try {
          take(results, (chunkEnd += CHUNK_CHARACTERS));
          if (chunkEnd >= text.length) return;
          parser.pause();
          void breathe().then(() => parser.resume());
        } catch (error) {
          reject(error);
          parser.abort();
        }
      },
    });
  });
  return { name, kind: header.kind, rows };
};

/** Reads every file before anything is written, so that a bad one changes nothing. */
export const readTables = async (files: readonly TextFile[]) => {
  const tables: Table[] = [];
  let rowsAllowed = MAX_ROWS;
  for (const file of files) {
    const table = await readTable(file, rowsAllowed);
    rowsAllowed -= table.rows.length;
    tables.push(table);
  }
  return tables;
};

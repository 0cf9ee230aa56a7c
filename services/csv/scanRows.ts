import Papa from "papaparse";

import { Refusal } from "@/utils/Refusal";
import { yieldToScreen } from "@/utils/yieldToScreen";

import type { Header } from "./findHeader";

export type Sheet = { name: string; text: string; header: Header };

const CHUNK_CHARACTERS = 256 * 1024;
/** A spreadsheet that pads a file with blank rows stops at its own last row. */
const MAX_LINES = 1_048_576;

export const isBlank = (cell: string) => cell.trim() === "";

export const tooManyRows = () =>
  new Refusal("This file has more than 200,000 rows. Split it, and import the parts one by one.");

/** Hands over each row below the header that is not blank, with its number in a spreadsheet. */
export const scanRows = (
  { name, text, header }: Sheet,
  onRow: (values: string[], number: number) => void,
) => {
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
      if (rowsSeen++ > header.rowIndex && !values.every(isBlank)) onRow(values, rowsSeen);
    }
    if (rowsSeen > MAX_LINES + 1) throw tooManyRows();
  };

  return new Promise<void>((resolve, reject) => {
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
          void yieldToScreen().then(() => parser.resume());
        } catch (error) {
          reject(error);
          parser.abort();
        }
      },
    });
  });
};

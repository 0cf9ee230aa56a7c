import Papa from "papaparse";

import { type RecordKind, RECORD_KINDS } from "@/domain/records";
import { Refusal } from "@/utils/Refusal";

import { CSV_FILES, SAVE_AS_CSV, type Column } from "./format";

export type Header = {
  kind: RecordKind;
  delimiter: string;
  /** Counted from 0. Rows above it are a title. */
  rowIndex: number;
  width: number;
  positions: [Column, number][];
};

const DELIMITERS = [",", ";", "\t", "|"];
const SEARCHED_CHARACTERS = 16_000;
const SEARCHED_ROWS = 30;

const plain = (name: string) => name.toLowerCase().replace(/[\s_\-"]/g, "");

const candidatesIn = (text: string) =>
  DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text.slice(0, SEARCHED_CHARACTERS), { delimiter, newline: "\n" })
      .data.slice(0, SEARCHED_ROWS)
      .flatMap((cells, rowIndex) => {
        const names = cells.map(plain);
        return RECORD_KINDS.map((kind) => {
          const positions = CSV_FILES[kind].columns
            .map((column): [Column, number] => [column, names.indexOf(plain(column))])
            .filter(([, position]) => position >= 0);
          const has = (column: string) => positions.some(([found]) => found === column);
          const missing = CSV_FILES[kind].required.filter((column) => !has(column));
          return { kind, delimiter, rowIndex, width: cells.length, positions, missing, names };
        });
      }),
  );

/** Which of the four files this is, known by its header and not by its name. */
export const findHeader = (name: string, text: string): Header => {
  const candidates = candidatesIn(text).sort((a, b) => b.positions.length - a.positions.length);
  const [best] = candidates;
  if (!best?.positions.some(([column]) => column !== "id" && column !== "updatedAt")) {
    throw new Refusal(
      `${name} has no header row that this app knows, such as “startAt, severity” or “startDate”. ${SAVE_AS_CSV}`,
    );
  }
  const header = candidates.find(({ missing }) => missing.length === 0);
  if (!header || header.positions.length < best.positions.length) {
    throw new Refusal(
      `${name} has no ${best.missing.join(" or ")} column. Add it to the header row and import again.`,
    );
  }
  const doubled = header.positions.find(([column, at]) =>
    header.names.includes(plain(column), at + 1),
  );
  if (doubled) throw new Refusal(`${name} has two ${doubled[0]} columns. Remove one of them.`);
  return header;
};

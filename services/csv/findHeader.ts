import Papa from "papaparse";

import type { RecordKind } from "@/domain/records";
import { Refusal } from "@/utils/Refusal";

import { shortened } from "./BadRow";
import { CSV_FILES, plainDigits, type Column } from "./format";

export type Header = {
  kind: RecordKind;
  delimiter: string;
  /** Counted from 0. Rows above it are a title. */
  rowIndex: number;
  /** Each column's name as the file has it. */
  titles: string[];
  positions: Map<Column, number>;
};

const DELIMITERS = [",", ";", "\t", "|"];
const SEARCHED_CHARACTERS = 16_000;
const SEARCHED_ROWS = 30;
const LISTED_TITLES = 12;

const STARTS = ["startdate", "start", "started", "date", "day"];
const ENDS = ["enddate", "end", "ended"];

/** In `plain` spelling. Of several names for one column, ours is read, or else the first here. */
const EVERYDAY_NAMES: Partial<Record<Column, string[]>> = {
  startAt: STARTS,
  startDate: STARTS,
  endAt: ENDS,
  endDate: ENDS,
  severity: ["pain", "intensity"],
  notes: ["note"],
  symptoms: ["symptom"],
  triggers: ["trigger"],
};

/** Where a header would do for several kinds, the first of these is taken. */
const KINDS_BY_PRECEDENCE = ["attack", "dose", "tag", "period"] as const;

const SEVERITY_WORDS = /severity|intensity|pain(?!kill)/;

/** Without case, spacing, or a hint in brackets such as "(0–10)". */
const plain = (title: string) =>
  plainDigits(title)
    .toLowerCase()
    .replace(/\(.*\)|[\s_\-"]/g, "");

const positionsFor = (kind: RecordKind, names: string[]) => {
  const positions = new Map<Column, number>();
  for (const column of CSV_FILES[kind].columns) {
    const position = [column.toLowerCase(), ...(EVERYDAY_NAMES[column] ?? [])]
      .map((name) => names.indexOf(name))
      .find((index) => index >= 0);
    if (position !== undefined) positions.set(column, position);
  }
  return positions;
};

const readingsOf = (delimiter: string, rowIndex: number, cells: string[]) => {
  const titles = cells.map((cell) => cell.trim());
  const names = titles.map(plain);
  return KINDS_BY_PRECEDENCE.map((kind) => {
    const positions = positionsFor(kind, names);
    const missing = CSV_FILES[kind].required.filter((column) => !positions.has(column));
    return { kind, delimiter, rowIndex, titles, names, positions, missing };
  });
};
type Reading = ReturnType<typeof readingsOf>[number];

const mostColumns = (readings: Reading[]) =>
  readings.reduce((best, each) => (each.positions.size > best.positions.size ? each : best));

/** The row with the most columns that we know. Failing any, the first of the widest. */
const likeliestRow = (text: string) => {
  const rows = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text.slice(0, SEARCHED_CHARACTERS), {
      delimiter,
      newline: "\n",
      preview: SEARCHED_ROWS,
    }).data.map((cells, rowIndex) => {
      const readings = readingsOf(delimiter, rowIndex, cells);
      const width = cells.filter((cell) => cell.trim()).length;
      return { readings, known: mostColumns(readings).positions.size, width };
    }),
  );
  return rows.sort((a, b) => b.known - a.known || b.width - a.width)[0]!.readings;
};

const describeTitles = (titles: string[]) => {
  const named = titles.filter(Boolean);
  const listed = named.slice(0, LISTED_TITLES).map((title) => `“${shortened(title)}”`);
  return `Its headers are ${listed.join(", ")}${named.length > LISTED_TITLES ? " and more" : ""}.`;
};

const NEEDS_OF_A_SHEET = `Attacks need ${CSV_FILES.attack.required.join(" and ")}, and periods need ${CSV_FILES.period.required.join()}.`;

const lacksColumns = (name: string, readings: Reading[]) => {
  // One word such as "medication" does not make a sheet of doses, nor "name" one of tags.
  const best = mostColumns(
    readings.filter(
      ({ kind, positions }) => kind === "attack" || (kind !== "period" && positions.size > 1),
    ),
  );
  const needs =
    best.kind === "dose" || best.kind === "tag"
      ? `It needs ${CSV_FILES[best.kind].required.join(", ")}.`
      : NEEDS_OF_A_SHEET;
  return new Refusal(
    `${name} has no ${best.missing.join(" or ")} column. ${describeTitles(best.titles)} ${needs}`,
  );
};

/** Only our own spelling, startDate, says by itself that the dates are those of periods. */
export const isSpeltAsPeriods = ({ titles }: Header) =>
  titles.some((title) => title.toLowerCase() === "startdate");

/**
 * A column such as "Cycle day" or "Period?" proves nothing, since headache diaries have them too.
 * Nor does "Flow" beside a single date, which may list the days without any.
 */
const isSurelyPeriods = (header: Reading) => {
  if (isSpeltAsPeriods(header)) return true;
  const { names, positions } = header;
  const read = [...positions.values()];
  const unread = names.filter((name, position) => name && !read.includes(position));
  return unread.length === 0
    ? names.includes("startdate")
    : positions.has("endDate") && unread.every((name) => name === "flow");
};

export const couldBeEither = (name: string, { titles }: Header) =>
  new Refusal(
    `${name} could hold attacks or periods. ${describeTitles(titles)} For attacks, add a severity column. For periods, keep only their dates, under startDate and endDate.`,
  );

/** Which of the four files this is, known by its header and not by its name. */
export const findHeader = (name: string, text: string): Header => {
  if (!/[^\s,;"]/.test(text)) throw new Refusal(`${name} is empty.`);
  const readings = likeliestRow(text);
  const header = readings.find(({ missing }) => missing.length === 0);
  if (!header) throw lacksColumns(name, readings);
  if (header.kind === "period") {
    const isOtherKind = (each: string) => SEVERITY_WORDS.test(each) || each === "attackid";
    if (header.names.some(isOtherKind)) throw lacksColumns(name, readings);
    if (!isSurelyPeriods(header)) throw couldBeEither(name, header);
  }
  for (const [column, at] of header.positions) {
    if (header.names.includes(header.names[at]!, at + 1)) {
      throw new Refusal(`${name} has two ${column} columns. Remove one of them.`);
    }
  }
  return header;
};

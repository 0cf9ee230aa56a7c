import { z } from "zod";

import { timestampFromWallClock, type PlainDate, type Timestamp } from "@/domain/days";

import { BadCell } from "./BadCell";
import type { Column } from "./format";
import type { TableRow } from "./readTables";

const DATE_COLUMNS = [
  "startAt",
  "endAt",
  "takenAt",
  "startDate",
  "endDate",
  "createdAt",
  "updatedAt",
] as const satisfies Column[];

const MONTHS =
  "january february march april may june july august september october november december".split(
    " ",
  );

const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?!\d)/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)(?!\d)/;
const DAY_THEN_NAME = /^(\d\d?)\.?[ -]([a-z]{3,9})\.?,?[ -](\d{4}|\d\d)(?![\d:])/i;
const NAME_THEN_DAY = /^([a-z]{3,9})\.? (\d\d?),? (\d{4})/i;
const TIME =
  /^(?:T|,?\s+)(\d\d?):(\d\d)(?::(\d\d)(?:[.,](\d+))?)?\s*(?:([ap])\.?m\.?)?\s*(?:(Z|UTC)|([+-])(\d\d)(?::?(\d\d))?)?$/i;

const realDate = z.iso.date();
const two = (digits: string | number = 0) => String(digits).padStart(2, "0");

const monthNamed = (name: string) =>
  MONTHS.findIndex((month) => month.startsWith(name.toLowerCase())) + 1;

type Order = "dayFirst" | "monthFirst";

/** Dots always put the day first. With slashes, only a number above 12 tells. */
const orderShownBy = ([, first, separator, second]: RegExpExecArray): Order | null => {
  if (separator === "." || Number(first) > 12) return "dayFirst";
  return Number(second) > 12 ? "monthFirst" : null;
};

const orderOfFile = (rows: readonly TableRow[]) => {
  const orders = new Set<Order | null>();
  for (const { cells } of rows) {
    for (const column of DATE_COLUMNS) {
      const match = YEAR_LAST.exec(cells[column] ?? "");
      const isPossible = match && Math.min(Number(match[1]), Number(match[3])) <= 12;
      if (isPossible && match[2] !== ".") orders.add(orderShownBy(match));
    }
  }
  orders.delete(null);
  return orders.size === 1 ? [...orders][0]! : null;
};

export type DateReader = ReturnType<typeof dateReaderFor>;

/** Reads the dates of one file, in which any one value can settle day against month for all. */
export const dateReaderFor = (rows: readonly TableRow[]) => {
  const fileOrder = orderOfFile(rows);

  const partsOf = (column: Column, text: string) => {
    let match = YEAR_FIRST.exec(text);
    if (match) return [match[0], match[1], match[2], match[3]];
    if ((match = DAY_THEN_NAME.exec(text)))
      return [match[0], match[3], two(monthNamed(match[2]!)), match[1]];
    if ((match = NAME_THEN_DAY.exec(text)))
      return [match[0], match[3], two(monthNamed(match[1]!)), match[2]];
    if (!(match = YEAR_LAST.exec(text)))
      throw new BadCell(column, text, "Write the date as 2026-03-14.");
    const [whole, first, , second, year] = match;
    const order = orderShownBy(match) ?? (two(first) === two(second) ? "dayFirst" : fileOrder);
    if (!order) {
      throw new BadCell(
        column,
        text,
        "This date is ambiguous: day or month first? Write it as 2026-03-14.",
      );
    }
    return order === "dayFirst" ? [whole, year, second, first] : [whole, year, first, second];
  };

  const split = (column: Column, text: string) => {
    const [written = "", year = "", month, day] = partsOf(column, text);
    const date = `${year.padStart(4, "20")}-${two(month)}-${two(day)}`;
    if (!realDate.safeParse(date).success)
      throw new BadCell(column, text, "There is no such date.");
    return { date, rest: text.slice(written.length) };
  };

  const moment = (column: Column, text: string) => {
    const { date, rest } = split(column, text);
    const [, hours, minutes, seconds, fraction = "0", half, utc, sign, zoneHours, zoneMinutes] =
      TIME.exec(rest) ?? [];
    const hour = half
      ? (Number(hours) % 12) + (half.toLowerCase() === "p" ? 12 : 0)
      : Number(hours);
    if (!(Number(hours) <= (half ? 12 : 23) && Number(minutes) < 60 && Number(seconds ?? 0) < 60)) {
      throw new BadCell(column, text, "Write a date and a time, as in 2026-03-14 21:30.");
    }
    const wallClock = `${date}T${two(hour)}:${minutes}:${two(seconds)}`;
    const offset = utc ? "+00:00" : sign && `${sign}${zoneHours}:${two(zoneMinutes)}`;
    const timestamp = offset ? wallClock + offset : timestampFromWallClock(wallClock);
    if (Number.isNaN(Date.parse(timestamp)))
      throw new BadCell(column, text, "There is no such time zone.");
    return { timestamp, milliseconds: Number(fraction.padEnd(3, "0").slice(0, 3)) };
  };

  return {
    /** A spreadsheet may have added a time of day; the date as written is what counts. */
    date: (column: Column, text: string): PlainDate => {
      const { date, rest } = split(column, text);
      if (rest && !TIME.test(rest))
        throw new BadCell(column, text, "Write one date, as 2026-03-14.");
      return date;
    },
    timestamp: (column: Column, text: string): Timestamp => moment(column, text).timestamp,
    instant: (column: Column, text: string) => {
      const { timestamp, milliseconds } = moment(column, text);
      return Date.parse(timestamp) + milliseconds;
    },
  };
};

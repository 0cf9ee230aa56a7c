import { timestampFromWallClock, type PlainDate, type Timestamp } from "@/domain/days";

import { BadCell } from "./BadRow";
import { plainDigits, type Column } from "./format";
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

/** `Date` reads an earlier year, such as 0026, as one of the 1900s. */
const FIRST_SAFE_YEAR = 100;
const SHORTEST_MONTH_DAYS = 28;
/** No zone lies further from UTC. The phone's `Date.parse` would take any two digits. */
const MAX_OFFSET_MINUTES = 14 * 60;
const UTC = "Z";
const NOON = "12:00:00";

const two = (digits: string | number = 0) => String(digits).padStart(2, "0");

const monthNamed = (name: string) =>
  MONTHS.findIndex((month) => month.startsWith(name.toLowerCase())) + 1;

const isRealDate = (year: number, month: number, day: number) =>
  year >= FIRST_SAFE_YEAR &&
  month >= 1 &&
  month <= MONTHS.length &&
  day >= 1 &&
  (day <= SHORTEST_MONTH_DAYS || new Date(Date.UTC(year, month - 1, day)).getUTCDate() === day);

type Order = "dayFirst" | "monthFirst";

/** Only a number above 12 tells. */
const orderShownBy = ([, first, , second]: RegExpExecArray): Order | null => {
  if (Number(first) > 12) return "dayFirst";
  return Number(second) > 12 ? "monthFirst" : null;
};

/** The order of the dates that do not show their own, or null where the file leaves it open. */
type FileOrders = Record<"dots" | "slashes", Order | null>;

const ordersOfFile = (rows: readonly TableRow[]): FileOrders => {
  const [dots, slashes] = [new Set<Order>(), new Set<Order>()];
  for (const { cells } of rows) {
    for (const column of DATE_COLUMNS) {
      const match = YEAR_LAST.exec(plainDigits(cells[column] ?? ""));
      if (!match || Math.min(Number(match[1]), Number(match[3])) > 12) continue;
      const order = orderShownBy(match);
      if (order) (match[2] === "." ? dots : slashes).add(order);
    }
  }
  return {
    // Dots put the day first, unless all that the file shows speaks against it.
    dots: dots.has("monthFirst") && !dots.has("dayFirst") ? null : "dayFirst",
    slashes: slashes.size === 1 ? [...slashes][0]! : null,
  };
};

const orderOf = (match: RegExpExecArray, file: FileOrders): Order | null => {
  const [, first, separator, second] = match;
  if (Number(first) === Number(second)) return "dayFirst";
  return separator === "." ? file.dots : (orderShownBy(match) ?? file.slashes);
};

/** What a cell says, and no more: a part that it leaves out is undefined. */
export type Written = { date: PlainDate; time?: string; zone?: string; milliseconds: number };

const timeIn = (column: Column, text: string, rest: string) => {
  const [
    ,
    hours,
    minutes,
    seconds,
    fraction = "0",
    half,
    utc,
    sign,
    zoneHours,
    zoneMinutes = "00",
  ] = TIME.exec(rest) ?? [];
  if (!(Number(hours) <= (half ? 12 : 23) && Number(minutes) < 60 && Number(seconds ?? 0) < 60)) {
    throw new BadCell(column, text, "Write it as 2026-03-14, or as 2026-03-14 21:30.");
  }
  const offsetMinutes = Number(zoneHours) * 60 + Number(zoneMinutes);
  if (Number(zoneMinutes) >= 60 || offsetMinutes > MAX_OFFSET_MINUTES) {
    throw new BadCell(column, text, "There is no such time zone.");
  }
  const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === "p" ? 12 : 0) : hours;
  return {
    time: `${two(hour)}:${minutes}:${two(seconds)}`,
    zone: utc ? UTC : sign && `${sign}${zoneHours}:${zoneMinutes}`,
    milliseconds: Number(fraction.padEnd(3, "0").slice(0, 3)),
  };
};

export type DateReader = (column: Column, text: string) => Written;

/** Reads the dates of one file, in which any one value can settle day against month for all. */
export const dateReaderFor = (rows: readonly TableRow[]): DateReader => {
  let fileOrders: FileOrders | undefined;

  const partsOf = (column: Column, text: string) => {
    let match = YEAR_FIRST.exec(text);
    if (match) return [match[0], match[1], match[2], match[3]];
    if ((match = DAY_THEN_NAME.exec(text)))
      return [match[0], match[3], two(monthNamed(match[2]!)), match[1]];
    if ((match = NAME_THEN_DAY.exec(text)))
      return [match[0], match[3], two(monthNamed(match[1]!)), match[2]];
    if (TIME.test(` ${text}`))
      throw new BadCell(column, text, "Put date and time in one cell, as in 2026-03-14 21:30.");
    if (!(match = YEAR_LAST.exec(text)))
      throw new BadCell(column, text, "Write the date as 2026-03-14.");
    const [whole, first, , second, year] = match;
    const order = orderOf(match, (fileOrders ??= ordersOfFile(rows)));
    if (!order) {
      throw new BadCell(
        column,
        text,
        "This date is ambiguous: day or month first? Write it as 2026-03-14.",
      );
    }
    return order === "dayFirst" ? [whole, year, second, first] : [whole, year, first, second];
  };

  return (column, cell) => {
    const text = plainDigits(cell);
    const [written = "", shortYear = "", month, day] = partsOf(column, text);
    const year = shortYear.padStart(4, "20");
    if (!isRealDate(Number(year), Number(month), Number(day))) {
      throw new BadCell(column, text, "There is no such date.");
    }
    const date = `${year}-${two(month)}-${two(day)}`;
    const rest = text.slice(written.length);
    return rest ? { date, ...timeIn(column, text, rest) } : { date, milliseconds: 0 };
  };
};

/**
 * A date alone is at noon, a time without an offset is in the device's zone, and so is an instant
 * in UTC. A `current` value that agrees with all that the cell says is kept, since it says more.
 */
export const timestampFrom = ({ date, time, zone }: Written, current?: Timestamp | null) => {
  const wallClock = `${date}T${time ?? NOON}`;
  if (!zone) {
    const agrees = current?.startsWith(time ? wallClock : date);
    return current && agrees ? current : timestampFromWallClock(wallClock);
  }
  if (zone !== UTC) return wallClock + zone;
  // An earlier import may have left the time on UTC's own clock, which says no more than the cell.
  const agrees =
    current && !current.endsWith("+00:00") && Date.parse(current) === Date.parse(wallClock + UTC);
  return agrees ? current : timestampFromWallClock(wallClock + UTC);
};

/** For stamps. An export writes them in UTC, so a date alone is the start of that day there. */
export const instantFrom = (written: Written) => {
  const { date, time, zone, milliseconds } = written;
  if (!time) return Date.parse(date);
  return Date.parse(zone ? `${date}T${time}${zone}` : timestampFrom(written)) + milliseconds;
};

import { dateOf, dayOf, type Day } from "@/domain/days";
import {
  MAX_END_AHEAD_DAYS,
  daysOfPeriod,
  endsTooFarAhead,
  lastLoggedDay,
  runsIntoAnother,
} from "@/domain/periods";
import type { PeriodFields } from "@/domain/records";
import { describeDay } from "@/domain/wording";

import { BadCell } from "./BadRow";
import type { DateReader } from "./dates";
import type { TableRow } from "./readTables";
import { uuidIn } from "./sheetIds";

// These hold only for rows without a UUID. The app's own export comes back exactly as it was.

const loneDayOf = ({ cells, overflows }: TableRow, readDate: DateReader) => {
  if (cells.endDate || overflows || uuidIn(cells.id)) return null;
  try {
    return dayOf(readDate("startDate", cells.startDate ?? "").date);
  } catch (error) {
    // The row is skipped with this cause when its turn comes.
    if (error instanceof BadCell) return null;
    throw error;
  }
};

/** Many people list each day of bleeding. The first row of such a run takes its last as the end. */
export const joinBleedingDays = (rows: readonly TableRow[], readDate: DateReader, today: Day) => {
  const days = rows.map((row) => {
    const day = loneDayOf(row, readDate);
    return day !== null && day <= today ? day : null;
  });
  const listed = new Set(days);
  return rows.flatMap((row, index) => {
    const first = days[index] ?? null;
    if (first === null) return row;
    if (listed.has(first - 1)) return [];
    let last = first;
    while (listed.has(last + 1)) last++;
    return last === first ? row : { ...row, cells: { ...row.cells, endDate: dateOf(last) } };
  });
};

/** `starts` are the first days of all the periods in the file and the diary. */
export const checkPeriodEnd = (fields: PeriodFields, starts: ReadonlySet<Day>, today: Day) => {
  const period = daysOfPeriod(fields);
  const refuse = (reason: string) => new BadCell("endDate", fields.endDate ?? "", reason);
  if (endsTooFarAhead(period, today)) {
    throw refuse(`It lies more than ${MAX_END_AHEAD_DAYS} days ahead.`);
  }
  for (let start = period.start + 1; start <= lastLoggedDay(period); start++) {
    if (starts.has(start) && runsIntoAnother(period, [{ start, end: null }])) {
      throw refuse(`It runs into the period that began on ${describeDay(start)}.`);
    }
  }
};

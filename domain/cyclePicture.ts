import { SEVERITY_BANDS, bandOf, type SeverityBand } from "./attacks";
import { CYCLE_LENGTHS, type TypicalLengths } from "./cycle";
import { intersect, overlaps, type Day, type DayRange, type Timestamp } from "./days";
import { bleedingDays, type PeriodSpan } from "./periods";
import type { Attack } from "./records";
import { severityByDay } from "./statistics";
import { LONGEST_GAP, lengthOf } from "./trackedCycles";
import { counted, describeDay } from "./wording";

const CYCLES_SHOWN = 12;
/** A row starts this long before its period, where the row above ends: no day is drawn twice. */
export const LEAD_DAYS = 5;

export type CycleRow = {
  start: Day;
  /** Null for the current cycle. */
  length: number | null;
  days: DayRange;
  bleeding: DayRange;
  /** A gap too long to be a cycle runs off the picture. */
  isCut: boolean;
};

export type CyclePicture = { rows: CycleRow[]; columns: number };

export type Dot = { day: Day; band: SeverityBand };

/** The last cycles up to today, or within a report's range. Null if there is none. */
export const pictureCycles = (
  periods: readonly PeriodSpan[],
  typical: TypicalLengths,
  today: Day,
  range: DayRange = { from: -Infinity, to: today },
): CyclePicture | null => {
  const bleeding = bleedingDays(periods, typical.typicalPeriodLen, today);
  const cycles = periods
    .map(({ start }, index) => {
      const next = periods[index + 1]?.start;
      const to = next === undefined ? today : next - LEAD_DAYS - 1;
      return {
        start,
        length: next === undefined ? null : next - start,
        days: { from: start - LEAD_DAYS, to },
        bleeding: bleeding[index]!,
        isTooLong: (next ?? today + 1) - start > LONGEST_GAP,
      };
    })
    .filter(({ days }) => overlaps(days, range))
    .slice(-CYCLES_SHOWN);
  const columns = Math.max(
    CYCLE_LENGTHS.usual,
    ...cycles.map(({ days, isTooLong }) => (isTooLong ? 0 : lengthOf(days))),
  );
  const rows = cycles
    .map(({ start, length, days, bleeding }) => {
      const inRange = intersect(days, range);
      const shown = intersect(inRange, { from: days.from, to: days.from + columns - 1 });
      const isCut = shown.to < inRange.to;
      return { start, length, days: shown, bleeding: intersect(bleeding, shown), isCut };
    })
    .filter(({ days }) => lengthOf(days) > 0);
  return rows.length === 0 ? null : { rows, columns };
};

export const daysPictured = ({ rows }: CyclePicture): DayRange => ({
  from: rows[0]!.days.from,
  to: rows.at(-1)!.days.to,
});

/** For each row, a dot on each attack day, as in the calendar. */
export const dotsOf = (picture: CyclePicture, attacks: readonly Attack[], now: Timestamp) => {
  const severities = severityByDay(attacks, daysPictured(picture), now);
  return picture.rows.map(({ days }) => {
    const dots: Dot[] = [];
    for (let day = days.from; day <= days.to; day++) {
      const severity = severities.get(day);
      if (severity !== undefined) dots.push({ day, band: bandOf(severity) });
    }
    return dots;
  });
};

export const describePicture = ({ rows }: CyclePicture) =>
  [
    `Each row is one cycle, from ${LEAD_DAYS} days before its period.`,
    rows.some(({ isCut }) => isCut) && `A gap of over ${LONGEST_GAP} days is cut short.`,
    "Dots are attack days.",
  ]
    .filter(Boolean)
    .join(" ");

/** What a screen reader says in place of a row. */
export const describeRow = ({ start, length, days, isCut }: CycleRow, dots: readonly Dot[]) => {
  const place = (day: Day) =>
    day < start ? `${counted(start - day, "day")} before` : `day ${day - start + 1}`;
  const attacks = dots.map(
    ({ day, band }) => `${place(day)}, ${SEVERITY_BANDS[band].name.toLowerCase()}`,
  );
  return [
    `Period of ${describeDay(start, "D MMMM YYYY")}`,
    length === null ? ", current cycle" : `, ${length} days until the next`,
    isCut ? `, shown up to ${place(days.to)}. ` : ". ",
    dots.length === 0 ? "No attacks." : `Attacks: ${attacks.join("; ")}.`,
  ].join("");
};

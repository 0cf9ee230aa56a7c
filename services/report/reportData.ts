import type { TypicalLengths } from "@/domain/cycle";
import type { DayRange, Timestamp } from "@/domain/days";
import { joinPeriods } from "@/domain/periods";
import { comparePhases } from "@/domain/phaseComparison";
import { attacksTouching } from "@/domain/statistics";
import { listTags } from "@/domain/tags";
import {
  readAttackTimes,
  readDosesOf,
  readEntries,
  readFirstDays,
  readPeriods,
  readTags,
} from "@/services/database/diary/queries";
import type { Sql } from "@/services/database/sql";

export type ReportOptions = {
  range: DayRange;
  now: Timestamp;
  withNotes: boolean;
  uses24Hours: boolean;
  /** Null with cycle tracking off: the report then holds nothing about cycles. */
  typical: TypicalLengths | null;
};

export type ReportData = Awaited<ReturnType<typeof readReportData>>;
export type CycleData = Awaited<ReturnType<typeof readCycles>>;

const readCycles = async (sql: Sql, typical: TypicalLengths, { range, now }: ReportOptions) => {
  const periods = joinPeriods(await readPeriods(sql));
  // Periods count from the diary's first attack, which may lie before the range.
  const attacks = await readAttackTimes(sql);
  return { periods, typical, comparison: comparePhases({ attacks, periods, typical, now, range }) };
};

export const readReportData = async (sql: Sql, options: ReportOptions) => {
  const { range, now, typical } = options;
  const entries = await readEntries(sql, range);
  const attacks = attacksTouching(entries.attacks, range, now);
  const attackIds = attacks.map(({ id }) => id);
  const cycles = typical && (await readCycles(sql, typical, options));
  return {
    ...options,
    attacks,
    /** Taken within the range, for whichever attack. */
    doses: entries.doses,
    /** Of the listed attacks, whenever they were taken. */
    attackDoses: await readDosesOf(sql, attackIds),
    tags: listTags(await readTags(sql)),
    firstAttack: cycles ? cycles.comparison.firstAttack : (await readFirstDays(sql)).attack,
    cycles,
  };
};

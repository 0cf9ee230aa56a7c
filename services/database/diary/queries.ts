import { byStart, type AttackTimes } from "@/domain/attacks";
import { dateOf, dayOf, instantOf, type DayRange, type PlainDate } from "@/domain/days";
import { MAX_ATTACK_DAYS } from "@/domain/limits";
import {
  RECORD_KINDS,
  RECORD_TABLE,
  type Attack,
  type Diary,
  type Dose,
  type FieldsOf,
  type RecordKind,
  type Stored,
} from "@/domain/records";
import { withStarters } from "@/domain/tags";
import { IN_LIST, selectObjects, type Sql, type SqlValue } from "@/services/database/sql";

/** A change of time zone can add two dates to an attack's longest span. */
const LONGEST_REACH_DAYS = MAX_ATTACK_DAYS + 2;

export const live = (kind: RecordKind) => `kind = '${kind}' AND data IS NOT NULL`;

const RECORD_COLUMNS = { id: "id", updatedAt: "updated_at", data: { json: "data" } };

const select = async <Kind extends RecordKind>(
  sql: Sql,
  where: string,
  params: SqlValue[] = [],
) => {
  const rows = await selectObjects<{ id: string; updatedAt: number; data: FieldsOf[Kind] }>(
    sql,
    RECORD_COLUMNS,
    `records WHERE ${where}`,
    params,
  );
  return rows.map(({ id, updatedAt, data }): Stored<Kind> =>
    Object.assign(data, { id, updatedAt }),
  );
};

const selectAll = <Kind extends RecordKind>(sql: Sql, kind: Kind) =>
  select<Kind>(sql, `${live(kind)} ORDER BY day`);

const selectBetween = <Kind extends RecordKind>(sql: Sql, kind: Kind, { from, to }: DayRange) =>
  select<Kind>(sql, `${live(kind)} AND day BETWEEN ? AND ?`, [dateOf(from), dateOf(to)]);

const byTimeTaken = (a: Dose, b: Dose) =>
  instantOf(a.takenAt) - instantOf(b.takenAt) || (a.id < b.id ? -1 : 1);

export const readTags = async (sql: Sql) => withStarters(await selectAll(sql, "tag"));
export const readPeriods = (sql: Sql) => selectAll(sql, "period");
export const readOpenAttacks = (sql: Sql) => select<"attack">(sql, "is_open = 1");

/** The attacks that may reach into the range, in order; the domain decides which do. */
export const readAttacksNear = async (sql: Sql, { from, to }: DayRange) =>
  (await selectBetween(sql, "attack", { from: from - LONGEST_REACH_DAYS, to })).sort(byStart);

/** All that the figures of a range are counted from. */
export const readEntries = async (sql: Sql, range: DayRange) => ({
  attacks: await readAttacksNear(sql, range),
  doses: await selectBetween(sql, "dose", range),
});

export const readAttackTimes = (sql: Sql) =>
  selectObjects<AttackTimes>(
    sql,
    { startAt: "data ->> 'startAt'", endAt: "data ->> 'endAt'" },
    `records INDEXED BY attack_times WHERE ${live("attack")}`,
  );

export const readDosesOf = async (sql: Sql, attackIds: readonly string[]) => {
  const where = `attack_id ${IN_LIST}`;
  return (await select<"dose">(sql, where, [JSON.stringify(attackIds)])).sort(byTimeTaken);
};

export const readAttack = async (sql: Sql, id: string) => {
  const [attack] = await select<"attack">(sql, `id = ? AND ${live("attack")}`, [id]);
  return attack ?? null;
};

/** The attacks that `where` picks, and their doses, each in order and in one trip to the database. */
const selectWithDoses = async (sql: Sql, where: string, params: SqlValue[] = []) => {
  const records = await select<"attack" | "dose">(
    sql,
    `rowid IN (WITH picked AS (SELECT rowid AS place, id FROM records WHERE ${where})
      SELECT place FROM picked UNION ALL SELECT rowid FROM records WHERE attack_id IN (SELECT id FROM picked))`,
    params,
  );
  return {
    attacks: records.filter((record): record is Attack => !("attackId" in record)).sort(byStart),
    doses: records.filter((record): record is Dose => "attackId" in record).sort(byTimeTaken),
  };
};

export const readAttackWithDoses = async (sql: Sql, id: string) => {
  const { attacks, doses } = await selectWithDoses(sql, `id = ? AND ${live("attack")}`, [id]);
  return { attack: attacks[0] ?? null, doses };
};

/** The attacks that may reach into the range, and their doses. */
export const readAttacksWithDosesNear = (sql: Sql, { from, to }: DayRange) =>
  selectWithDoses(sql, `${live("attack")} AND day BETWEEN ? AND ?`, [
    dateOf(from - LONGEST_REACH_DAYS),
    dateOf(to),
  ]);

/** The day of the earliest attack, and that of the earliest attack, dose or period. */
export const readFirstDays = async (sql: Sql) => {
  const firsts = RECORD_KINDS.filter((kind) => RECORD_TABLE[kind].dateField)
    .map((kind) => `SELECT '${kind}' AS kind, min(day) AS date FROM records WHERE ${live(kind)}`)
    .join(" UNION ALL ");
  const rows = await selectObjects<{ kind: RecordKind; date: PlainDate }>(
    sql,
    { kind: "kind", date: "date" },
    `(${firsts}) WHERE date IS NOT NULL ORDER BY date`,
  );
  const firstDayOf = (row?: { date: PlainDate }) => (row ? dayOf(row.date) : null);
  return {
    attack: firstDayOf(rows.find(({ kind }) => kind === "attack")),
    any: firstDayOf(rows[0]),
  };
};

export const readDiary = async (sql: Sql): Promise<Diary> => ({
  attacks: await selectAll(sql, "attack"),
  doses: await selectAll(sql, "dose"),
  periods: await readPeriods(sql),
  tags: await readTags(sql),
});

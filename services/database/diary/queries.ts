import { byStart, type AttackTimes } from "@/domain/attacks";
import { dateOf, dayOf, instantOf, type DayRange, type PlainDate } from "@/domain/days";
import type { Diary, Dose, RecordKind, Stored } from "@/domain/records";
import { withStarters } from "@/domain/tags";
import { IN_LIST, selectJson, type Sql, type SqlValue } from "@/services/database/sql";

/** An attack lasts 7 days at most, and a change of time zone can add two dates to that. */
const LONGEST_REACH_DAYS = 9;

const STORED_JSON = `substr(data, 1, length(data) - 1)
  || ',"id":' || json_quote(id) || ',"updatedAt":' || updated_at || '}'`;

const live = (kind: RecordKind) => `kind = '${kind}' AND data IS NOT NULL`;

const select = <Kind extends RecordKind>(sql: Sql, where: string, params: SqlValue[] = []) =>
  selectJson<Stored<Kind>>(sql, STORED_JSON, `records WHERE ${where}`, params);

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
  selectJson<AttackTimes>(
    sql,
    `'{"startAt":"' || (data ->> 'startAt') || '","endAt":' ||
      ifnull('"' || (data ->> 'endAt') || '"', 'null') || '}'`,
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

/** The day of the earliest attack, and that of the earliest attack, dose or period. */
export const readFirstDays = async (sql: Sql) => {
  const firsts = (["attack", "dose", "period"] as const)
    .map((kind) => `SELECT min(day) AS date FROM records WHERE ${live(kind)}`)
    .join(" UNION ALL ");
  const dates = await selectJson<PlainDate | null>(sql, "json_quote(date)", `(${firsts})`);
  const days = dates.map((date) => (date === null ? null : dayOf(date)));
  const known = days.filter((day) => day !== null);
  return { attack: days[0] ?? null, any: known.length > 0 ? Math.min(...known) : null };
};

export const readDiary = async (sql: Sql): Promise<Diary> => ({
  attacks: await selectAll(sql, "attack"),
  doses: await selectAll(sql, "dose"),
  periods: await readPeriods(sql),
  tags: await readTags(sql),
});

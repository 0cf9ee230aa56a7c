export type SqlValue = string | number | null;

/** The part of expo-sqlite's asynchronous API that the app uses. */
export type Sql = {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
};

/** Matches a JSON array parameter. One statement over it is far faster than one for each id. */
export const IN_LIST = "IN (SELECT value FROM json_each(?))";

export const selectValue = async <Value>(sql: Sql, source: string, params: SqlValue[] = []) => {
  const [row] = await sql.getAllAsync<Record<string, Value>>(source, params);
  return row ? (Object.values(row)[0] ?? null) : null;
};

export const selectCount = async (sql: Sql, source: string, params: SqlValue[] = []) =>
  (await selectValue<number>(sql, source, params)) ?? 0;

/**
 * Reads rows whose `json` expression is JSON text. They cross from SQLite as one string, which
 * costs a fraction of what building each row's object does.
 */
export const selectJson = async <Row>(
  sql: Sql,
  json: string,
  from: string,
  params: SqlValue[] = [],
): Promise<Row[]> => {
  const source = `SELECT group_concat(item) FROM (SELECT ${json} AS item FROM ${from})`;
  return JSON.parse(`[${(await selectValue<string>(sql, source, params)) ?? ""}]`) as Row[];
};

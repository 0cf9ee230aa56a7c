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

/** An SQL expression for a plain value, or under `json` one that is JSON text already. */
type Source = string | { json: string };

export const asBoolean = (column: string): Source => ({ json: `iif(${column}, 'true', 'false')` });

const asJson = (source: Source) =>
  typeof source === "string" ? `json_quote(${source})` : `ifnull(${source.json}, 'null')`;

/**
 * Reads each row as an object with these fields. The rows cross from SQLite as one JSON string,
 * which is far cheaper than one object each. `json_object` is avoided because it would parse every
 * stored record again, and refuses one that is deeply nested.
 */
export const selectObjects = async <Row>(
  sql: Sql,
  fields: Record<keyof Row, Source>,
  from: string,
  params: SqlValue[] = [],
): Promise<Row[]> => {
  const members = Object.entries<Source>(fields).map(
    ([name, source]) => `"${name}":' || ${asJson(source)} || '`,
  );
  const query = `SELECT group_concat(item) FROM (SELECT '{${members.join()}}' AS item FROM ${from})`;
  const items = (await selectValue<string>(sql, query, params)) ?? "";
  try {
    return JSON.parse(`[${items}]`) as Row[];
  } catch {
    // SQLite does not notice damage inside a stored text. These are its words for such a text.
    throw new Error("malformed JSON");
  }
};

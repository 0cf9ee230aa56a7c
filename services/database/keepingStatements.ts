import type { SQLiteDatabase, SQLiteStatement } from "expo-sqlite";

import type { Sql, SqlValue } from "./sql";

/**
 * expo-sqlite prepares and finalises a statement for each query, and both are trips to its thread.
 * Every value is bound, so the app has only a few dozen statements, and they are kept.
 */
export const keepingStatements = (database: SQLiteDatabase): Sql => {
  const statements = new Map<string, SQLiteStatement>();
  const using = async <Result>(
    source: string,
    work: (statement: SQLiteStatement) => Promise<Result>,
  ) => {
    const statement = statements.get(source) ?? (await database.prepareAsync(source));
    statements.set(source, statement);
    try {
      return await work(statement);
    } catch (error) {
      // A statement repeats its last error when it is next reset.
      statements.delete(source);
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  };
  return {
    execAsync: (source) => database.execAsync(source),
    runAsync: (source, params) => using(source, (statement) => statement.executeAsync(params)),
    getAllAsync: <Row>(source: string, params: SqlValue[]) =>
      using(source, async (statement) => (await statement.executeAsync<Row>(params)).getAllAsync()),
  };
};

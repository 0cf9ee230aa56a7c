import initSqlJs, { type Database, type SqlJsStatic } from "sql.js";

import type { Sql, SqlValue } from "@/services/database/sql";

let engine: Promise<SqlJsStatic> | undefined;

/** A real SQLite database in memory, empty or from a file's bytes. */
export const openSqlite = async (bytes?: Uint8Array) => {
  const sqlite = new (await (engine ??= initSqlJs())).Database(bytes);
  // Spares every statement a look at the emulated file system.
  sqlite.run("PRAGMA locking_mode = EXCLUSIVE");
  return sqlite;
};

export const selectFrom = <Row>(sqlite: Database, source: string, params: SqlValue[] = []) => {
  const statement = sqlite.prepare(source, params);
  try {
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
};

/** `before` sees each statement first, and may fail it or hold it for ever. */
export const sqlOver = (sqlite: Database, before?: (source: string) => unknown): Sql => {
  const all = async <Row>(source: string, params: SqlValue[]) => {
    const held = before?.(source);
    if (held instanceof Promise) await held;
    return selectFrom<Row>(sqlite, source, params);
  };
  return {
    execAsync: async (source) => {
      const held = before?.(source);
      if (held instanceof Promise) await held;
      sqlite.run(source);
    },
    runAsync: all,
    getAllAsync: all,
  };
};

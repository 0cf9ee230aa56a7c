import initSqlJs, { type Database, type SqlJsStatic, type Statement } from "sql.js";

import type { Sql, SqlValue } from "@/services/database/sql";

let engine: Promise<SqlJsStatic> | undefined;

/** A real SQLite database in memory, empty or from a file's bytes. */
export const openSqlite = async (bytes?: Uint8Array) => {
  const sqlite = new (await (engine ??= initSqlJs())).Database(bytes);
  // Spares every statement a look at the emulated file system.
  sqlite.run(
    "PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = MEMORY; PRAGMA temp_store = MEMORY",
  );
  return sqlite;
};

const prepared = new WeakMap<Database, Map<string, Statement>>();

/** Statements are kept, as in the app. */
export const selectFrom = <Row>(sqlite: Database, source: string, params: SqlValue[] = []) => {
  const statements = prepared.get(sqlite) ?? new Map<string, Statement>();
  const statement = statements.get(source) ?? sqlite.prepare(source);
  prepared.set(sqlite, statements.set(source, statement));
  try {
    statement.bind(params);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.reset();
  }
};

/** The file's bytes. Exporting frees every statement. */
export const exportFile = (sqlite: Database) => {
  prepared.delete(sqlite);
  return sqlite.export();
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

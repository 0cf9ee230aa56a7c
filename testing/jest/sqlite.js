// Stands where expo-sqlite's native module does, so that its real JavaScript runs on real SQLite.
const { openSqlite } = require("../sqlJs");

/** The one database file, which outlives a relaunch. `onStatement` may throw, as a full disk would. */
const disk = { sqlite: null, onStatement: null, openings: 0 };

class NativeDatabase {
  async initAsync() {
    disk.openings++;
    disk.sqlite ??= await openSqlite();
  }
  async execAsync(source) {
    disk.onStatement?.(source);
    disk.sqlite.run(source);
  }
  async prepareAsync(statement, source) {
    Object.assign(statement, { source, prepared: disk.sqlite.prepare(source) });
  }
}

class NativeStatement {
  async runAsync(_database, params) {
    disk.onStatement?.(this.source);
    this.prepared.bind(Object.values(params));
    this.hasRows = this.prepared.step();
    return {
      changes: 0,
      lastInsertRowId: 0,
      firstRowValues: this.hasRows ? this.prepared.get() : [],
    };
  }
  async getAllAsync() {
    const rows = [];
    while (this.hasRows && this.prepared.step()) rows.push(this.prepared.get());
    return rows;
  }
  async getColumnNamesAsync() {
    return this.prepared.getColumnNames();
  }
  async finalizeAsync() {
    this.prepared.free();
  }
}

const ensureDatabasePathExistsAsync = async () => undefined;

module.exports = {
  __esModule: true,
  default: {
    NativeDatabase,
    NativeStatement,
    ensureDatabasePathExistsAsync,
    defaultDatabaseDirectory: "/",
  },
  disk,
};

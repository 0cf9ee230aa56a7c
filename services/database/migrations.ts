import { Refusal } from "@/utils/Refusal";

import { selectCount, type Sql } from "./sql";

/** Entry N takes a database from version N to N + 1. A released entry never changes. */
export const MIGRATIONS: readonly string[] = [
  `
  -- Fields are JSON, so that those which only a newer release knows survive an edit here.
  CREATE TABLE records (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL,
    updated_at INTEGER NOT NULL,
    data TEXT,                          -- NULL in a tombstone
    queued INTEGER NOT NULL DEFAULT 0,  -- waits to be sent to iCloud
    base TEXT,                          -- queued attack: the iCloud version that it builds on
    sent TEXT,                          -- queued attack: the version last handed to iCloud
    import_mark INTEGER,                -- the import that brought it, until the next pull
    server_date INTEGER,                -- tombstone: when iCloud stored it
    -- Copied from the fields by the write path, for the indexes.
    day TEXT,
    attack_id TEXT,
    is_open INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX records_by_day ON records (kind, day) WHERE data IS NOT NULL;
  CREATE INDEX open_attacks ON records (id) WHERE is_open = 1;
  CREATE INDEX doses_by_attack ON records (attack_id) WHERE attack_id IS NOT NULL;
  CREATE INDEX queue ON records (kind = 'dose') WHERE queued = 1;
  CREATE INDEX imported ON records (import_mark) WHERE import_mark IS NOT NULL;
  CREATE INDEX tombstones ON records (server_date) WHERE data IS NULL;

  -- Kept beside the records, so that a restored backup rolls back whole.
  CREATE TABLE binding (
    only_row INTEGER PRIMARY KEY CHECK (only_row = 1),
    account TEXT NOT NULL,
    diary_id TEXT NOT NULL,
    token TEXT,
    nonce TEXT,
    marker_date INTEGER
  );

  -- iCloud records that this release cannot read.
  CREATE TABLE set_aside (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL,
    updated_at INTEGER NOT NULL
  );

  -- Edits to an attack that lost against another device's.
  CREATE TABLE replaced_edits (
    serial INTEGER PRIMARY KEY AUTOINCREMENT,
    attack_id TEXT NOT NULL,
    version TEXT NOT NULL,
    changed TEXT NOT NULL
  );
  CREATE INDEX replaced_by_attack ON replaced_edits (attack_id);

  CREATE TABLE imports (last_mark INTEGER NOT NULL);
  INSERT INTO imports VALUES (0);
  `,
  // The phase comparison reads every attack's times; this spares it their notes and their doses.
  `CREATE INDEX attack_times ON records (data ->> 'startAt', data ->> 'endAt')
    WHERE kind = 'attack' AND data IS NOT NULL`,
  // Marks a row whose id an import made up. Until it is sent, it gives way to its match in iCloud.
  "ALTER TABLE records ADD COLUMN provisional INTEGER NOT NULL DEFAULT 0",
  `
  -- Digests of the keys by which a sheet without UUIDs may know a record. They stay on the device.
  CREATE TABLE aliases (digest TEXT PRIMARY KEY NOT NULL, record_id TEXT NOT NULL) WITHOUT ROWID;
  CREATE INDEX aliases_by_record ON aliases (record_id);
  CREATE TRIGGER drop_aliases AFTER DELETE ON records BEGIN
    DELETE FROM aliases WHERE record_id = old.id;
  END
  `,
  `
  -- Every kind of record is merged field by field. A base now holds its stamp beside its fields.
  UPDATE records SET base = '{"updatedAt":0,"data":' || base || '}' WHERE base IS NOT NULL;
  -- In a dose's tombstone: the attack that took the dose with it.
  ALTER TABLE records ADD COLUMN deleted_with TEXT;
  CREATE INDEX provisional_rows ON records (id) WHERE provisional = 1;

  -- What was handed to iCloud in each push whose outcome is not yet known.
  CREATE TABLE sent_versions (
    receipt TEXT NOT NULL,
    id TEXT NOT NULL,
    updated_at INTEGER NOT NULL,
    data TEXT
  );
  CREATE INDEX sent_by_record ON sent_versions (id);
  INSERT INTO sent_versions SELECT '', id, 0, sent FROM records WHERE sent IS NOT NULL;
  ALTER TABLE records DROP COLUMN sent;

  -- The pages of a pull that is not yet complete, each with the token that follows it.
  CREATE TABLE inbox (serial INTEGER PRIMARY KEY, token TEXT NOT NULL, page TEXT NOT NULL);

  ALTER TABLE binding ADD COLUMN receipt TEXT;       -- of this device's latest stored push
  ALTER TABLE binding ADD COLUMN erased_at INTEGER;  -- Delete all, until the next complete pull

  ALTER TABLE set_aside ADD COLUMN cause TEXT NOT NULL DEFAULT 'unfetched';

  ALTER TABLE replaced_edits RENAME COLUMN attack_id TO record_id;
  -- A replaced edit goes with its record, or once the record holds those values again.
  CREATE TRIGGER forget_replaced AFTER INSERT ON records BEGIN
    DELETE FROM replaced_edits WHERE record_id = new.id AND (new.data IS NULL OR NOT EXISTS (
      SELECT 1 FROM json_each(changed) WHERE version -> value IS NOT new.data -> value));
  END
  `,
  // The usual doses are found through this, without reading every dose.
  `CREATE INDEX dose_pairs
    ON records (data ->> 'medicationId', data ->> 'dose', unixepoch(data ->> 'takenAt'))
    WHERE kind = 'dose' AND data IS NOT NULL`,
];

export const migrate = async (sql: Sql, migrations = MIGRATIONS) => {
  const version = await selectCount(sql, "PRAGMA user_version");
  if (version > migrations.length) {
    throw new Refusal("It was saved by a newer version of this app. Update the app to open it.");
  }
  if (version === migrations.length) return;
  const steps = migrations.slice(version).join(";");
  try {
    await sql.execAsync(`BEGIN; ${steps}; PRAGMA user_version = ${migrations.length}; COMMIT`);
  } catch (error) {
    await sql.execAsync("ROLLBACK").catch(() => undefined);
    throw error;
  }
};

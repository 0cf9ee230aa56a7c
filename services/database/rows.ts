import { RECORD_TABLE, isRecordKind, type OpenFields, type Version } from "@/domain/records";
import { batches } from "@/utils/batches";

import type { Transaction } from "./DiaryDatabase";
import { IN_LIST, asBoolean, selectObjects, type Sql } from "./sql";

/** The version that an unsent edit was made on. */
export type Base = { updatedAt: number; data: OpenFields };

/** A record with its sync state. The columns are explained in the migrations. */
export type Row = Version & {
  queued: boolean;
  /** Null where there is no unsent edit to tell apart: the row then competes whole, by its stamp. */
  base: Base | null;
  importMark: number | null;
  isProvisional: boolean;
  serverDate: number | null;
  deletedWith: string | null;
};

const ROWS_PER_STATEMENT = 200;

const ROW_FIELDS = {
  id: "id",
  kind: "kind",
  updatedAt: "updated_at",
  data: { json: "data" },
  queued: asBoolean("queued"),
  base: { json: "base" },
  importMark: "import_mark",
  isProvisional: asBoolean("provisional"),
  serverDate: "server_date",
  deletedWith: "deleted_with",
};

export const selectRows = (sql: Sql, where: string, params: (string | number)[] = []) =>
  selectObjects<Row>(sql, ROW_FIELDS, `records WHERE ${where}`, params);

export const rowsWithIds = async (sql: Sql, ids: readonly string[]) => {
  const rows = await selectRows(sql, `id ${IN_LIST}`, [JSON.stringify(ids)]);
  return new Map(rows.map((row) => [row.id, row]));
};

/** A version that iCloud holds as it is. */
export const settled = ({ id, kind, updatedAt, data }: Version): Row => ({
  id,
  kind,
  updatedAt,
  data,
  queued: false,
  base: null,
  importMark: null,
  isProvisional: false,
  serverDate: null,
  deletedWith: null,
});

/** A version that takes the place of `previous` and waits to be sent, but is nobody's edit. */
export const queuedCopy = (previous: Row | undefined, version: Version): Row => {
  const row = { ...settled(version), queued: true };
  if (!previous || !version.data) return row;
  return { ...row, importMark: previous.importMark, isProvisional: previous.isProvisional };
};

/** An edit of `previous` that waits to be sent. Edits in a row keep the base of the first. */
export const queuedAfter = (previous: Row | undefined, version: Version): Row => {
  const row = queuedCopy(previous, version);
  if (!previous?.data || !version.data) return row;
  return { ...row, base: previous.base ?? { updatedAt: previous.updatedAt, data: previous.data } };
};

/** The same fields under a later stamp, so that they outrank a delete. */
export const restamped = (row: Row, updatedAt: number) => queuedAfter(row, { ...row, updatedAt });

/** Above the version that it follows, even if this device's clock is behind the last writer's. */
export const nextStamp = (previous: { updatedAt: number } | undefined, now: number) =>
  Math.max(now, (previous?.updatedAt ?? 0) + 1);

export const tombstoneOf = (row: Omit<Version, "data">, now: number) =>
  queuedCopy(undefined, { id: row.id, kind: row.kind, updatedAt: nextStamp(row, now), data: null });

/** The attack of a live dose. */
export const attackIdOf = ({ kind, data }: Pick<Version, "kind" | "data">) =>
  kind === "dose" && data ? String(data.attackId) : null;

const asText = (value: object | null) => value && JSON.stringify(value);

const columnsOf = ({ id, kind, updatedAt, data, ...state }: Row) => {
  const dateField = isRecordKind(kind) && RECORD_TABLE[kind].dateField;
  const date = dateField && data?.[dateField];
  return [
    id,
    kind,
    updatedAt,
    asText(data),
    Number(state.queued),
    asText(state.base),
    state.importMark,
    Number(state.isProvisional),
    state.serverDate,
    state.deletedWith,
    typeof date === "string" ? date.slice(0, 10) : null,
    attackIdOf({ kind, data }),
    Number(kind === "attack" && data?.endAt === null),
  ];
};

const COLUMNS = [
  "id",
  "kind",
  "updated_at",
  "data",
  "queued",
  "base",
  "import_mark",
  "provisional",
  "server_date",
  "deleted_with",
  "day",
  "attack_id",
  "is_open",
];
const PUT_ROWS = `INSERT OR REPLACE INTO records (${COLUMNS.join()})
  SELECT ${COLUMNS.map((_, index) => `value ->> ${index}`).join()} FROM json_each(?)`;

/** A tombstone can be of a kind that only a newer release knows. It concerns the queue alone. */
const noteTouched = ({ touched }: Transaction, rows: readonly Row[]) => {
  for (const { kind } of rows) touched.add(isRecordKind(kind) ? kind : "queue");
};

/** The one statement through which records are written: by forms, import and sync alike. */
export const putRows = async (transaction: Transaction, rows: readonly Row[]) => {
  for (const batch of batches(rows, ROWS_PER_STATEMENT)) {
    await transaction.sql.runAsync(PUT_ROWS, [JSON.stringify(batch.map(columnsOf))]);
  }
  noteTouched(transaction, rows);
  // A delete leaves none of the record's text on the device.
  const gone = rows.filter(({ queued, data }) => queued && !data).map(({ id }) => id);
  if (gone.length === 0) return;
  await transaction.sql.runAsync(`DELETE FROM sent_versions WHERE id ${IN_LIST}`, [
    JSON.stringify(gone),
  ]);
};

/** Removes rows without leaving tombstones. */
export const dropRows = async (transaction: Transaction, rows: readonly Row[]) => {
  if (rows.length === 0) return;
  const ids = [JSON.stringify(rows.map(({ id }) => id))];
  await transaction.sql.runAsync(`DELETE FROM records WHERE id ${IN_LIST}`, ids);
  await transaction.sql.runAsync(`DELETE FROM replaced_edits WHERE record_id ${IN_LIST}`, ids);
  noteTouched(transaction, rows);
};

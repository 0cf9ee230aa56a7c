import { RECORD_TABLE, isRecordKind, type OpenFields, type Version } from "@/domain/records";
import { batches } from "@/utils/batches";

import type { Transaction } from "./DiaryDatabase";
import { IN_LIST, asBoolean, selectObjects, type Sql } from "./sql";

/** A record with its sync state. The columns are explained in the migrations. */
export type Row = Version & {
  queued: boolean;
  base: OpenFields | null;
  sent: OpenFields | null;
  importMark: number | null;
  isProvisional: boolean;
  serverDate: number | null;
};

const ROWS_PER_STATEMENT = 200;

const ROW_FIELDS = {
  id: "id",
  kind: "kind",
  updatedAt: "updated_at",
  data: { json: "data" },
  queued: asBoolean("queued"),
  base: { json: "base" },
  sent: { json: "sent" },
  importMark: "import_mark",
  isProvisional: asBoolean("provisional"),
  serverDate: "server_date",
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
  sent: null,
  importMark: null,
  isProvisional: false,
  serverDate: null,
});

/** A local version that follows `previous` and waits to be sent. */
export const queuedAfter = (previous: Row | undefined, version: Version): Row => {
  const row = { ...settled(version), queued: true };
  if (!previous || !version.data) return row;
  row.importMark = previous.importMark;
  row.isProvisional = previous.isProvisional;
  if (version.kind === "attack") {
    row.base = previous.queued ? previous.base : previous.data;
    row.sent = previous.sent;
  }
  return row;
};

/** Above the version that it follows, even if this device's clock is behind the last writer's. */
export const nextStamp = (previous: { updatedAt: number } | undefined, now: number) =>
  Math.max(now, (previous?.updatedAt ?? 0) + 1);

export const tombstoneOf = (row: Pick<Version, "id" | "kind" | "updatedAt">, now: number) =>
  queuedAfter(undefined, {
    id: row.id,
    kind: row.kind,
    updatedAt: nextStamp(row, now),
    data: null,
  });

const asText = (fields: OpenFields | null) => fields && JSON.stringify(fields);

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
    asText(state.sent),
    state.importMark,
    Number(state.isProvisional),
    state.serverDate,
    typeof date === "string" ? date.slice(0, 10) : null,
    (kind === "dose" && data?.attackId) || null,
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
  "sent",
  "import_mark",
  "provisional",
  "server_date",
  "day",
  "attack_id",
  "is_open",
];
const PUT_ROWS = `INSERT OR REPLACE INTO records (${COLUMNS.join()})
  SELECT ${COLUMNS.map((_, index) => `value ->> ${index}`).join()} FROM json_each(?)`;

const dropReplacedEdits = ({ sql }: Transaction, attackIds: readonly string[]) =>
  sql.runAsync(`DELETE FROM replaced_edits WHERE attack_id ${IN_LIST}`, [
    JSON.stringify(attackIds),
  ]);

/** A tombstone can be of a kind that only a newer release knows. It concerns the queue alone. */
const noteTouched = ({ touched }: Transaction, rows: readonly Row[]) => {
  for (const { kind } of rows) touched.add(isRecordKind(kind) ? kind : "queue");
};

/** The one statement through which records are written: by forms, import and sync alike. */
export const putRows = async (transaction: Transaction, rows: readonly Row[]) => {
  for (const batch of batches(rows, ROWS_PER_STATEMENT)) {
    transaction.rollBackIfUserWaits();
    await transaction.sql.runAsync(PUT_ROWS, [JSON.stringify(batch.map(columnsOf))]);
  }
  noteTouched(transaction, rows);
  const gone = rows.filter(({ kind, data }) => kind === "attack" && !data).map(({ id }) => id);
  if (gone.length > 0) await dropReplacedEdits(transaction, gone);
};

/** Removes rows without leaving tombstones. */
export const dropRows = async (transaction: Transaction, rows: readonly Row[]) => {
  if (rows.length === 0) return;
  const ids = rows.map(({ id }) => id);
  await transaction.sql.runAsync(`DELETE FROM records WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
  await dropReplacedEdits(transaction, ids);
  noteTouched(transaction, rows);
};

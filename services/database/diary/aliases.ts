import { v5 as uuidFromName } from "uuid";

import { clockIdentityOf, identityOf, NO_TAGS } from "@/domain/identity";
import { isRecordKind, type FieldsOf, type RecordKind, type Version } from "@/domain/records";
import type { Transaction } from "@/services/database/DiaryDatabase";
import { selectObjects, selectValue, type Sql } from "@/services/database/sql";

// An alias is a key by which a sheet without UUIDs may know a record: the start or name that it had
// before it was edited or deleted, or its number in a sheet. Only a digest of the key is stored.

export type Alias = { kind: RecordKind; key: string; recordId: string };

/** With another value, no stored digest would be found again. */
const DIGEST_NAMESPACE = "6e2c9b74-0a51-4f3d-8c17-d94b3a7e5f20";

const digestOf = (kind: RecordKind, key: string) =>
  uuidFromName(new TextEncoder().encode(`${kind} ${key}`), DIGEST_NAMESPACE);

export const putAliases = async (sql: Sql, aliases: readonly Alias[]) => {
  if (aliases.length === 0) return;
  await sql.runAsync("REPLACE INTO aliases SELECT value ->> 0, value ->> 1 FROM json_each(?)", [
    JSON.stringify(aliases.map(({ kind, key, recordId }) => [digestOf(kind, key), recordId])),
  ]);
};

/** A record's fields before and after a write. Null stands for none, or for a tombstone. */
export type Rewrite = Pick<Version, "id" | "kind"> & Record<"before" | "after", Version["data"]>;

const identitiesOf = (kind: RecordKind, data: Version["data"]) => {
  const fields = data as FieldsOf[RecordKind] | null;
  if (!fields) return [];
  return [identityOf, clockIdentityOf].flatMap((keyOf) => keyOf(kind, fields, NO_TAGS) ?? []);
};

/** Keeps what each record was matched by until now, so that an import does not add it again. */
export const noteFormerIdentities = ({ sql }: Transaction, rewrites: readonly Rewrite[]) =>
  putAliases(
    sql,
    rewrites.flatMap(({ id, kind, before, after }) => {
      if (!before || !isRecordKind(kind)) return [];
      const kept = identitiesOf(kind, after);
      const lost = identitiesOf(kind, before).filter((key) => !kept.includes(key));
      return lost.map((key) => ({ kind, key, recordId: id }));
    }),
  );

export const isDiaryEmpty = async (sql: Sql) =>
  !(await selectValue(sql, "SELECT 1 FROM records WHERE data IS NOT NULL LIMIT 1"));

/** A pull that leaves the diary empty has brought a Delete all, after which no trace may stay. */
export const notePulledRewrites = async (transaction: Transaction, rewrites: Rewrite[]) => {
  const { sql } = transaction;
  const hasDeleted = rewrites.some(({ before, after }) => before && !after);
  if (hasDeleted && (await isDiaryEmpty(sql))) await sql.execAsync("DELETE FROM aliases");
  else await noteFormerIdentities(transaction, rewrites);
};

export type Aliases = Awaited<ReturnType<typeof readAliases>>;

export const readAliases = async (sql: Sql) => {
  const rows = await selectObjects<{ digest: string; id: string }>(
    sql,
    { digest: "digest", id: "record_id" },
    "aliases",
  );
  const ids = new Map(rows.map(({ digest, id }) => [digest, id]));
  const bare = await selectObjects<{ id: string }>(
    sql,
    { id: "id" },
    "records WHERE data IS NULL AND id NOT IN (SELECT record_id FROM aliases)",
  );
  return {
    recordOf: (kind: RecordKind, key: string) =>
      ids.size > 0 ? ids.get(digestOf(kind, key)) : undefined,
    /** Tombstones of which nothing but the id is known. */
    bareTombstones: new Set(bare.map(({ id }) => id)),
  };
};

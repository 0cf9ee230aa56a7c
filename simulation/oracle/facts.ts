import type { Database } from "sql.js";

// The oracle reads raw SQL rows and raw payloads. It imports nothing from the app.

export type Fields = Record<string, unknown>;
export type Fact = { id: string; kind: string; stamp: number; fields: Fields | null; key: string };
export type Facts = Map<string, Fact>;

export const NINETY_DAYS_MS = 90 * 86_400_000;

class Violation extends Error {}

export function demand(holds: unknown, problem: string, ...evidence: unknown[]): asserts holds {
  if (!holds) throw new Violation(`${problem}: ${JSON.stringify(evidence)}`);
}

const factOf = (id: string, kind: string, stamp: number, fields: Fields | null): Fact => {
  const content = fields && Object.entries(fields).sort(([a], [b]) => (a < b ? -1 : 1));
  return { id, kind, stamp, fields, key: JSON.stringify([id, stamp, content]) };
};

export const rawRows = (sqlite: Database, source: string) => sqlite.exec(source)[0]?.values ?? [];

export const factsOnDevice = (sqlite: Database): Facts =>
  new Map(
    rawRows(sqlite, "SELECT id, kind, updated_at, data FROM records").map(
      ([id, kind, stamp, data]) => [
        String(id),
        factOf(String(id), String(kind), Number(stamp), JSON.parse(String(data))),
      ],
    ),
  );

/** The diary's id if the records hold a marker, the other records, and those in a later format. */
export const factsOnServer = (records: Iterable<[string, { payload?: string }]>) => {
  const facts: Facts = new Map();
  const unreadable = new Set<string>();
  let diaryId: string | undefined;
  for (const [id, { payload = "" }] of records) {
    const parsed = JSON.parse(payload);
    if (parsed.kind === "marker") {
      diaryId = parsed.diaryId;
      continue;
    }
    const isBare = Object.keys(parsed).sort().join() === "deleted,format,kind,updatedAt";
    demand(parsed.deleted === isBare, "a tombstone holds data", parsed);
    if (parsed.format > 1) unreadable.add(id);
    facts.set(id, factOf(id, parsed.kind, parsed.updatedAt, parsed.data ?? null));
  }
  return { diaryId, facts, unreadable };
};

// The oracle reads raw SQL rows and raw payloads. It imports nothing from the app.

export type Fields = Record<string, unknown>;
export type Fact = { id: string; kind: string; stamp: number; fields: Fields | null; key: string };
export type Facts = Map<string, Fact>;

export const NINETY_DAYS_MS = 90 * 86_400_000;

class Violation extends Error {}

export function demand(holds: unknown, problem: string, ...evidence: unknown[]): asserts holds {
  if (!holds) throw new Violation(`${problem}: ${JSON.stringify(evidence)}`);
}

export const factOf = (id: string, kind: string, stamp: number, fields: Fields | null): Fact => {
  const content = fields && Object.entries(fields).sort(([a], [b]) => (a < b ? -1 : 1));
  return { id, kind, stamp, fields, key: JSON.stringify([id, stamp, content]) };
};

export const attackOf = (dose: Fact | undefined) => dose?.fields?.attackId as string | undefined;

type ServerRecord = { payload?: string; modifiedAt?: number };
export type ServerRecords = Map<string, ServerRecord>;

export type ServerFact = Fact & { storedAt: number; flaw?: "laterFormat" | "damaged" };

const readRecord = (id: string, { payload = "", modifiedAt = 0 }: ServerRecord) => {
  const stored = { storedAt: modifiedAt };
  if (!payload.endsWith("}")) {
    return { ...factOf(id, "unknown", 0, {}), ...stored, flaw: "damaged" } satisfies ServerFact;
  }
  const parsed = JSON.parse(payload);
  if (parsed.kind === "marker") return String(parsed.diaryId);
  const isBare = Object.keys(parsed).sort().join() === "deleted,format,kind,updatedAt";
  demand(parsed.deleted === isBare, "a tombstone holds data", parsed);
  const fact = factOf(id, parsed.kind, parsed.updatedAt, parsed.data ?? null);
  return {
    ...fact,
    ...stored,
    flaw: parsed.format > 1 ? "laterFormat" : undefined,
  } satisfies ServerFact;
};

const alreadyRead = new WeakMap<ServerRecord, ServerFact | string>();

/** The diary's id if the records hold a marker, and the other records. */
export const factsOnServer = (records: Iterable<[string, ServerRecord]>) => {
  const facts = new Map<string, ServerFact>();
  let diaryId: string | undefined;
  for (const [id, record] of records) {
    const read = alreadyRead.get(record) ?? readRecord(id, record);
    alreadyRead.set(record, read);
    if (typeof read === "string") diaryId = read;
    else facts.set(id, read);
  }
  return { diaryId, facts };
};

export type ServerFacts = ReturnType<typeof factsOnServer>["facts"];

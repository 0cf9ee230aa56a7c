import type { DeviceWatch } from "./DeviceWatch";
import {
  NINETY_DAYS_MS,
  attackOf,
  demand,
  factsOnServer,
  type Fact,
  type Facts,
  type ServerRecords,
} from "./facts";
import type { Ledger } from "./Ledger";
import type { Memory } from "./memory";

type Save = { save?: { id: string; payload?: string }[]; delete?: string[] };

const FULL_BATCH = 100;

/** The device as it was when it made the request, which may reach the server much later. */
export const originOf = (watch: DeviceWatch) => ({
  watch,
  memory: watch.memory,
  bound: watch.lastBound,
  claims: new Set([...watch.memory.claims, ...watch.memory.inDoubt]),
});

export type Origin = ReturnType<typeof originOf>;

/** Whatever she has changed since this version was taken is all that is still unsent. */
const noteStored = (memory: Memory, watch: DeviceWatch, fact: Fact) => {
  const { id, stamp, fields } = fact;
  watch.met.add(fact.key);
  if (memory.provisional.has(id)) memory.storedUnheard.add(id);
  if (memory !== watch.memory) return;
  if (watch.state.facts.get(id)?.key === fact.key) {
    for (const each of [memory.began, memory.claims]) each.delete(id);
  } else if (fields && stamp >= (memory.began.get(id)?.stamp ?? Infinity)) {
    memory.began.set(id, { stamp, fields });
  }
};

export const judgeSave = (
  ledger: Ledger,
  { watch, memory, bound, claims }: Origin,
  account: string,
  request: Save,
  records: ServerRecords,
  now: number,
) => {
  const before = factsOnServer(records);
  const saved = factsOnServer((request.save ?? []).map((record) => [record.id, record])).facts;
  const deleted = request.delete ?? [];
  if (saved.size + deleted.length === 0) return;
  demand(bound === `${account} ${before.diaryId}`, "sent to another diary", bound, account);
  if (saved.size === FULL_BATCH) ledger.reached.add("a full batch");

  const diary = ledger.diary(bound);
  const latest = (id?: string) => (id ? (saved.get(id) ?? before.facts.get(id)) : undefined);
  for (const fact of saved.values()) {
    const old = before.facts.get(fact.id);
    // Tidying an orphan can remake a tombstone that the device held before, so no row shows a change.
    const isTidied =
      !fact.fields && fact.stamp - 1 === old?.stamp && !latest(attackOf(old))?.fields;
    // A device that never heard of its tombstone's arrival sends it again once that is purged.
    // By then an older tombstone may have come from another device.
    const isPurged = diary.purged.has(fact.id) && !old?.fields;
    const isForgotten = !fact.fields && isPurged && diary.held.has(fact.key);
    demand(claims.has(fact.id) || isTidied || isForgotten, "sent or revived without an edit", fact);
    demand(!old || fact.stamp > old.stamp, "iCloud went back or got the same again", old, fact);
    if (old?.flaw === "damaged") ledger.reached.add("a damaged record overwritten");
    else demand(!old || watch.met.has(old.key), "overwrote a version unseen", old, fact);
    // Only a delete may replace it, though an import may follow Delete all before that is sent.
    if (old?.flaw === "laterFormat" && fact.fields) {
      demand(memory.erasedUnread.has(fact.id), "overwrote a later format", old, fact);
      ledger.reached.add("a later format overwritten after Delete all");
    }
    const attackId = attackOf(fact);
    demand(!attackId || latest(attackId)?.fields, "a dose was sent ahead of its attack", fact);
    const attack =
      attackOf(old) &&
      !fact.fields &&
      !memory.leftOut.has(fact.id) &&
      latest(memory.wentWith.get(fact.id));
    demand(!attack || !attack.fields || attack.flaw, "took the dose of a live attack", old);
    diary.held.set(fact.key, fact);
  }
  for (const fact of saved.values()) noteStored(memory, watch, fact);
  for (const id of deleted) {
    const old = before.facts.get(id);
    demand(old?.fields === null, "purged a live record", id);
    demand(now - old.storedAt >= NINETY_DAYS_MS, "purged too early", id);
    diary.purged.add(id);
  }
};

/** Once all is calm, a device holds exactly what its iCloud does, as far as it can read that. */
export const judgeSettled = ({ state }: DeviceWatch, records: ServerRecords) => {
  const { facts } = factsOnServer(records);
  const missingFrom = (these: Facts, those: Facts) =>
    [...those.values()].filter(({ id, key }) => !facts.get(id)?.flaw && these.get(id)?.key !== key);
  const apart = [missingFrom(facts, state.facts), missingFrom(state.facts, facts)];
  demand(apart.flat().length === 0, "a device and iCloud differ", ...apart);
  const waiting = [...state.queued].filter((id) => facts.get(id)?.flaw !== "laterFormat");
  demand(waiting.length === 0, "a change is still waiting", waiting);
  for (const fact of facts.values()) {
    const attackId = attackOf(fact);
    demand(!attackId || facts.get(attackId)?.fields, "a dose has no attack", fact);
  }
};

export const judgePurged = (records: ServerRecords) => {
  const left = [...factsOnServer(records).facts.values()].filter(({ fields }) => !fields);
  demand(left.length === 0, "old tombstones remain", left);
};

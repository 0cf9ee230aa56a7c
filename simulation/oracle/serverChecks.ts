import type { DeviceWatch } from "./DeviceWatch";
import { NINETY_DAYS_MS, demand, factsOnServer, type Facts } from "./facts";
import type { Ledger } from "./Ledger";

type Records = Map<string, { payload?: string; modifiedAt: number }>;
type Save = { save?: { id: string; payload?: string }[]; delete?: string[] };

/** The device as it was when it made the request, which may reach the server much later. */
export type Origin = { watch: DeviceWatch; bound: string; claims: Set<string> };

export const judgeSave = (
  ledger: Ledger,
  { watch, bound, claims }: Origin,
  account: string,
  request: Save,
  records: Records,
  now: number,
) => {
  const before = factsOnServer(records);
  const saved = factsOnServer((request.save ?? []).map((record) => [record.id, record])).facts;
  const deleted = request.delete ?? [];
  if (saved.size + deleted.length === 0) return;
  demand(bound === `${account} ${before.diaryId}`, "sent to another diary", bound, account);

  const diary = ledger.diary(bound);
  for (const fact of saved.values()) {
    const old = before.facts.get(fact.id);
    // Tidying an orphan can remake a tombstone that the device held before, so no row shows a change.
    const parentId = String(old?.fields?.attackId);
    const isTidied =
      !fact.fields &&
      fact.stamp - 1 === old?.stamp &&
      (saved.get(parentId) ?? before.facts.get(parentId))?.fields === null;
    demand(claims.has(fact.id) || isTidied, "sent or revived without an edit", fact);
    demand(!old || fact.stamp > old.stamp || fact.key === old.key, "iCloud went back", old, fact);
    // Only a delete may replace it, though an import may follow that delete before it is sent.
    const isDeleted = !fact.fields || watch.everDeleted.has(fact.id);
    demand(!before.unreadable.has(fact.id) || isDeleted, "overwrote a later format", old, fact);
    if (old?.fields?.notes && fact.fields && !watch.everDeleted.has(fact.id)) {
      demand(watch.notesShown.has(old.fields.notes), "overwrote notes unseen", old, fact);
    }
    if (fact.kind === "dose" && fact.fields) {
      const attackId = String(fact.fields.attackId);
      const attack = saved.get(attackId) ?? before.facts.get(attackId);
      demand(attack?.fields, "a dose was sent ahead of its attack", fact);
    }
    diary.held.set(fact.key, fact);
  }
  for (const id of deleted) {
    demand(before.facts.get(id)?.fields === null, "purged a live record", id);
    demand(now - records.get(id)!.modifiedAt >= NINETY_DAYS_MS, "purged too early", id);
    diary.purged.add(id);
  }
};

/** Once all is calm, a device holds exactly what its iCloud does, as far as it can read that. */
export const judgeSettled = (watch: DeviceWatch, records: Records) => {
  const { facts, unreadable } = factsOnServer(records);
  const keys = (all: Facts) =>
    [...all.values()].filter(({ id }) => !unreadable.has(id)).map(({ key }) => key);
  const [here, there] = [keys(watch.facts), keys(facts)];
  const apart = [
    here.filter((key) => !there.includes(key)),
    there.filter((key) => !here.includes(key)),
  ];
  demand(apart.flat().length === 0, "a device and iCloud differ", ...apart);
  for (const { kind, fields } of facts.values()) {
    if (kind !== "dose" || !fields) continue;
    demand(facts.get(String(fields.attackId))?.fields, "a dose has no attack", fields);
  }
};

export const judgePurged = (records: Records) => {
  const left = [...factsOnServer(records).facts.values()].filter(({ fields }) => !fields);
  demand(left.length === 0, "old tombstones remain", left);
};

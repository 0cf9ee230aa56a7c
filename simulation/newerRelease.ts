import { timestampAt } from "@/domain/days";
import { MARKER_ID, decodeMarker, encodeMarker } from "@/services/sync/payload";

import { factsOnServer, type Fact, type Fields } from "./oracle/facts";
import type { WorldScene } from "./scene";

/** One push by a device that runs a later release: an unknown field, or a whole new format. */
export const writeAsNewerRelease = ({ actor, ledger, cloud, clock, random }: WorldScene) => {
  const { account } = actor.device.connection;
  const { zone } = cloud.account(account);
  const { diaryId, facts } = factsOnServer(actor.serverRecords());
  const attacks = [...facts.values()].filter(
    ({ kind, fields, flaw }) => kind === "attack" && fields && !flaw,
  );
  const attack = random.pick(attacks);
  if (!zone || !diaryId || !attack) return;

  const put = ({ id, kind, stamp }: Omit<Fact, "fields" | "key">, format: number, data: Fields) => {
    const updatedAt = Math.max(clock.now, stamp + 1);
    const payload = JSON.stringify({ kind, format, updatedAt, deleted: false, data });
    const fact = factsOnServer([[id, zone.put(id, payload, clock.now)]]).facts.get(id)!;
    ledger.diary(`${account} ${diaryId}`).held.set(fact.key, fact);
    if (format > 1) ledger.everUnreadable.add(id);
  };

  if (random.chance(0.6)) {
    put(attack, 1, { ...attack.fields, weather: "stormy" });
  } else {
    const target = random.pick([attack, { id: random.uuid(), kind: "attack", stamp: 0 }]);
    put(target, 2, { shape: "new" });
    const takenAt = timestampAt(clock.now);
    const dose = { attackId: target.id, medicationId: "pill", dose: "", takenAt, relief: null };
    const id = random.uuid();
    put({ id, kind: "dose", stamp: 0 }, 1, dose);
    ledger.attackOfDose.set(id, target.id);
  }
  // It has no receipt of its own to leave, and passes on the others in a new nonce.
  const { nonce } = decodeMarker({ id: MARKER_ID, ...zone.records.get(MARKER_ID) })!;
  zone.put(MARKER_ID, encodeMarker({ diaryId, nonce: `${nonce} ${random.uuid()}` }), clock.now);
};

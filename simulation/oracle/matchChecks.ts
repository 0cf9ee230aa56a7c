import { attackOf, demand, factOf, type Fields, type Facts, type ServerFacts } from "./facts";
import type { Commit } from "./userChecks";

const startOf = (fields: Fields | null | undefined) => fields?.startAt ?? fields?.startDate;

/**
 * A sheet's row must become one with a record of the same start that the pull brings. Returns the
 * device's earlier rows under the ids that they have now.
 */
export const followMatches = ({ ledger, memory, before, after }: Commit, server: ServerFacts) => {
  const { provisional, began } = memory;
  const isPulled = (id: string) =>
    server.has(id) && !server.get(id)!.flaw && !after.unfetched.has(id);
  for (const id of provisional) if (isPulled(id) || !before.queued.has(id)) provisional.delete(id);
  if (provisional.size === 0) return before.facts;

  const facts: Facts = new Map(before.facts);
  const strangers = [...server.values()].filter(
    ({ id, flaw }) => !flaw && !facts.has(id) && after.facts.get(id)?.fields,
  );
  const matchesOf = (id: string) => {
    const starts = [began.get(id)?.fields, facts.get(id)!.fields].map(startOf);
    return strangers.filter(
      (each) => !facts.has(each.id) && starts.includes(startOf(each.fields) ?? ""),
    );
  };
  const ids = [...provisional];
  for (const id of ids.filter((each) => !after.facts.has(each))) {
    const { kind, stamp, fields } = facts.get(id)!;
    const matches = matchesOf(id);
    if (matches.length === 0 && memory.storedUnheard.has(id)) continue;
    demand(matches.length > 0, "a sheet's row vanished", facts.get(id));
    // Two records can share a start. Which of them it joins is the app's choice.
    if (matches.length > 1) for (const match of matches) memory.inDoubt.add(match.id);
    const isTaken = (match: (typeof matches)[number]) =>
      after.facts.get(match.id)!.key !== match.key ||
      [...before.facts.values()].some(
        (dose) => attackOf(dose) === id && attackOf(after.facts.get(dose.id)) === match.id,
      );
    const newId = (matches.find(isTaken) ?? matches[0]!).id;
    facts.delete(id);
    facts.set(newId, factOf(newId, kind, stamp, fields));
    if (began.has(id)) began.set(newId, began.get(id)!);
    memory.claims.add(newId);
    for (const each of [began, provisional]) each.delete(id);
    for (const dose of [...facts.values()].filter((each) => attackOf(each) === id)) {
      facts.set(dose.id, factOf(dose.id, "dose", dose.stamp, { ...dose.fields, attackId: newId }));
      const first = began.get(dose.id);
      if (first) began.set(dose.id, { ...first, fields: { ...first.fields, attackId: newId } });
    }
    ledger.reached.add("a sheet's row met its match");
  }
  for (const id of memory.erasedAt === null ? provisional : []) {
    demand(
      memory.storedUnheard.has(id) || server.has(id) || matchesOf(id).length === 0,
      "a sheet's row was doubled",
      facts.get(id),
    );
  }
  return facts;
};

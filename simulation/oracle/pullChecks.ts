import { isDeepStrictEqual } from "node:util";

import { changesBetween } from "./deviceState";
import { attackOf, demand, type Fact, type Facts, type ServerFacts } from "./facts";
import { judgeIntent } from "./intent";
import { followMatches } from "./matchChecks";
import type { Commit } from "./userChecks";

/** `server` is what iCloud held as it gave the last page, and `had` is what the device held. */
type Pull = Commit & { server: ServerFacts; had: Facts };

const isErased = ({ memory, server, after }: Pull, id: string) => {
  const fact = server.get(id);
  if (memory.erasedAt === null || !fact) return false;
  if (after.unfetched.has(id) && !after.facts.get(id)?.fields) return true;
  return !!fact.fields && Math.min(fact.stamp, fact.storedAt) <= memory.erasedAt;
};

/** The confirmation promised that nothing older would be left, unless she has made it anew. */
const judgeErasure = (pull: Pull) => {
  const { ledger, memory, server, had, after } = pull;
  if (memory.erasedAt === null) return;
  for (const fact of server.values()) {
    if (!isErased(pull, fact.id) && !after.unfetched.has(fact.id)) continue;
    if (fact.flaw) memory.erasedUnread.add(fact.id);
    ledger.deletedByUser.add(fact.id);
    memory.claims.add(fact.id);
    if (!had.has(fact.id)) ledger.reached.add("Delete all reached an unseen record");
    const [was, is] = [had.get(fact.id), after.facts.get(fact.id)];
    // What she has made since is never merged with the version that she deleted.
    const began = memory.began.get(fact.id);
    if (began) began.stamp = Math.max(began.stamp, fact.stamp + 1);
    if (after.unfetched.has(fact.id)) continue;
    const isGone = is && is.stamp > fact.stamp && isDeepStrictEqual(is.fields, was?.fields ?? null);
    demand(isGone || (was?.fields && !is?.fields), "Delete all left a record", fact, is);
  }
};

/** A dose that Delete all took unread returns with its attack only if it has been read by then. */
const noteUnreadDoses = ({ memory, server, had, before, after }: Pull) => {
  for (const { id, kind } of had.values()) {
    // The pull that carries out Delete all can read a dose and still leave it to be asked for.
    const isRead = !after.unfetched.has(id) || after.facts.get(id)?.kind !== "unknown";
    const attackId = kind === "unknown" && isRead && attackOf(server.get(id));
    if (!attackId) continue;
    if (!had.get(attackId)?.fields) memory.wentWith.set(id, attackId);
    else if (before.unfetched.has(id)) memory.leftOut.add(id);
  }
};

/** A delete that the device only heard of, and now takes to a diary in which the dose is live. */
const noteHeardDeletes = ({ memory, server, had, before, after }: Pull) => {
  for (const { id, fields, stamp } of had.values()) {
    if (fields || !before.queued.has(id) || after.unfetched.has(id)) continue;
    const dose = server.get(id);
    const attack = dose?.flaw ? undefined : had.get(String(attackOf(dose)));
    if (attack?.fields === null && attack.stamp === stamp) memory.wentWith.set(id, attack.id);
  }
};

/** Returns the doses that the device had of each attack that has now outlived a delete. */
const spareDoses = ({ ledger, memory, server, had, after }: Pull) => {
  const doses = new Set<string>();
  for (const dose of had.values()) {
    const attackId = attackOf(dose);
    const tombstone = attackId && server.get(attackId);
    if (!tombstone || tombstone.fields || after.unfetched.has(attackId)) continue;
    if (!had.get(attackId)?.fields || !after.facts.get(attackId)?.fields) continue;
    doses.add(dose.id);
    if (!memory.began.has(attackId) || after.facts.get(dose.id)?.key === dose.key) continue;
    memory.spared.set(dose.id, tombstone.stamp);
    ledger.reached.add("an attack outlived a delete");
  }
  return doses;
};

/** Returns the values that have lost, and the records that were left to this judgement. */
const judgeMerges = (pull: Pull) => {
  const { ledger, memory, server, had, before, after } = pull;
  const raised = spareDoses(pull);
  const lost: string[] = [];
  const merged = new Set<string>();
  for (const [id, theirs] of server) {
    const [mine, result] = [had.get(id), after.facts.get(id)];
    if (theirs.flaw || after.unfetched.has(id)) continue;
    if (result?.key === theirs.key) memory.claims.delete(id);
    if (!mine?.fields || !theirs.fields || !result?.fields || isErased(pull, id)) continue;
    const began = memory.began.get(id) ?? (raised.has(id) && result.key !== theirs.key && mine);
    if (memory.inDoubt.has(id)) {
      merged.add(id);
      if (mine.key === result.key || result.key === theirs.key) continue;
      ledger.reached.add("a merge not judged: its push was in doubt at a backup or a new binding");
    } else if (began && theirs.stamp >= began.stamp) {
      merged.add(id);
      const later = raised.has(id) ? null : mine.stamp > theirs.stamp ? "mine" : "theirs";
      // Her own earlier version is no rival, even if it reached iCloud by way of an export.
      const { fields } = before.unanswered.find(({ key }) => key === theirs.key) ?? began;
      const values = judgeIntent(ledger, { began: fields!, mine, theirs, result, later });
      lost.push(...values.map(({ field, value }) => JSON.stringify([id, field, value])));
      if (result.key === theirs.key) memory.began.delete(id);
      else memory.began.set(id, { stamp: theirs.stamp, fields: theirs.fields });
      if (result.key !== theirs.key) memory.claims.add(id);
    }
  }
  return { lost, merged };
};

const judgeNotices = ({ memory, before, after }: Pull, lost: string[]) => {
  const isAmong = (notices: typeof after.notices, serial: number) =>
    notices.some((notice) => notice.serial === serial);
  const raised = after.notices
    .filter(({ serial, id }) => !isAmong(before.notices, serial) && !memory.inDoubt.has(id))
    .map(({ id, field, value }) => JSON.stringify([id, field, value]));
  demand(
    lost.every((value) => raised.includes(value)),
    "a lost value has no notice",
    lost,
    raised,
  );
  demand(
    raised.every((value) => lost.includes(value)),
    "a notice has no lost edit",
    raised,
    lost,
  );
  for (const { serial, id, field, value } of before.notices) {
    const fields = after.facts.get(id)?.fields;
    const mayGo = !fields || fields[field] === value;
    demand(mayGo || isAmong(after.notices, serial), "a notice vanished", id, field, value);
  }
};

const judgeVanished = ({ ledger, memory, after }: Pull, was: Fact) => {
  const { held, purged } = ledger.diary(after.bound);
  const attackId = memory.wentWith.get(was.id);
  if (!was.fields && attackId && after.facts.get(attackId)?.fields !== null) {
    memory.wentWith.delete(was.id);
    return void ledger.reached.add("doses taken back from a delete");
  }
  const wasSent = held.has(was.key);
  // A tombstone gives way to a later version, also to one that this release cannot read.
  if (!was.fields && (ledger.everUnreadable.has(was.id) || after.unfetched.has(was.id))) {
    const isLater = ({ id, stamp }: Fact) => id === was.id && stamp >= was.stamp;
    if (wasSent || [...held.values()].some(isLater)) return;
  }
  demand(wasSent && purged.has(was.id), "a row vanished", was);
};

/** iCloud's version has taken the place of the whole row. */
const judgeTaken = ({ ledger, memory, after }: Pull, was: Fact | undefined, is: Fact) => {
  const { held, purged } = ledger.diary(after.bound);
  const attackId = memory.wentWith.get(is.id);
  const isTakenBack = attackId && after.facts.get(attackId)?.fields !== null;
  const mayYield = !was || held.has(was.key) || is.stamp >= was.stamp || isTakenBack;
  demand(mayYield, "a newer edit was lost", was, is);
  // Once that tombstone is purged, its like can only come from a new deletion.
  const overruled = !purged.has(is.id) && memory.overruled.get(is.id);
  demand(overruled !== is.key || !was?.fields, "an import was undone", was);
  const isSpared = is.stamp <= (memory.spared.get(is.id) ?? -1);
  const hasAttack = after.facts.get(String(attackOf(was)))?.fields;
  demand(is.fields || !isSpared || !hasAttack, "an attack came back without its dose", was);
  for (const each of [memory.began, memory.spared]) each.delete(is.id);
  if (is.fields) memory.wentWith.delete(is.id);
  // Another device's delete has replaced the one that was made with the attack.
  else if (isTakenBack) memory.leftOut.add(is.id);
};

/** Sync itself may only raise a row's stamp, or delete what a person's delete covers. */
const judgeOwnMaking = (pull: Pull, was: Fact | undefined, is: Fact) => {
  const { ledger, memory, server, after } = pull;
  memory.claims.add(is.id);
  if (is.fields) {
    const isSame = was && isDeepStrictEqual(was.fields, is.fields);
    // Where a sheet's row had several matches, this may be the one that it joined.
    if (!was && memory.inDoubt.has(is.id)) return;
    demand(isSame, "a row came from outside the bound diary", was, is);
    if (!isErased(pull, is.id) && !memory.began.has(is.id)) {
      memory.began.set(is.id, { stamp: was.stamp, fields: is.fields });
    }
    return;
  }
  memory.began.delete(is.id);
  const attackId = attackOf(was) ?? attackOf(server.get(is.id));
  const isOrphan =
    attackId && ledger.deletedByUser.has(attackId) && !after.facts.get(attackId)?.fields;
  demand(isOrphan || isErased(pull, is.id), "a delete that nobody confirmed", was, is);
  // Delete all only restamps the tombstone of a dose that had gone already.
  const hadGone = was && !was.fields && isErased(pull, is.id);
  if (isOrphan && !hadGone) memory.wentWith.set(is.id, attackId);
};

/** iCloud's version of a dose that has only now come, if its attack has outlived a delete here. */
const lateDose = ({ server, had, after }: Pull, is: Fact) => {
  const attackId = attackOf(is);
  if (!attackId || had.get(is.id)?.fields) return undefined;
  const hasOutlived = server.get(attackId)?.fields === null && after.facts.get(attackId)?.fields;
  return hasOutlived ? server.get(is.id) : undefined;
};

export const judgePull = (commit: Commit, server: ServerFacts) => {
  const pull = { ...commit, server, had: followMatches(commit, server) };
  noteUnreadDoses(pull);
  noteHeardDeletes(pull);
  judgeErasure(pull);
  const { lost, merged } = judgeMerges(pull);
  judgeNotices(pull, lost);
  for (const [was, is] of changesBetween(pull.had, commit.after.facts)) {
    if (!is) judgeVanished(pull, was!);
    else if (merged.has(is.id)) continue;
    else if (is.key === server.get(is.id)?.key) judgeTaken(pull, was, is);
    else {
      const taken = lateDose(pull, is);
      if (taken) judgeTaken(pull, was, taken);
      judgeOwnMaking(pull, taken ?? was, is);
    }
  }
  // An import outlives the deletes of its next pull, even those that have been purged.
  for (const id of commit.memory.imported) {
    if (commit.before.marked.has(id) && !server.has(id)) commit.memory.claims.add(id);
  }
  if (commit.after.unfetched.size > 0) commit.ledger.reached.add("a record could not be fetched");
  commit.memory.erasedAt = null;
};

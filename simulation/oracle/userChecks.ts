import { changesBetween, type DeviceState } from "./deviceState";
import { attackOf, demand, type Fact } from "./facts";
import type { Ledger } from "./Ledger";
import type { Memory } from "./memory";

/** One commit on one device. */
export type Commit = { ledger: Ledger; memory: Memory; before: DeviceState; after: DeviceState };

/** The stamp of each row that is being imported, or null where the file has none. */
export type File = Map<string, number | null>;

const BELOW_ANY_EDIT = Date.UTC(1971, 0);

const noteDelete = (
  { ledger, memory, after }: Commit,
  was: Fact | undefined,
  id: string,
  file?: File,
) => {
  ledger.deletedByUser.add(id);
  const { overruled, began, provisional, spared, imported } = memory;
  for (const each of [overruled, began, provisional, spared, imported]) each.delete(id);
  // An import can bring a dose and tidy it away in one commit.
  const attackId = attackOf(was) ?? (file && ledger.attackOfDose.get(id));
  if (attackId && after.facts.get(attackId)?.fields === null) memory.wentWith.set(id, attackId);
};

const noteWrite = (commit: Commit, was: Fact | undefined, is: Fact, file?: File) => {
  const { ledger, memory, after } = commit;
  const { id } = is;
  const own = file?.get(id);
  ledger.attackOfDose.set(id, attackOf(is));
  const isCopy = own !== undefined && is.stamp <= (own ?? BELOW_ANY_EDIT);
  demand(was || own === undefined || isCopy, "an import was given a new stamp", is);
  const missing = Object.keys(was?.fields ?? {}).filter((field) => !(field in is.fields!));
  demand(missing.length === 0, "an edit dropped a field", missing);
  const attack = own === undefined && after.facts.get(String(attackOf(is)));
  demand(!attack || attack.stamp >= is.stamp, "a dose was no edit to its attack", is, attack);

  const fields = was?.fields ?? (own === undefined && ledger.builtIn.get(id));
  if (isCopy) memory.began.delete(id);
  else if (fields && !memory.began.has(id))
    memory.began.set(id, { stamp: was?.stamp ?? 0, fields });
  if (own === null && !was) memory.provisional.add(id);
  memory.wentWith.delete(id);
  for (const [doseId, attackId] of memory.wentWith) if (attackId === id) memory.leftOut.add(doseId);
};

export const judgeUserCommit = (commit: Commit, file?: File) => {
  for (const [was, is] of changesBetween(commit.before.facts, commit.after.facts)) {
    demand(is, "an edit removed a row outright", was);
    demand(!was || is.stamp > was.stamp, "an edit does not outrank", was, is);
    commit.memory.claims.add(is.id);
    if (is.fields) noteWrite(commit, was, is, file);
    else noteDelete(commit, was, is.id, file);
  }
};

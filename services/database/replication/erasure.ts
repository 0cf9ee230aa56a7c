import type { Transaction } from "@/services/database/DiaryDatabase";
import {
  attackIdOf,
  nextStamp,
  putRows,
  rowsWithIds,
  tombstoneOf,
  type Row,
} from "@/services/database/rows";
import { batches } from "@/utils/batches";

import { UNKNOWN_KIND, type Pull, type Pulled, type Unreadable } from "./pull";

const RECORDS_PER_STEP = 100;

/** A row that she has made or imported since the delete stays, and replaces iCloud's. */
const erased = (local: Row | undefined, remote: Pulled | Unreadable, erasedAt: number): Row => {
  if (local?.data) {
    // With its base above the deleted version, none of that version can be merged into it later.
    const base = local.base && {
      ...local.base,
      updatedAt: nextStamp(remote, local.base.updatedAt),
    };
    return { ...local, queued: true, base, updatedAt: nextStamp(remote, local.updatedAt) };
  }
  return {
    ...tombstoneOf(remote, Math.max(erasedAt, local?.updatedAt ?? 0)),
    // An unreadable version names no kind, and a dose must still be sent after its attack.
    kind: remote.kind === UNKNOWN_KIND && local ? local.kind : remote.kind,
    deletedWith: local ? local.deletedWith : attackIdOf({ data: null, ...remote }),
  };
};

/**
 * Carries out Delete all on what this device had not seen: every record of the pull that was
 * written, or stored by iCloud, before the delete. Returns the rest of the pull.
 */
export const eraseOlder = async (transaction: Transaction, pull: Pull, erasedAt: number) => {
  const isOlder = ({ updatedAt, serverDate }: Pulled | Unreadable) =>
    Math.min(updatedAt, serverDate ?? updatedAt) <= erasedAt;
  const records = [...pull.versions.filter(({ data }) => data), ...pull.unreadable];
  const doomed = records.filter(isOlder);
  for (const batch of batches(doomed, RECORDS_PER_STEP)) {
    const ids = batch.map(({ id }) => id);
    const locals = await rowsWithIds(transaction.sql, ids);
    const rows = batch.map((remote) => erased(locals.get(remote.id), remote, erasedAt));
    await putRows(transaction, rows);
  }
  return {
    ...pull,
    versions: pull.versions.filter((version) => !version.data || !isOlder(version)),
    unreadable: pull.unreadable.filter((each) => each.cause === "unfetched" || !isOlder(each)),
  };
};

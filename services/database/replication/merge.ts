import equal from "fast-deep-equal";

import type { Version } from "@/domain/records";
import { nextStamp, settled, type Row } from "@/services/database/rows";

import type { Clash } from "./replacedEdits";

/** A version from iCloud, with the date on which the server stored it. */
export type Pulled = Version & { serverDate: number | null };

/** `row` is what to store; without it the local row stays as it is. */
export type Outcome = { row?: Row; clash?: Clash };

const adopt = (local: Row | undefined, remote: Pulled): Row => ({
  ...settled(remote),
  importMark: remote.data ? (local?.importMark ?? null) : null,
  serverDate: remote.data ? null : remote.serverDate,
});

/** Last writer wins, by stamp, and only where this device has an unsent change of its own. */
export const mergeVersion = (local: Row | undefined, remote: Pulled, now: number): Outcome => {
  if (!local) return { row: adopt(local, remote) };

  // The user asked for this row by importing it, and could not have known of the deletion.
  if (local.importMark !== null && !remote.data) {
    const outranks = local.updatedAt > remote.updatedAt;
    const updatedAt = outranks ? local.updatedAt : nextStamp(remote, now);
    return { row: { ...local, updatedAt, queued: true } };
  }

  if (!local.queued) {
    const row = adopt(local, remote);
    return equal(row, local) ? {} : { row };
  }

  const localWins = local.updatedAt > remote.updatedAt;
  if (local.kind !== "attack" || !local.data || !remote.data) {
    return localWins ? {} : { row: adopt(local, remote) };
  }

  const isOwnEcho = equal(remote.data, local.sent);
  const [winner, loser] = localWins ? [local.data, remote.data] : [remote.data, local.data];
  return {
    row: localWins ? { ...local, base: remote.data } : adopt(local, remote),
    clash: { attackId: local.id, winner, loser, base: isOwnEcho ? local.sent : local.base },
  };
};

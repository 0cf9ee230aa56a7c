import equal from "fast-deep-equal";

import { isRecordKind } from "@/domain/records";
import { nextStamp, restamped, settled, type Row } from "@/services/database/rows";

import { mergeFields } from "./mergeFields";
import type { Pulled } from "./pull";
import type { LostEdit } from "./replacedEdits";

/** `row` is what to store; without it the local row stays as it is. */
export type Outcome = { row?: Row; lostEdit?: LostEdit };

const adopt = (local: Row | undefined, remote: Pulled): Row => ({
  ...settled(remote),
  importMark: remote.data ? (local?.importMark ?? null) : null,
  serverDate: remote.data ? null : remote.serverDate,
  deletedWith: remote.data ? null : (local?.deletedWith ?? null),
});

/** An unsent row meets iCloud's version. */
const mergeUnsent = (local: Row, remote: Pulled): Outcome => {
  const { id, kind, base, data: mine } = local;
  const { data: theirs } = remote;
  const isMineLater = local.updatedAt > remote.updatedAt;
  // A version that is older than the base holds no change to it. Another diary can bring one.
  if (!base || !mine || !theirs || !isRecordKind(kind) || remote.updatedAt < base.updatedAt) {
    return isMineLater ? {} : { row: adopt(local, remote) };
  }

  const { data, loser, lost } = mergeFields(kind, { base: base.data, mine, theirs }, isMineLater);
  const lostEdit = lost.length > 0 ? { recordId: id, version: loser, changed: lost } : undefined;
  if (!isMineLater && equal(data, theirs)) return { row: adopt(local, remote), lostEdit };
  // The least stamp that will do: a merge must not outrank what a person has done since.
  const isStillMine = isMineLater && equal(data, mine);
  const updatedAt = Math.max(local.updatedAt, remote.updatedAt) + (isStillMine ? 0 : 1);
  const newBase = { updatedAt: remote.updatedAt, data: theirs };
  return { row: { ...local, updatedAt, data, base: newBase }, lostEdit };
};

export const mergeVersion = (local: Row | undefined, remote: Pulled, now: number): Outcome => {
  if (!local) return { row: adopt(local, remote) };

  // iCloud knows the row by this id, so it can no longer take another.
  if (local.isProvisional) {
    const row = { ...local, isProvisional: false };
    return { row, ...mergeVersion(row, remote, now) };
  }

  // The user asked for this row by importing it, and could not have known of the deletion.
  if (local.importMark !== null && !remote.data) {
    const outranks = local.updatedAt > remote.updatedAt;
    return {
      row: outranks ? { ...local, queued: true } : restamped(local, nextStamp(remote, now)),
    };
  }

  if (local.queued) return mergeUnsent(local, remote);
  const row = adopt(local, remote);
  return equal(row, local) ? {} : { row };
};

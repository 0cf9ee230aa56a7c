import type { Version } from "@/domain/records";

import type { MarkerState } from "./binding";

/** A version from iCloud, with the date on which the server stored it. */
export type Pulled = Version & { serverDate: number | null };

/** A later release wrote it; no release could read it; or iCloud did not hand it over. */
export type SetAsideCause = "newer" | "damaged" | "unfetched";

export type Unreadable = Omit<Pulled, "data"> & { cause: SetAsideCause };

/** A record that was removed from iCloud without a tombstone. */
export type HardDeleted = { id: string };

export type Change = Pulled | Unreadable | HardDeleted;

export type Page = { changes: Change[]; marker: MarkerState | null; token: string };

/** Every page of one complete pull, with each record once. */
export type Pull = {
  versions: Pulled[];
  unreadable: Unreadable[];
  hardDeleted: string[];
  /** True when it was read from the start, so that whatever it lacks is gone from iCloud. */
  isWhole: boolean;
  marker: MarkerState | null;
  token: string;
};

/** The kind of a record of which nothing could be read. */
export const UNKNOWN_KIND = "unknown";

export const unfetched = (id: string): Unreadable => ({
  id,
  kind: UNKNOWN_KIND,
  updatedAt: 0,
  serverDate: null,
  cause: "unfetched",
});

export const idsIn = ({ versions, unreadable }: Pull) =>
  [...versions, ...unreadable].map(({ id }) => id);

/** A later page may bring a later state of the same record. */
export const joinPages = (
  earlier: readonly Omit<Page, "token">[],
  last: Page,
  isWhole: boolean,
) => {
  const { token } = last;
  const pull: Pull = {
    versions: [],
    unreadable: [],
    hardDeleted: [],
    isWhole,
    marker: null,
    token,
  };
  const latest = new Map<string, Change>();
  for (const { changes, marker } of [...earlier, last]) {
    for (const change of changes) latest.set(change.id, change);
    pull.marker = marker ?? pull.marker;
  }
  for (const change of latest.values()) {
    if ("data" in change) pull.versions.push(change);
    else if ("cause" in change) pull.unreadable.push(change);
    else pull.hardDeleted.push(change.id);
  }
  return pull;
};

import type { Fields } from "./facts";

/** A record as it stood before the edits that iCloud has not yet stored. */
export type Began = { stamp: number; fields: Fields };

/** What the oracle knows of a device and must roll back together with its backup. */
export const newMemory = () => ({
  /** Ids that the device has a reason to send. */
  claims: new Set<string>(),
  /** Whatever differs from this in a record is what the person meant to change. */
  began: new Map<string, Began>(),
  /** Records of which the device cannot know whether iCloud has stored its edit. */
  inDoubt: new Set<string>(),
  imported: new Set<string>(),
  /** Imported ids, with the iCloud tombstone that the import overruled. */
  overruled: new Map<string, string>(),
  /** Rows of a sheet without ids that have not been in iCloud. */
  provisional: new Set<string>(),
  /** Such rows that iCloud has stored, which the device may never have learnt. */
  storedUnheard: new Set<string>(),
  /** Doses that went only because their attack did, with that attack. */
  wentWith: new Map<string, string>(),
  /** Of those, the ones that need not return with it, as when she made it anew without them. */
  leftOut: new Set<string>(),
  /** Doses whose attack outlived a delete here, with the stamp of that delete. */
  spared: new Map<string, number>(),
  /** When Delete all was confirmed for everywhere, until a pull has carried it out. */
  erasedAt: null as number | null,
  /** Records that Delete all has covered although this release could not read them. */
  erasedUnread: new Set<string>(),
});

export type Memory = ReturnType<typeof newMemory>;

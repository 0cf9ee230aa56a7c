import { groupBy } from "@/utils/groupBy";

import type { Tag } from "./records";

export const TAG_KINDS = ["symptom", "trigger", "medication"] as const;
export type TagKind = (typeof TAG_KINDS)[number];

const starter = (serial: number, kind: TagKind, name: string): Tag => ({
  id: `5eed0000-0000-4000-8000-00000000000${serial}`,
  kind,
  name,
  archived: false,
  updatedAt: 0,
});

/**
 * Built in, with fixed ids, and stored only once edited. Seeding them at install would double them
 * on every device and undo a rename with each reinstall.
 */
export const STARTER_TAGS: readonly Tag[] = [
  starter(1, "symptom", "nausea"),
  starter(2, "symptom", "aura"),
  starter(3, "symptom", "light sensitivity"),
  starter(4, "trigger", "stress"),
  starter(5, "trigger", "sleep"),
  starter(6, "trigger", "alcohol"),
];

export const starterWithId = (id: string) => STARTER_TAGS.find((tag) => tag.id === id);

export const withStarters = (stored: readonly Tag[]): Tag[] => [
  ...STARTER_TAGS.filter(({ id }) => !stored.some((tag) => tag.id === id)),
  ...stored,
];

/** Characters that take no room: zero-width spaces and joiners, direction marks and fillers. */
const UNSEEN =
  /[\u00ad\u115f\u1160\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufeff\uffa0]/g;

export const visibleName = (name: string) => name.replace(UNSEEN, "").trim();

/** Going through upper case makes "ß" and "SS", or the two Greek sigmas, compare equal. */
export const tagKey = (kind: string, name: string) =>
  `${kind}:${visibleName(name).normalize("NFKC").toUpperCase().toLowerCase()}`;

/** A tag as it is read. Two devices can each add the same name; those rows read as one. */
export type ListedTag = Omit<Tag, "updatedAt"> & { ids: string[] };

export type TagList = {
  all: ListedTag[];
  byId: ReadonlyMap<string, ListedTag>;
  byKey: ReadonlyMap<string, ListedTag>;
};

export const listTags = (tags: readonly Tag[]): TagList => {
  const inOrder = [...tags].sort((a, b) => (a.id < b.id ? -1 : 1));
  const byKey = new Map<string, ListedTag>();
  const byId = new Map<string, ListedTag>();
  for (const [key, members] of groupBy(inOrder, (tag) => tagKey(tag.kind, tag.name))) {
    const [{ id, kind, name }] = members;
    const ids = members.map((member) => member.id);
    const listed = { id, ids, kind, name, archived: members.every((member) => member.archived) };
    byKey.set(key, listed);
    for (const memberId of ids) byId.set(memberId, listed);
  }
  const all = [...byKey].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, tag]) => tag);
  return { all, byId, byKey };
};

/** An id whose tag has not arrived from iCloud yet is passed over. */
export const tagsWithIds = (ids: readonly string[], tags: TagList): ListedTag[] => [
  ...new Set(ids.flatMap((id) => tags.byId.get(id) ?? [])),
];

export const tagNames = (ids: readonly string[], tags: TagList) =>
  tagsWithIds(ids, tags).map(({ name }) => name);

export const medicationName = (id: string, tags: TagList) =>
  tags.byId.get(id)?.name ?? "Unknown medication";

/** An archived tag leaves the pickers but stays on the records that have it. */
export const tagsToOffer = (kind: TagKind, kept: readonly string[], tags: TagList) =>
  tags.all.filter(
    (tag) => tag.kind === kind && (!tag.archived || tag.ids.some((id) => kept.includes(id))),
  );

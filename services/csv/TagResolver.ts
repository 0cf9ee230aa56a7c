import { type Tag, type TagFields, schemaOf } from "@/domain/records";
import { type TagKind, listTags, tagKey, tagsWithIds, type TagList } from "@/domain/tags";
import type { Imported } from "@/services/database/diary/importRecords";

import { BadCell } from "./BadCell";

/** Turns the names in a file into tag ids, and makes the tags that are new. */
export class TagResolver {
  /** The lists as the import's own tags.csv has them, whatever has been renamed since. */
  list: TagList;
  private readonly inApp: TagList;
  private readonly made = new Map<string, string>();
  private pending = new Map<string, Imported>();

  constructor(
    private readonly stored: readonly Tag[],
    private readonly newId: () => string,
  ) {
    this.list = this.inApp = listTags(stored);
  }

  learn(records: readonly Imported[]) {
    const tags = new Map(this.stored.map((tag) => [tag.id, tag]));
    for (const { id, data } of records) tags.set(id, { ...(data as TagFields), id, updatedAt: 0 });
    this.list = listTags([...tags.values()]);
  }

  idFor(column: string, kind: TagKind, name: string) {
    const key = tagKey(kind, name);
    const known =
      (this.list.byKey.get(key) ?? this.inApp.byKey.get(key))?.id ??
      this.made.get(key) ??
      this.pending.get(key)?.id;
    if (known) return known;
    const { data, error } = schemaOf("tag").safeParse({ kind, name, archived: false });
    if (error) throw new BadCell(column, name, error.issues[0]!.message);
    const id = this.newId();
    this.pending.set(key, { id, kind: "tag", updatedAt: null, data });
    return id;
  }

  /** `current` where it names the same tags, so that importing an export changes nothing. */
  idsFor(column: string, kind: TagKind, names: readonly string[], current?: string[]) {
    const ids = [...new Set(names.map((name) => this.idFor(column, kind, name)))];
    const tags = tagsWithIds(current ?? [], this.list);
    const isSame = tags.length === ids.length && tags.every(({ id }) => ids.includes(id));
    return current && isSame ? current : ids;
  }

  /** The tags that the last row brought. Those of a skipped row are dropped. */
  finishRow(isAccepted: boolean): Imported[] {
    const brought = isAccepted ? [...this.pending] : [];
    this.pending.clear();
    for (const [key, { id }] of brought) this.made.set(key, id);
    return brought.map(([, record]) => record);
  }
}

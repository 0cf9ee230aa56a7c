import type { Timestamp } from "@/domain/days";
import { entryProblems } from "@/domain/problems";
import type { Tag, TagFields } from "@/domain/records";
import {
  STARTER_TAGS,
  listTags,
  tagKey,
  tagsWithIds,
  type TagKind,
  type TagList,
} from "@/domain/tags";
import type { Aliases } from "@/services/database/diary/aliases";
import type { Imported } from "@/services/database/diary/importRecords";

import { BadCell } from "./BadRow";
import { LIST_SEPARATOR } from "./format";

const namesIn = (list: string, separator: string) =>
  list.split(separator).flatMap((name) => name.trim() || []);

/** Turns the names in a file into tag ids, and makes the tags that are new. */
export class TagResolver {
  /** The lists as the import's own tags.csv has them, whatever has been renamed since. */
  list: TagList;
  /** Tags that no list has, by id. Each is stored with the first record that needs it. */
  readonly made = new Map<string, Imported>();
  /** The name that a tag has now, by the name that the file calls it. */
  readonly renamed = new Map<string, string>();
  private readonly inApp: TagList;
  /** A diary repeats a few names thousands of times. */
  private readonly found = new Map<string, string | undefined>();
  private readonly madeIds = new Map<string, string>();

  constructor(
    private readonly stored: readonly Tag[],
    private readonly aliases: Aliases,
    private readonly now: Timestamp,
    private readonly newId: () => string,
  ) {
    this.list = this.inApp = listTags(stored);
  }

  learn(records: readonly Imported[]) {
    const tags = new Map(this.stored.map((tag) => [tag.id, tag]));
    for (const { id, data } of records) tags.set(id, { ...(data as TagFields), id, updatedAt: 0 });
    this.list = listTags([...tags.values()]);
  }

  /** The tag that had this name until it was renamed. */
  formerlyNamed(kind: TagKind, name: string) {
    const key = tagKey(kind, name);
    const id =
      this.aliases.recordOf("tag", key) ??
      STARTER_TAGS.find((starter) => tagKey(starter.kind, starter.name) === key)?.id;
    return id ? this.inApp.byId.get(id) : undefined;
  }

  /** `held` are the record's own tags. One that had the name is meant, even if another has it now. */
  idFor(column: string, kind: TagKind, name: string, held: readonly string[] = []) {
    const id = this.find(kind, name) ?? this.make(column, { kind, name, archived: false });
    if (held.length === 0 || held.includes(id)) return id;
    const former = this.formerlyNamed(kind, name);
    return former?.ids.some((each) => held.includes(each)) ? former.id : id;
  }

  /** `current` where the list names the same tags, so that importing an export changes nothing. */
  idsFor(column: string, kind: TagKind, list: string, current?: string[]) {
    const names = namesIn(list, LIST_SEPARATOR).flatMap((text) =>
      this.find(kind, text) ? text : namesIn(text, ","),
    );
    const ids = [...new Set(names.map((name) => this.idFor(column, kind, name, current)))];
    if (!current) return ids;
    const tags = tagsWithIds(current, this.list);
    const isSame = tags.length === ids.length && tags.every(({ id }) => ids.includes(id));
    return isSame ? current : ids;
  }

  private find(kind: TagKind, name: string) {
    const asWritten = `${kind} ${name}`;
    if (!this.found.has(asWritten)) {
      const key = tagKey(kind, name);
      const listed = this.list.byKey.get(key) ?? this.inApp.byKey.get(key);
      const former = listed ? undefined : this.formerlyNamed(kind, name);
      if (former) this.renamed.set(name, former.name);
      this.found.set(asWritten, (listed ?? former)?.id);
    }
    return this.found.get(asWritten);
  }

  private make(column: string, data: TagFields) {
    const key = tagKey(data.kind, data.name);
    let id = this.madeIds.get(key);
    if (id) return id;
    const [problem] = Object.values(entryProblems("tag", data, this.now));
    if (problem) throw new BadCell(column, data.name, problem);
    this.madeIds.set(key, (id = this.newId()));
    this.made.set(id, { id, kind: "tag", updatedAt: null, data, isProvisional: true });
    return id;
  }
}

import { dayOf } from "@/domain/days";
import { clockIdentityOf, datedBy, identityOf, NO_TAGS } from "@/domain/identity";
import type { FieldsOf, RecordKind, Stored } from "@/domain/records";
import type { TagList } from "@/domain/tags";
import type { Aliases } from "@/services/database/diary/aliases";

import { firstReleaseId, numberKey } from "./sheetIds";

/** A row without a UUID, read as if it were new. */
export type Draft<Kind extends RecordKind> = {
  fields: FieldsOf[Kind];
  /** False where its time has no offset, and may have been imported before in another zone. */
  isZoned: boolean;
  number: string | null;
};

const dayOfRecord = (kind: RecordKind, fields: FieldsOf[RecordKind]) => {
  const date = datedBy(kind, fields);
  return date ? dayOf(date) : null;
};

export const aliasFor = <Kind extends RecordKind>(kind: Kind, { fields, number }: Draft<Kind>) => {
  const day = number ? dayOfRecord(kind, fields) : null;
  return number && day !== null ? numberKey(number, day) : undefined;
};

/** Finds the record of one kind that a row stands for. */
export class RecordFinder<Kind extends RecordKind> {
  readonly live: ReadonlyMap<string, Stored<Kind>>;
  private readonly idsByKey = new Map<string, string>();
  /** Indexed on first use, which for the app's own export never comes. */
  private readonly unindexed: [id: string, fields: FieldsOf[Kind]][];

  constructor(
    private readonly kind: Kind,
    records: readonly Stored<Kind>[],
    private readonly aliases: Aliases,
    private readonly tags: TagList,
  ) {
    this.live = new Map(records.map((record) => [record.id, record]));
    this.unindexed = [...this.live];
  }

  /** Lets later rows find a row of the import itself. */
  add(id: string, fields: FieldsOf[Kind]) {
    this.unindexed.push([id, fields]);
  }

  /** The record that has the row's start, name or time now. */
  present({ fields, isZoned }: Draft<Kind>) {
    for (const [id, each] of this.unindexed.splice(0)) {
      for (const key of this.keysOf(each, false, this.tags)) this.idsByKey.set(key, id);
    }
    return this.keysOf(fields, isZoned, this.tags)
      .map((key) => this.idsByKey.get(key))
      .find(Boolean);
  }

  /** The record that had them until it was edited or deleted in the app. */
  former({ fields, isZoned }: Draft<Kind>) {
    // The record may have held any of the ids that its medicine has.
    const medicineIds = "medicationId" in fields && this.tags.byId.get(fields.medicationId)?.ids;
    const forms = medicineIds
      ? medicineIds.map((medicationId) => ({ ...fields, medicationId }))
      : [fields];
    return forms
      .flatMap((form) => this.keysOf(form, isZoned, NO_TAGS))
      .map((key) => this.aliases.recordOf(this.kind, key))
      .find(Boolean);
  }

  /** The record that an earlier import made from a row with this number, on this date. */
  numbered(draft: Draft<Kind>) {
    const alias = aliasFor(this.kind, draft);
    if (!alias || !draft.number) return undefined;
    const known = this.aliases.recordOf(this.kind, alias);
    if (known) return known;
    const id = firstReleaseId(this.kind, draft.number);
    const record = this.live.get(id);
    // Nothing tells the date of what was deleted under the first release, so she is asked.
    const fits = record
      ? dayOfRecord(this.kind, record) === dayOfRecord(this.kind, draft.fields)
      : this.aliases.bareTombstones.has(id);
    return fits ? id : undefined;
  }

  private keysOf(fields: FieldsOf[Kind], isZoned: boolean, tags: Pick<TagList, "byId">) {
    const byClock = isZoned ? null : clockIdentityOf(this.kind, fields, tags);
    const identity = identityOf(this.kind, fields, tags);
    return byClock ? [byClock, identity] : [identity];
  }
}

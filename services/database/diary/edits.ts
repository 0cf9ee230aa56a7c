import { type FieldsOf, type RecordKind, type Stored, schemaOf } from "@/domain/records";
import { starterWithId } from "@/domain/tags";
import type { Transaction } from "@/services/database/DiaryDatabase";
import {
  attackIdOf,
  nextStamp,
  putRows,
  queuedAfter,
  restamped,
  selectRows,
  settled,
  type Row,
} from "@/services/database/rows";
import { IN_LIST } from "@/services/database/sql";
import { changedFields, isEmpty } from "@/utils/fields";
import { Refusal } from "@/utils/Refusal";

import { noteFormerIdentities, type Rewrite } from "./aliases";
import { buryRecords } from "./tombstones";

/** A starter tag that has no live row reads as it was built in. */
export const liveFields = (id: string, row: Row | undefined) => {
  const starter = starterWithId(id);
  return row?.data ?? (starter ? schemaOf("tag").parse(starter) : null);
};

/** As a function, the changes are worked out from the record's present fields. */
type Changes<Kind extends RecordKind> =
  Partial<FieldsOf[Kind]> | ((current: FieldsOf[Kind]) => Partial<FieldsOf[Kind]>);

/** Validates, stamps and queues edits to rows that have been read, and then stores them together. */
class Editor {
  private readonly rows: Map<string, Row>;
  private readonly edited = new Map<string, Row>();
  private readonly rewrites: Rewrite[] = [];

  constructor(
    private readonly transaction: Transaction,
    rows: readonly Row[],
  ) {
    this.rows = new Map(rows.map((row) => [row.id, row]));
  }

  /** The live records of a kind, among those that were read. */
  records<Kind extends RecordKind>(kind: Kind) {
    return [...this.rows.values()]
      .filter((row) => row.kind === kind && row.data)
      .map(({ id, updatedAt, data }) => ({ ...data, id, updatedAt }) as Stored<Kind>);
  }

  /** If there is no live record, it is made from `whole`, or without that left alone. */
  write<Kind extends RecordKind>(
    kind: Kind,
    id: string,
    changes: Changes<Kind>,
    whole?: FieldsOf[Kind],
  ) {
    const previous = this.rows.get(id);
    const current = liveFields(id, previous) as FieldsOf[Kind] | null;
    const fields = current
      ? { ...current, ...(typeof changes === "function" ? changes(current) : changes) }
      : whole;
    if (!fields) return;
    const parsed = schemaOf(kind).safeParse(fields);
    if (!parsed.success) throw new Refusal(parsed.error.issues[0]?.message);
    // The schema drops the fields that it does not know; a newer release's are put back.
    const data = { ...current, ...parsed.data };
    if (current && isEmpty(changedFields(current, data))) return;
    const updatedAt = nextStamp(previous, this.transaction.now());
    // A starter's first edit is made on the built-in tag, which every device has.
    const builtIn = settled({ id, kind, updatedAt: previous?.updatedAt ?? 0, data: current });
    const row = queuedAfter(previous?.data ? previous : builtIn, { id, kind, updatedAt, data });
    this.restampAttackOf(row);
    this.put(row);
    this.rewrites.push({ id, kind, before: current, after: data });
  }

  /** Returns the new record's id. */
  create<Kind extends RecordKind>(kind: Kind, fields: FieldsOf[Kind]) {
    const id = this.transaction.newId();
    this.write(kind, id, {}, fields);
    return id;
  }

  async store() {
    await putRows(this.transaction, [...this.edited.values()]);
    await noteFormerIdentities(this.transaction, this.rewrites);
  }

  /** Saving a dose counts as an edit to its attack, so that both outrank an earlier delete. */
  private restampAttackOf(row: Row) {
    const attackId = attackIdOf(row);
    const attack = attackId ? this.rows.get(attackId) : undefined;
    if (!attack?.data || (attack.queued && attack.updatedAt >= row.updatedAt)) return;
    this.put(restamped(attack, nextStamp(attack, row.updatedAt)));
  }

  private put(row: Row) {
    this.rows.set(row.id, row);
    this.edited.set(row.id, row);
  }
}

const WITH_THEIR_DOSES = `id ${IN_LIST} OR attack_id ${IN_LIST}`;
const THEIR_ATTACKS = `id IN (SELECT attack_id FROM records WHERE id ${IN_LIST})`;

/**
 * `work` may edit the records with these ids and their doses, as they are at this moment, and make
 * new ones. It costs one read and one write in all, since each is a trip to SQLite's thread.
 */
export const editRecords = async <Result>(
  transaction: Transaction,
  ids: readonly string[],
  work: (editor: Omit<Editor, "store">) => Result | Promise<Result>,
) => {
  const list = JSON.stringify(ids);
  const where = `${WITH_THEIR_DOSES} OR ${THEIR_ATTACKS}`;
  const rows = ids.length > 0 ? await selectRows(transaction.sql, where, [list, list, list]) : [];
  const editor = new Editor(transaction, rows);
  const result = await work(editor);
  await editor.store();
  return result;
};

export const writeFields = <Kind extends RecordKind>(
  transaction: Transaction,
  kind: Kind,
  id: string,
  changes: Changes<Kind>,
) => editRecords(transaction, [id], (editor) => editor.write(kind, id, changes));

/** A dose is made through `editRecords`, since it edits its attack too. */
export const createRecord = <Kind extends Exclude<RecordKind, "dose">>(
  transaction: Transaction,
  kind: Kind,
  fields: FieldsOf[Kind],
) => editRecords(transaction, [], (editor) => editor.create(kind, fields));

/** An attack takes its doses with it. */
export const deleteRecords = async (transaction: Transaction, ids: readonly string[]) => {
  if (ids.length === 0) return;
  const list = JSON.stringify(ids);
  const rows = await selectRows(transaction.sql, WITH_THEIR_DOSES, [list, list]);
  await buryRecords(transaction, WITH_THEIR_DOSES, [list, list]);
  await noteFormerIdentities(
    transaction,
    rows.map(({ id, kind, data }) => ({ id, kind, before: data, after: null })),
  );
};

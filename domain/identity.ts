import { instantOf } from "./days";
import type { FieldsOf, RecordKind } from "./records";
import { tagKey, type TagList } from "./tags";

type Identities = { [Kind in RecordKind]: (fields: FieldsOf[Kind], tags: TagList) => string };

const IDENTITIES: Identities = {
  tag: ({ kind, name }) => tagKey(kind, name),
  attack: ({ startAt }) => String(instantOf(startAt)),
  dose: ({ attackId, medicationId, takenAt }, tags) =>
    [attackId, tags.byId.get(medicationId)?.id ?? medicationId, instantOf(takenAt)].join(),
  period: ({ startDate }) => startDate,
};

/** What a record that came without an id is matched by, among those of its kind. */
export const identityOf = <Kind extends RecordKind>(
  kind: Kind,
  fields: FieldsOf[Kind],
  tags: TagList,
) => IDENTITIES[kind](fields, tags);

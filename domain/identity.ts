import { instantOf } from "./days";
import { RECORD_TABLE, type FieldsOf, type OpenFields, type RecordKind } from "./records";
import { tagKey, type TagList } from "./tags";

/** Tags of one name read as one, so a medicine can have several ids. */
type KnownTags = Pick<TagList, "byId">;
/** Takes each id as it stands. */
export const NO_TAGS: KnownTags = { byId: new Map() };

type Identities = { [Kind in RecordKind]: (fields: FieldsOf[Kind], tags: KnownTags) => string };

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
  tags: KnownTags,
) => IDENTITIES[kind](fields, tags);

/** The start of an attack or a period, or the time of a dose. A tag has none. */
export const datedBy = (kind: RecordKind, fields: OpenFields) => {
  const { dateField } = RECORD_TABLE[kind];
  return dateField && (fields[dateField] as string);
};

/**
 * The identity by the clock on the wall, whatever the zone. A sheet without offsets names other
 * instants once the device has travelled, and must still meet its own records.
 */
export const clockIdentityOf = <Kind extends RecordKind>(
  kind: Kind,
  fields: FieldsOf[Kind],
  tags: KnownTags,
) => {
  const { dateField } = RECORD_TABLE[kind];
  const time = datedBy(kind, fields);
  if (!dateField || !time?.includes("T")) return null;
  return `clock ${identityOf(kind, { ...fields, [dateField]: `${time.slice(0, 19)}Z` }, tags)}`;
};

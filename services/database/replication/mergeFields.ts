import equal from "fast-deep-equal";

import { editableFields, schemaOf, type OpenFields, type RecordKind } from "@/domain/records";
import { changedFields } from "@/utils/fields";

/** The only fields that can be valid apart and invalid together. */
const SPAN_FIELDS = ["startAt", "endAt", "startDate", "endDate"];

/** `fields` as they are if that is valid, and otherwise with both the start and the end of `other`. */
export const withValidSpan = (kind: RecordKind, fields: OpenFields, other: OpenFields) => {
  if (schemaOf(kind).safeParse(fields).success) return fields;
  const span = SPAN_FIELDS.filter((field) => field in other).map((field) => [field, other[field]]);
  return { ...fields, ...Object.fromEntries(span) } as OpenFields;
};

/** Their list, with what was added to mine and without what was taken from it. */
const mergeLists = (base: unknown[], mine: unknown[], theirs: unknown[]) => [
  ...theirs.filter((item) => mine.includes(item) || !base.includes(item)),
  ...mine.filter((item) => !base.includes(item) && !theirs.includes(item)),
];

export type Sides = { base: OpenFields; mine: OpenFields; theirs: OpenFields };

/**
 * Makes my changes again on top of their version. Where both sides changed a field, or the changes
 * do not fit together, the later side stands, and `lost` names what the `loser` had set.
 */
export const mergeFields = (kind: RecordKind, sides: Sides, isMineLater: boolean) => {
  const { base, mine, theirs } = sides;
  const [winner, loser] = isMineLater ? [mine, theirs] : [theirs, mine];
  const merged = { ...theirs };
  for (const [field, value] of Object.entries(changedFields(base, mine))) {
    const [before, other] = [base[field], theirs[field]];
    if (Array.isArray(before) && Array.isArray(value) && Array.isArray(other)) {
      merged[field] = mergeLists(before, value, other);
    } else {
      merged[field] = equal(before, other) ? value : winner[field];
    }
  }
  const data = withValidSpan(kind, merged, winner);
  const lost = editableFields(kind).filter(
    (field: string) =>
      !Array.isArray(loser[field]) && loser[field] !== base[field] && loser[field] !== data[field],
  );
  return { data, loser, lost };
};

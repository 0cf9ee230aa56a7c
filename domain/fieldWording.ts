import { RELIEF_NAMES } from "./doses";
import { RECORD_TABLE, type OpenFields, type RecordKind } from "./records";
import { medicationName, tagNames, type TagList } from "./tags";
import { describeDate, describeMoment } from "./wording";

type Context = { tags: TagList; uses24Hours: boolean };

export const fieldLabel = (kind: RecordKind, field: string) =>
  (RECORD_TABLE[kind].labels as Record<string, string | null>)[field];

/** One field's value, of any kind of record, as she would say it. */
export const describeField = (fields: OpenFields, field: string, context: Context): string => {
  const value = fields[field];
  if (value === null || value === "") return "not set";
  if (Array.isArray(value)) return tagNames(value, context.tags).join(", ") || "none";
  switch (field) {
    case "startAt":
    case "endAt":
    case "takenAt":
      return describeMoment(String(value), context.uses24Hours);
    case "startDate":
    case "endDate":
      return describeDate(String(value));
    case "medicationId":
      return medicationName(String(value), context.tags);
    case "relief":
      return RELIEF_NAMES[Number(value)] ?? String(value);
    case "archived":
      return value ? "yes" : "no";
    default:
      return String(value);
  }
};

/** "The attack of 8 Apr 2026, 14:00". */
export const describeRecord = (kind: RecordKind, fields: OpenFields, context: Context) => {
  const say = (field: string) => describeField(fields, field, context);
  switch (kind) {
    case "attack":
      return `The attack of ${say("startAt")}`;
    case "dose":
      return `The dose of ${say("medicationId")} on ${say("takenAt")}`;
    case "period":
      return `The period from ${say("startDate")}`;
    case "tag":
      return `The ${say("kind")} “${say("name")}”`;
  }
};

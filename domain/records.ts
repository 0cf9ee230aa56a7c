import type { z } from "zod";

import { attackSchema, doseSchema, periodSchema, tagSchema } from "./schemas";

type KindDescription<Fields, List extends string> = {
  schema: z.ZodType<Fields>;
  /** Its list in a `Diary`. */
  list: List;
  /** The field by whose date the record is found. */
  dateField: (keyof Fields & string) | null;
  /** What the user calls each field. Null marks one that she cannot edit. */
  labels: Record<keyof Fields, string | null>;
};

const describeKind = <Fields, List extends string>(kind: KindDescription<Fields, List>) => kind;

/** Every kind of record. A record refers only to kinds that stand before its own. */
export const RECORD_TABLE = {
  tag: describeKind({
    schema: tagSchema,
    list: "tags",
    dateField: null,
    labels: { kind: null, name: "Name", archived: "Archived" },
  }),
  attack: describeKind({
    schema: attackSchema,
    list: "attacks",
    dateField: "startAt",
    labels: {
      severity: "Severity",
      startAt: "Start",
      endAt: "End",
      symptomIds: "Symptoms",
      triggerIds: "Triggers",
      notes: "Notes",
      createdAt: null,
    },
  }),
  dose: describeKind({
    schema: doseSchema,
    list: "doses",
    dateField: "takenAt",
    labels: {
      attackId: null,
      medicationId: "Medication",
      dose: "Amount",
      takenAt: "Time taken",
      relief: "Relief",
    },
  }),
  period: describeKind({
    schema: periodSchema,
    list: "periods",
    dateField: "startDate",
    labels: { startDate: "First day", endDate: "Last day" },
  }),
};

type RecordTable = typeof RECORD_TABLE;

export type RecordKind = keyof RecordTable;
export const RECORD_KINDS = Object.keys(RECORD_TABLE) as RecordKind[];
export const isRecordKind = (kind: string): kind is RecordKind => Object.hasOwn(RECORD_TABLE, kind);

export type FieldsOf = { [Kind in RecordKind]: z.infer<RecordTable[Kind]["schema"]> };
export type FieldName<Kind extends RecordKind> = keyof FieldsOf[Kind] & string;

export const schemaOf = <Kind extends RecordKind>(kind: Kind) =>
  RECORD_TABLE[kind].schema as z.ZodType<FieldsOf[Kind]>;

export const editableFields = <Kind extends RecordKind>(kind: Kind) =>
  Object.entries(RECORD_TABLE[kind].labels).flatMap(([field, label]) =>
    label ? [field as FieldName<Kind>] : [],
  );

export type AttackFields = FieldsOf["attack"];
export type DoseFields = FieldsOf["dose"];
export type PeriodFields = FieldsOf["period"];
export type TagFields = FieldsOf["tag"];

/** `updatedAt` is in milliseconds since 1970. */
export type Stored<Kind extends RecordKind> = FieldsOf[Kind] & { id: string; updatedAt: number };
export type Attack = Stored<"attack">;
export type Dose = Stored<"dose">;
export type Period = Stored<"period">;
export type Tag = Stored<"tag">;

export type Diary = { [Kind in RecordKind as RecordTable[Kind]["list"]]: Stored<Kind>[] };

export const recordsOf = <Kind extends RecordKind>(diary: Diary, kind: Kind) =>
  diary[RECORD_TABLE[kind].list] as OpenFields[] as Stored<Kind>[];

/** Fields of any kind, including those that only a newer release knows. */
export type OpenFields = Record<string, unknown>;

/** One version of a record as storage and sync see it. A tombstone has no data. */
export type Version = { id: string; kind: string; updatedAt: number; data: OpenFields | null };

import type { PlainDate, Timestamp } from "./days";

export const TAG_KINDS = ["symptom", "trigger", "medication"] as const;
export type TagKind = (typeof TAG_KINDS)[number];

export type AttackFields = {
  startAt: Timestamp;
  endAt: Timestamp | null;
  severity: number;
  symptomIds: string[];
  triggerIds: string[];
  notes: string;
  createdAt: string;
};

export type DoseFields = {
  attackId: string;
  medicationId: string;
  dose: string;
  takenAt: Timestamp;
  relief: number | null;
};

export type PeriodFields = { startDate: PlainDate; endDate: PlainDate | null };
export type TagFields = { kind: TagKind; name: string; archived: boolean };

export type FieldsOf = {
  attack: AttackFields;
  dose: DoseFields;
  period: PeriodFields;
  tag: TagFields;
};
export type RecordKind = keyof FieldsOf;

/** `updatedAt` is in milliseconds since 1970. */
export type Stored<Kind extends RecordKind> = FieldsOf[Kind] & { id: string; updatedAt: number };
export type Attack = Stored<"attack">;
export type Dose = Stored<"dose">;
export type Period = Stored<"period">;
export type Tag = Stored<"tag">;

export type Diary = { attacks: Attack[]; doses: Dose[]; periods: Period[]; tags: Tag[] };

/** Fields of any kind, including those that only a newer release knows. */
export type OpenFields = Record<string, unknown>;

/** One version of a record as storage and sync see it. A tombstone has no data. */
export type Version = { id: string; kind: string; updatedAt: number; data: OpenFields | null };

export const RELIEF_NAMES = ["None", "A little", "Good", "Complete"] as const;

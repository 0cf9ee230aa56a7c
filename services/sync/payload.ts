import { z } from "zod";

import { type Version, isRecordKind, schemaOf } from "@/domain/records";
import { recordId } from "@/domain/schemas";
import type { WireRecord } from "@/modules/diary-cloud/pipe";
import { UNKNOWN_KIND, type Pulled, type Unreadable } from "@/services/database/replication/pull";

/** Rises only when older releases would misread a record. New fields go into `data` without it. */
const FORMAT = 1;

/** The one record in the zone that holds no health data. Every push replaces its nonce. */
export const MARKER_ID = "00000000-0000-4000-8000-000000000000";

const markerSchema = z.object({ diaryId: z.string(), nonce: z.string() });
export type Marker = z.infer<typeof markerSchema>;

const envelopeSchema = z.object({
  kind: z.string(),
  format: z.int(),
  // Past the year 9999, a stamp could not be written to a CSV file.
  updatedAt: z.int().min(0).max(250e12),
  deleted: z.boolean(),
  data: z.unknown().optional(),
});

const laterFormatSchema = z.object({ format: z.int().gt(FORMAT) });

const parseJson = (payload = ""): unknown => {
  try {
    return JSON.parse(payload);
  } catch {
    return null;
  }
};

export const encodeMarker = (marker: Marker) =>
  JSON.stringify({ kind: "marker", format: FORMAT, ...marker });

export const decodeMarker = (record: WireRecord | undefined) =>
  markerSchema.safeParse(parseJson(record?.payload)).data ?? null;

export const encodeVersion = ({ kind, updatedAt, data }: Version) =>
  JSON.stringify({ kind, format: FORMAT, updatedAt, deleted: !data, data: data ?? undefined });

/** Far beyond any real record. SQLite refuses to store JSON that is nested 1,000 deep. */
const MAX_DEPTH = 32;

const isDeeperThan = (depth: number, value: unknown): boolean =>
  typeof value === "object" &&
  value !== null &&
  (depth === 0 || Object.values(value).some((inner) => isDeeperThan(depth - 1, inner)));

/** A record without `data` could not be read, and is to be set aside. */
export const decodeVersion = ({ id, payload, modifiedAt }: WireRecord): Pulled | Unreadable => {
  const serverDate = modifiedAt ?? null;
  const json = parseJson(payload);
  const envelope = envelopeSchema.safeParse(json).data;
  if (!envelope) {
    const cause = laterFormatSchema.safeParse(json).success ? "newer" : "damaged";
    return { id, kind: UNKNOWN_KIND, updatedAt: 0, serverDate, cause };
  }
  const { kind, format, updatedAt, deleted, data } = envelope;
  if (deleted) return { id, kind, updatedAt, serverDate, data: null };
  if (format > FORMAT || !isRecordKind(kind)) {
    return { id, kind, updatedAt, serverDate, cause: "newer" };
  }
  const isValid =
    recordId.safeParse(id).success &&
    schemaOf(kind).safeParse(data).success &&
    !isDeeperThan(MAX_DEPTH, data);
  // The data is kept as it came, with any fields that this release does not know.
  return isValid
    ? { id, kind, updatedAt, serverDate, data: data as Pulled["data"] }
    : { id, kind, updatedAt, serverDate, cause: "damaged" };
};

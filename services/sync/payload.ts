import { z } from "zod";

import { type Version, isRecordKind, schemaOf } from "@/domain/records";
import { recordId } from "@/domain/schemas";
import type { WireRecord } from "@/modules/diary-cloud/pipe";
import type { Unreadable } from "@/services/database/replication/applyPull";
import type { Pulled } from "@/services/database/replication/merge";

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

/** A record without `data` could not be read, and is to be set aside. */
export const decodeVersion = ({ id, payload, modifiedAt }: WireRecord): Pulled | Unreadable => {
  const envelope = envelopeSchema.safeParse(parseJson(payload)).data;
  if (!envelope) return { id, kind: "unknown", updatedAt: 0 };
  const { kind, format, updatedAt, deleted, data } = envelope;
  const serverDate = modifiedAt ?? null;
  if (deleted) return { id, kind, updatedAt, data: null, serverDate };
  const isReadable =
    format <= FORMAT &&
    isRecordKind(kind) &&
    recordId.safeParse(id).success &&
    schemaOf(kind).safeParse(data).success;
  // The data is kept as it came, with any fields that this release does not know.
  return isReadable
    ? { id, kind, updatedAt, data: data as Pulled["data"], serverDate }
    : { id, kind, updatedAt };
};

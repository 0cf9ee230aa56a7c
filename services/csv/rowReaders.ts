import type { Timestamp } from "@/domain/days";
import type { AttackFields, FieldsOf, RecordKind } from "@/domain/records";
import { type TagKind, medicationName } from "@/domain/tags";

import type { AttackLinks } from "./AttackLinks";
import { BadCell } from "./BadRow";
import { instantFrom, timestampFrom, type DateReader } from "./dates";
import { plainDigits, type Column } from "./format";
import type { Cells } from "./readTables";
import type { TagResolver } from "./TagResolver";

export type RowContext = {
  cells: Cells;
  readDate: DateReader;
  tags: TagResolver;
  now: Timestamp;
  attacks: AttackLinks;
};

/** A column that the file lacks keeps the value of `current`, the record that the row stands for. */
type RowReader<Fields> = (context: RowContext, current?: Fields) => Fields;

const numberFrom = (cell = "") => {
  const text = plainDigits(cell);
  return /^[+-]?\d+([.,]\d+)?$/.test(text) ? Number(text.replace(",", ".")) : NaN;
};

const optional = <Value>(
  text: string | undefined,
  current: Value | undefined,
  read: (text: string) => Value,
) => (text === undefined ? (current ?? null) : text === "" ? null : read(text));

const yesOrNo = (cell: string) => {
  const text = plainDigits(cell);
  if (/^(true|yes|y|1([.,]0+)?)$/i.test(text)) return true;
  if (/^(false|no|n|0([.,]0+)?)$/i.test(text)) return false;
  throw new BadCell("archived", text, "Write true or false.");
};

const tagIds = ({ cells, tags }: RowContext, column: Column, kind: TagKind, current?: string[]) => {
  const list = cells[column];
  return list === undefined ? (current ?? []) : tags.idsFor(column, kind, list, current);
};

const attackTimes = ({ cells, readDate }: RowContext, current?: AttackFields) => {
  const start = readDate("startAt", cells.startAt ?? "");
  const startAt = timestampFrom(start, current?.startAt);
  if (cells.endAt) {
    const end = readDate("endAt", cells.endAt);
    const endAt = timestampFrom(end, current?.endAt);
    // An end that only names the start's own day must not fall, at noon, before the start.
    const saysNoLength = !end.time && end.date === start.date && endAt !== current?.endAt;
    return { startAt, endAt: saysNoLength ? startAt : endAt };
  }
  if (cells.endAt === undefined && current) {
    return { startAt, endAt: current.endAt === current.startAt ? startAt : current.endAt };
  }
  // With no time of day there is nothing to ask an end for, so the attack has no length.
  return { startAt, endAt: start.time ? null : startAt };
};

export const ROW_READERS: { [Kind in RecordKind]: RowReader<FieldsOf[Kind]> } = {
  tag: ({ cells }, current) => ({
    kind: cells.kind?.toLowerCase() as TagKind,
    name: cells.name ?? "",
    archived: optional(cells.archived, current?.archived, yesOrNo) ?? false,
  }),
  attack: (context, current) => {
    const { cells, readDate, now } = context;
    return {
      ...attackTimes(context, current),
      severity: numberFrom(cells.severity),
      symptomIds: tagIds(context, "symptoms", "symptom", current?.symptomIds),
      triggerIds: tagIds(context, "triggers", "trigger", current?.triggerIds),
      notes: cells.notes ?? current?.notes ?? "",
      createdAt:
        current?.createdAt ??
        new Date(
          cells.createdAt ? instantFrom(readDate("createdAt", cells.createdAt)) : now,
        ).toISOString(),
    };
  },
  dose: ({ cells, readDate, tags, attacks }, current) => {
    const taken = readDate("takenAt", cells.takenAt ?? "");
    if (!taken.time) {
      throw new BadCell("takenAt", cells.takenAt, "Add the time, as in 2026-03-14 21:30.");
    }
    const takenAt = timestampFrom(taken, current?.takenAt);
    const name = cells.medication ?? "";
    const isSame = current && medicationName(current.medicationId, tags.list) === name;
    return {
      attackId: attacks.idFor(cells.attackId ?? "", takenAt),
      medicationId: isSame
        ? current.medicationId
        : tags.idFor("medication", "medication", name, current && [current.medicationId]),
      dose: cells.dose ?? current?.dose ?? "",
      takenAt,
      relief: optional(cells.relief, current?.relief, numberFrom),
    };
  },
  // A spreadsheet may have added a time of day; the date as written is what counts.
  period: ({ cells, readDate }, current) => ({
    startDate: readDate("startDate", cells.startDate ?? "").date,
    endDate: optional(cells.endDate, current?.endDate, (text) => readDate("endDate", text).date),
  }),
};

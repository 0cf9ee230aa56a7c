import { v5 as uuidFromName } from "uuid";

import { type Timestamp } from "@/domain/days";
import type { FieldsOf, RecordKind } from "@/domain/records";
import { recordId } from "@/domain/schemas";
import { type TagKind, medicationName } from "@/domain/tags";

import { BadCell } from "./BadCell";
import type { DateReader } from "./dates";
import { LIST_SEPARATOR, type Column } from "./format";
import type { Cells } from "./readTables";
import type { TagResolver } from "./TagResolver";

/** Part of the CSV format: with another value, a file imported again would add its rows twice. */
const ID_NAMESPACE = "b1f0c5a2-7d3e-4c68-9a41-52e8d07f6c13";

/** An id that is no UUID maps to the same one each time. Row 1 of two files is two records. */
export const idFrom = (kind: RecordKind, text: string) => {
  const lower = text.toLowerCase();
  if (recordId.safeParse(lower).success) return lower;
  return uuidFromName(`${kind}:${text.replace(/^(\d+)[.,]0+$/, "$1")}`, ID_NAMESPACE);
};

export type RowContext = { cells: Cells; dates: DateReader; tags: TagResolver; now: Timestamp };

type RowReader<Fields> = {
  /** A column that the file lacks keeps the value of `current`, the record with the row's id. */
  read(context: RowContext, current: Fields | undefined): Fields;
};

const numberFrom = (text = "") =>
  /^[+-]?\d+([.,]\d+)?$/.test(text) ? Number(text.replace(",", ".")) : NaN;

const optional = <Value>(
  text: string | undefined,
  current: Value | undefined,
  read: (text: string) => Value,
) => (text === undefined ? (current ?? null) : text === "" ? null : read(text));

const yesOrNo = (text: string) => {
  if (/^(true|yes|y|1([.,]0+)?)$/i.test(text)) return true;
  if (/^(false|no|n|0([.,]0+)?)$/i.test(text)) return false;
  throw new BadCell("archived", text, "Write true or false.");
};

const tagIds = ({ cells, tags }: RowContext, column: Column, kind: TagKind, current?: string[]) => {
  const names = cells[column]?.split(LIST_SEPARATOR).filter((name) => name.trim() !== "");
  return names ? tags.idsFor(column, kind, names, current) : (current ?? []);
};

export const ROW_READERS: { [Kind in RecordKind]: RowReader<FieldsOf[Kind]> } = {
  tag: {
    read: ({ cells }, current) => ({
      kind: cells.kind?.toLowerCase() as TagKind,
      name: cells.name ?? "",
      archived: optional(cells.archived, current?.archived, yesOrNo) ?? false,
    }),
  },
  attack: {
    read: (context, current) => {
      const { cells, dates, now } = context;
      return {
        startAt: dates.timestamp("startAt", cells.startAt ?? ""),
        endAt: optional(cells.endAt, current?.endAt, (text) => dates.timestamp("endAt", text)),
        severity: numberFrom(cells.severity),
        symptomIds: tagIds(context, "symptoms", "symptom", current?.symptomIds),
        triggerIds: tagIds(context, "triggers", "trigger", current?.triggerIds),
        notes: cells.notes ?? current?.notes ?? "",
        createdAt:
          current?.createdAt ??
          new Date(
            cells.createdAt ? dates.instant("createdAt", cells.createdAt) : now,
          ).toISOString(),
      };
    },
  },
  dose: {
    read: ({ cells, dates, tags }, current) => {
      const name = cells.medication ?? "";
      const isSame = current && medicationName(current.medicationId, tags.list) === name;
      return {
        attackId: idFrom("attack", cells.attackId ?? ""),
        medicationId: isSame ? current.medicationId : tags.idFor("medication", "medication", name),
        dose: cells.dose ?? current?.dose ?? "",
        takenAt: dates.timestamp("takenAt", cells.takenAt ?? ""),
        relief: optional(cells.relief, current?.relief, numberFrom),
      };
    },
  },
  period: {
    read: ({ cells, dates }, current) => ({
      startDate: dates.date("startDate", cells.startDate ?? ""),
      endDate: optional(cells.endDate, current?.endDate, (text) => dates.date("endDate", text)),
    }),
  },
};

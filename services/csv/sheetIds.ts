import { v5 as uuidFromName } from "uuid";

import type { Day } from "@/domain/days";
import type { RecordKind } from "@/domain/records";
import { recordId } from "@/domain/schemas";

import { plainDigits } from "./format";

// An id cell holds a UUID, which is the record's own, or any other text, here called its number.
// People number each year's sheet from 1, so a number means nothing without a date.

const UUID_LENGTH = 36;
const FIRST_RELEASE_NAMESPACE = "b1f0c5a2-7d3e-4c68-9a41-52e8d07f6c13";

export const uuidIn = (cell = "") => {
  const id = cell.toLowerCase();
  return id.length === UUID_LENGTH && recordId.safeParse(id).success ? id : null;
};

/** A spreadsheet may write 7 as 7.0. */
export const numberIn = (cell: string) => plainDigits(cell).replace(/^(\d+)[.,]0+$/, "$1");

export const numberKey = (number: string, day: Day) => `number ${number} on ${day}`;

/** The id under which the first release stored a row with this number, whatever its date. */
export const firstReleaseId = (kind: RecordKind, number: string) =>
  uuidFromName(`${kind}:${number}`, FIRST_RELEASE_NAMESPACE);

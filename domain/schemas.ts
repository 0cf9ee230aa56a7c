import { z } from "zod";

import { instantOf } from "./days";
import {
  MAX_ATTACK_DAYS,
  MAX_ATTACK_MS,
  MAX_DOSE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_RELIEF,
  MAX_SEVERITY,
} from "./limits";
import { TAG_KINDS } from "./tags";
import { describeCount } from "./wording";

// These hold for every stored record, whichever device wrote it. Checks that are made only on
// entry are in problems.ts, so that they never stop a stored record from being read.

/** Earlier years are slips of the finger, and would stretch every day-by-day count. */
const isPlausibleYear = (value: string) => value >= "1900";
const YEAR_MESSAGE = "Check the year.";
export const END_BEFORE_START = "The end can’t be before the start.";
export const NAME_MISSING = "Type a name.";
const TIME_MESSAGE = "Choose a date and a time.";

const timestamp = z.iso
  .datetime({ offset: true, precision: 0, error: TIME_MESSAGE, abort: true })
  .refine(isPlausibleYear, { error: YEAR_MESSAGE, abort: true });
export const plainDate = z.iso
  .date({ error: "Choose a date.", abort: true })
  .refine(isPlausibleYear, { error: YEAR_MESSAGE, abort: true });

const wholeNumber = (subject: string, max: number) => {
  const error = `${subject} is a whole number from 0 to ${max}.`;
  return z.int({ error }).min(0, error).max(max, error);
};

/** Line ends and outer spaces are made uniform, so that text survives a spreadsheet unchanged. */
const tidyText = (text: string) => text.replace(/\r\n?/g, "\n").trim();
const text = (subject: string, max: number) =>
  z
    .string()
    .overwrite(tidyText)
    .max(max, `${subject} can hold up to ${describeCount(max)} characters.`);

export const recordId = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

export const attackSchema = z
  .object({
    startAt: timestamp,
    endAt: timestamp.nullable(),
    severity: wholeNumber("Severity", MAX_SEVERITY),
    symptomIds: z.array(z.string()),
    triggerIds: z.array(z.string()),
    notes: text("Notes", MAX_NOTES_LENGTH),
    createdAt: z.string(),
  })
  .superRefine(({ startAt, endAt }, context) => {
    if (endAt === null) return;
    const length = instantOf(endAt) - instantOf(startAt);
    const refuse = (message: string) =>
      context.addIssue({ code: "custom", path: ["endAt"], message });
    if (length < 0) refuse(END_BEFORE_START);
    if (length > MAX_ATTACK_MS) refuse(`An attack can’t be longer than ${MAX_ATTACK_DAYS} days.`);
  });

export const doseSchema = z.object({
  attackId: z.string(),
  medicationId: z.string().min(1, "Choose a medication."),
  dose: text("A dose", MAX_DOSE_LENGTH),
  takenAt: timestamp,
  relief: wholeNumber("Relief", MAX_RELIEF).nullable(),
});

export const periodSchema = z
  .object({ startDate: plainDate, endDate: plainDate.nullable() })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ["endDate"],
    error: END_BEFORE_START,
  });

export const tagSchema = z.object({
  kind: z.enum(TAG_KINDS, "The kind is symptom, trigger or medication."),
  name: text("A name", MAX_NAME_LENGTH)
    .min(1, NAME_MISSING)
    .refine((name) => !name.includes(";"), "A name can’t hold a semicolon."),
  archived: z.boolean(),
});

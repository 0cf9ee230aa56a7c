import { z } from "zod";

import {
  DAY_MS,
  MINUTE_MS,
  dayOf,
  instantOf,
  type Day,
  type PlainDate,
  type Timestamp,
} from "./days";
import { TAG_KINDS, type FieldsOf, type PeriodFields, type RecordKind } from "./records";

export const MAX_SEVERITY = 10;
export const MAX_ATTACK_MS = 7 * DAY_MS;
const MAX_NOTES_LENGTH = 2000;
const MAX_NAME_LENGTH = 40;
const MAX_DOSE_LENGTH = 200;
/** Two clocks rarely agree to the minute. */
const FUTURE_SLACK_MS = 5 * MINUTE_MS;

/** Earlier years are slips of the finger, and would stretch every day-by-day count. */
const isPlausibleYear = (value: string) => value >= "1900";
const YEAR_MESSAGE = "Check the year.";
const END_BEFORE_START = "The end can’t be before the start.";
const TIME_MESSAGE = "Choose a date and a time.";

const timestamp = z.iso
  .datetime({ offset: true, precision: 0, error: TIME_MESSAGE, abort: true })
  .refine(isPlausibleYear, { error: YEAR_MESSAGE, abort: true });
const plainDate = z.iso
  .date({ error: "Choose a date.", abort: true })
  .refine(isPlausibleYear, { error: YEAR_MESSAGE, abort: true });

const wholeNumber = (max: number, error: string) => z.int({ error }).min(0, error).max(max, error);

/** Line ends and outer spaces are made uniform, so that text survives a spreadsheet unchanged. */
const tidyText = (text: string) => text.replace(/\r\n?/g, "\n").trim();
const text = (max: number, error: string) => z.string().overwrite(tidyText).max(max, error);

export const recordId = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

const attack = z
  .object({
    startAt: timestamp,
    endAt: timestamp.nullable(),
    severity: wholeNumber(MAX_SEVERITY, "Severity is a whole number from 0 to 10."),
    symptomIds: z.array(z.string()),
    triggerIds: z.array(z.string()),
    notes: text(MAX_NOTES_LENGTH, "Notes can hold up to 2,000 characters."),
    createdAt: z.string(),
  })
  .superRefine(({ startAt, endAt }, context) => {
    if (endAt === null) return;
    const length = instantOf(endAt) - instantOf(startAt);
    const refuse = (message: string) =>
      context.addIssue({ code: "custom", path: ["endAt"], message });
    if (length < 0) refuse(END_BEFORE_START);
    if (length > MAX_ATTACK_MS) refuse("An attack can’t be longer than 7 days.");
  });

const dose = z.object({
  attackId: z.string(),
  medicationId: z.string().min(1, "Choose a medication."),
  dose: text(MAX_DOSE_LENGTH, "A dose can hold up to 200 characters."),
  takenAt: timestamp,
  relief: wholeNumber(3, "Relief is a whole number from 0 to 3.").nullable(),
});

const period = z
  .object({ startDate: plainDate, endDate: plainDate.nullable() })
  .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
    path: ["endDate"],
    error: END_BEFORE_START,
  });

const tag = z.object({
  kind: z.enum(TAG_KINDS, "The kind is symptom, trigger or medication."),
  name: text(MAX_NAME_LENGTH, "A name can hold up to 40 characters.")
    .min(1, "Type a name.")
    .refine((name) => !name.includes(";"), "A name can’t hold a semicolon."),
  archived: z.boolean(),
});

/** What holds for every stored record, whichever device and clock wrote it. */
export const recordSchemas: { [Kind in RecordKind]: z.ZodType<FieldsOf[Kind]> } = {
  attack,
  dose,
  period,
  tag,
};

export const isRecordKind = (kind: string): kind is RecordKind =>
  Object.hasOwn(recordSchemas, kind);

/** A message for each field that has a fault. */
export type Problems = Record<string, string>;

/** The faults of a report's first and last day. */
export const rangeProblems = (dates: { from: PlainDate; to: PlainDate }, today: Day): Problems => {
  for (const [field, date] of Object.entries(dates)) {
    const message = plainDate.safeParse(date).error?.issues[0]?.message;
    if (message) return { [field]: message };
  }
  if (dates.to < dates.from) return { to: END_BEFORE_START };
  return dayOf(dates.to) > today ? { to: "The last day can’t be in the future." } : {};
};

const TIME_NAMES = { startAt: "start", endAt: "end", takenAt: "dose" } as const;
type Times = Partial<Record<keyof typeof TIME_NAMES, Timestamp | null> & PeriodFields>;

const futureProblems = (entered: Times, now: Timestamp): Problems => {
  const problems: Problems = {};
  for (const [field, name] of Object.entries(TIME_NAMES)) {
    const time = entered[field as keyof typeof TIME_NAMES];
    if (time && instantOf(time) > instantOf(now) + FUTURE_SLACK_MS) {
      problems[field] = `The ${name} can’t be in the future.`;
    }
  }
  if (entered.startDate && dayOf(entered.startDate) > dayOf(now)) {
    problems.startDate = "The start can’t be in the future.";
  }
  return problems;
};

/**
 * The faults of a record that is being entered, by form or by file. Only the `entered` fields are
 * held against the clock: a time that another device stored must not block an edit to the notes.
 */
export const entryProblems = <Kind extends RecordKind>(
  kind: Kind,
  fields: FieldsOf[Kind],
  now: Timestamp,
  entered: Partial<FieldsOf[Kind]> = fields,
): Problems => {
  const problems = futureProblems(entered as Times, now);
  for (const issue of recordSchemas[kind].safeParse(fields).error?.issues ?? []) {
    problems[String(issue.path[0])] ??= issue.message;
  }
  return problems;
};

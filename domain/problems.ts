import { dayOf, instantOf, type Day, type PlainDate, type Timestamp } from "./days";
import { FUTURE_SLACK_MS } from "./limits";
import {
  schemaOf,
  type FieldsOf,
  type PeriodFields,
  type RecordKind,
  type TagFields,
} from "./records";
import { END_BEFORE_START, NAME_MISSING, plainDate } from "./schemas";
import { visibleName } from "./tags";

/** A message for each field that has a fault. */
export type Problems = Record<string, string>;

/** Always the same object, so that a form without faults is not drawn again for them. */
export const NO_PROBLEMS: Readonly<Problems> = {};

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

export const isInFuture = (time: Timestamp | null | undefined, now: Timestamp) =>
  !!time && instantOf(time) > instantOf(now) + FUTURE_SLACK_MS;

const futureProblems = (entered: Times, now: Timestamp): Problems => {
  const problems: Problems = {};
  for (const [field, name] of Object.entries(TIME_NAMES)) {
    if (isInFuture(entered[field as keyof typeof TIME_NAMES], now)) {
      problems[field] = `The ${name} can’t be in the future.`;
    }
  }
  if (entered.startDate && dayOf(entered.startDate) > dayOf(now)) {
    problems.startDate = "The start can’t be in the future.";
  }
  return problems;
};

export const nameProblems = ({ name }: { name?: string }): Problems =>
  typeof name === "string" && !visibleName(name) ? { name: NAME_MISSING } : {};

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
  const problems =
    kind === "tag"
      ? nameProblems(entered as Partial<TagFields>)
      : futureProblems(entered as Times, now);
  for (const issue of schemaOf(kind).safeParse(fields).error?.issues ?? []) {
    problems[String(issue.path[0])] ??= issue.message;
  }
  return problems;
};

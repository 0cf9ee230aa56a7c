import { RECORD_KINDS, type RecordKind } from "@/domain/records";
import { counted } from "@/domain/wording";

import type { SkippedRow } from "./ImportPlanner";

export type Counts = Record<RecordKind, number>;

/** The rows that the app has overtaken since the file was made. */
export type OvertakenRows = { older: Counts; deleted: Counts };

export type ImportSummary = {
  imported: number;
  kinds: Counts;
  /** Of those imported. */
  alreadyThere: number;
  skipped: SkippedRow[];
  kept: OvertakenRows;
  unread: { file: string; columns: string[] }[];
  /** Names in the file, each with the name that its tag has now. */
  renamed: [string, string][];
  withoutEnd: number;
  withoutTime: number;
  joinedRows: number;
};

const KINDS_IN_WORDS = ["attack", "dose", "period", "tag"] as const;

export const countKinds = (rows: readonly { kind: RecordKind }[]) => {
  const counts = Object.fromEntries(RECORD_KINDS.map((kind) => [kind, 0])) as Counts;
  for (const { kind } of rows) counts[kind]++;
  return counts;
};

/** "40 attacks, 2 periods", or "" for none. */
const describeKinds = (counts: Counts) =>
  KINDS_IN_WORDS.filter((kind) => counts[kind] > 0)
    .map((kind) => counted(counts[kind], kind))
    .join(", ");

const labelled = (label: string, counts: Counts) => {
  const kinds = describeKinds(counts);
  return kinds && `${label}: ${kinds}.`;
};

export const describeOvertaken = ({ older, deleted }: OvertakenRows) =>
  [labelled("Changed in the app", older), labelled("Deleted in the app", deleted)]
    .filter(Boolean)
    .join("\n");

const describeImported = ({ imported, kinds, alreadyThere }: ImportSummary) => {
  if (alreadyThere === 0) return `${describeKinds(kinds)}.`;
  const known = `${alreadyThere} ${alreadyThere === 1 ? "was" : "were"} already there`;
  return `${describeKinds(kinds)}; ${known}${alreadyThere === imported ? ", so nothing is new" : ""}.`;
};

export const describeSummary = (summary: ImportSummary) => {
  const { imported, skipped, kept, unread, renamed, withoutEnd, withoutTime, joinedRows } = summary;
  const lines = [
    imported > 0 && describeImported(summary),
    labelled("Kept as in the app", kept.older),
    labelled("Left deleted", kept.deleted),
    ...unread.map(({ file, columns }) => `Not read from ${file}: ${columns.join(", ")}.`),
    ...renamed.map(([former, name]) => `“${former}” was read as “${name}”, its name in the app.`),
    withoutEnd > 0 && `${counted(withoutEnd, "attack")} with no end.`,
    withoutTime > 0 && `${counted(withoutTime, "attack")} with no time of day, put at noon.`,
    joinedRows > 0 && `${counted(joinedRows, "row")} continued the period of an earlier row.`,
    ...skipped.map(({ file, row, cause }) => `${file}, row ${row}: ${cause}`),
  ];
  return {
    headline: `${imported} imported, ${skipped.length} skipped`,
    lines: lines.filter((line): line is string => !!line),
  };
};

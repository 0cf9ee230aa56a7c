import { factOf, type Fact, type Facts } from "./facts";

/** One value that a notice keeps. */
export type Notice = { serial: number; id: string; field: string; value: unknown };

export type DeviceState = {
  facts: Facts;
  /** The account and diary that the device is bound to, or "". */
  bound: string;
  notices: Notice[];
  queued: Set<string>;
  /** Imported records that have yet to meet a complete pull. */
  marked: Set<string>;
  /** Records of which iCloud has not handed over the present version. */
  unfetched: Set<string>;
  /** The versions in each push whose outcome the device has not learnt, and their records. */
  unanswered: Fact[];
  inDoubt: string[];
};

export const STATE_QUERY = `SELECT
  (SELECT group_concat(concat_ws(' ', id, kind, updated_at, ifnull(data, 'null')), char(10))
     FROM records) AS records,
  (SELECT account || ' ' || diary_id FROM binding) AS bound,
  (SELECT json_group_array(json_object(
     'serial', serial, 'id', record_id, 'field', value, 'value', version -> value))
     FROM replaced_edits, json_each(changed)) AS notices,
  (SELECT group_concat(id) FROM records WHERE queued = 1) AS queued,
  (SELECT group_concat(id) FROM records WHERE import_mark IS NOT NULL) AS marked,
  (SELECT group_concat(id) FROM set_aside WHERE cause = 'unfetched') AS unfetched,
  (SELECT group_concat(concat_ws(' ', id, 'sent', updated_at, ifnull(data, 'null')), char(10))
     FROM sent_versions) AS unanswered`;

export type RawState = Record<string, string | null>;

/** `known` spares it from parsing the same row again at each commit. */
const factsIn = (lines: string | null | undefined, known: Map<string, Fact>) =>
  (lines?.split("\n") ?? []).map((line) => {
    if (!known.has(line)) {
      const [id = "", kind = "", stamp, ...data] = line.split(" ");
      known.set(line, factOf(id, kind, Number(stamp), JSON.parse(data.join(" "))));
    }
    return known.get(line)!;
  });

export const stateOf = (raw: RawState, known: Map<string, Fact>): DeviceState => {
  const unanswered = factsIn(raw.unanswered, known);
  return {
    facts: new Map(factsIn(raw.records, known).map((fact) => [fact.id, fact])),
    bound: raw.bound ?? "",
    notices: JSON.parse(raw.notices!),
    queued: new Set(raw.queued?.split(",")),
    marked: new Set(raw.marked?.split(",")),
    unfetched: new Set(raw.unfetched?.split(",")),
    unanswered,
    inDoubt: unanswered.map(({ id }) => id),
  };
};

/** Each record that differs, as it was and as it is. */
export const changesBetween = (before: Facts, after: Facts) => {
  const changes: [Fact | undefined, Fact | undefined][] = [];
  for (const [id, fact] of after) {
    if (before.get(id)?.key !== fact.key) changes.push([before.get(id), fact]);
  }
  for (const [id, fact] of before) if (!after.has(id)) changes.push([fact, undefined]);
  return changes;
};

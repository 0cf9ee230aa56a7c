import { dayOf, intersect, monthOf, monthsOf, rangeOfMonths } from "@/domain/days";
import { RELIEF_NAMES } from "@/domain/doses";
import type { PhaseComparison } from "@/domain/phaseComparison";
import {
  AROUND_NOTE,
  COMPARISON_NOTE,
  PHASE_NAMES,
  describeGaps,
  describeProgress,
  describeRatio,
} from "@/domain/phaseWording";
import { type Attack, type Dose } from "@/domain/records";
import { countDoseDays, meanOf, statisticsFor } from "@/domain/statistics";
import { medicationName, tagNames } from "@/domain/tags";
import {
  FIGURE_NAMES,
  describeDate,
  describeDay,
  describeFigures,
  describeLength,
  describeMean,
  describeMomentFrom,
  describeMonth,
  describeTime,
} from "@/domain/wording";
import { groupBy } from "@/utils/groupBy";

import { markup, row, table } from "./html";
import type { ReportData } from "./reportData";

const FIGURE_HEADINGS = Object.values(FIGURE_NAMES);

const figuresFor = (data: ReportData, range = data.range) =>
  Object.values(describeFigures(statisticsFor(data, range, data.now)));

export const summary = (data: ReportData) => markup`
  <h2>Summary</h2>
  ${table("summary", FIGURE_HEADINGS, [row(figuresFor(data))])}
  <p class="small">Severity is self-rated from 0 to 10. An attack counts in the month in which it
  starts; its days and hours count where they fall.</p>`;

export const monthlyTable = (data: ReportData) => {
  const rows = monthsOf(data.range).map((month) => {
    const whole = rangeOfMonths(month);
    const part = intersect(whole, data.range);
    const isPart = part.from > whole.from || part.to < whole.to;
    const [first, last] = [describeDay(part.from, "D"), describeDay(part.to, "D")];
    const days = first === last ? `day ${first}` : `${first}–${last}`;
    const mark = isPart && markup` <span class="part">(part: ${days})</span>`;
    return row([[describeMonth(month), mark], ...figuresFor(data, part)]);
  });
  return markup`<h2>By month</h2>${table("months", ["Month", ...FIGURE_HEADINGS], rows)}`;
};

const attackRows = (data: ReportData, attack: Attack, doses: readonly Dose[]) => {
  const { tags, uses24Hours, withNotes, range } = data;
  const { startAt, endAt, notes } = attack;
  const at = (time: string) => describeMomentFrom(dayOf(startAt), time, uses24Hours);
  const listed = (label: string, ids: string[]) => {
    const names = tagNames(ids, tags);
    return names.length > 0 && markup`<div><i>${label}:</i> ${names.join(", ")}</div>`;
  };
  const taken = doses.map(({ medicationId, dose, takenAt, relief }) => {
    const effect = relief !== null && `, relief: ${RELIEF_NAMES[relief]?.toLowerCase()}`;
    // Unless it is isolated, a right-to-left name pulls the dose's number to its other side.
    return markup`<div><bdi>${medicationName(medicationId, tags)}</bdi>${dose && ` ${dose}`}, ${at(takenAt)}${effect}</div>`;
  });
  const isEarlier = dayOf(startAt) < range.from;
  return [
    row([
      markup`${describeDate(startAt)}<br>${describeTime(startAt, uses24Hours)}${isEarlier && markup`<br>(before this range)`}`,
      endAt && at(endAt),
      describeLength(attack) ?? "",
      attack.severity,
      [listed("Symptoms", attack.symptomIds), listed("Triggers", attack.triggerIds)],
      taken,
    ]),
    withNotes &&
      notes &&
      markup`<tr><td class="notes" colspan="6"><i>Notes:</i> ${notes}</td></tr>`,
  ];
};

const ATTACK_HEADINGS = [
  "Start",
  "End",
  "Duration",
  "Severity",
  "Symptoms and triggers",
  "Medication",
];

export const attackList = (data: ReportData) => {
  if (data.attacks.length === 0) return markup`<h2>Attacks</h2><p>No attacks recorded</p>`;
  const dosesOf = groupBy(data.attackDoses, ({ attackId }) => attackId);
  const months = [...groupBy(data.attacks, ({ startAt }) => monthOf(dayOf(startAt)))].map(
    ([month, attacks]) => {
      const rows = attacks.map((attack) => attackRows(data, attack, dosesOf.get(attack.id) ?? []));
      return markup`<h3>${describeMonth(month)}</h3>${table("attacks", ATTACK_HEADINGS, rows)}`;
    },
  );
  return markup`<h2>Attacks</h2>${months}`;
};

export const medicationUse = ({ doses, tags }: ReportData) => {
  if (doses.length === 0) return markup`<h2>Medication use</h2><p>No medication recorded</p>`;
  const figures = (some: Dose[]) => [
    countDoseDays(some),
    describeMean(meanOf(some.flatMap(({ relief }) => relief ?? []))),
  ];
  const rows = [...groupBy(doses, ({ medicationId }) => medicationName(medicationId, tags))]
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([name, all]) => [
      row([markup`<b>${name}</b>`, "Whole range", ...figures(all)]),
      [...groupBy(all, ({ takenAt }) => monthOf(dayOf(takenAt)))].map(([month, some]) =>
        row(["", describeMonth(month), ...figures(some)]),
      ),
    ]);
  return markup`
    <h2>Medication use</h2>
    ${table("medication", ["Medicine", "Month", "Days taken", "Mean relief"], rows)}
    <p class="small">Relief is self-rated from 0 (none) to 3 (complete).</p>`;
};

export const phaseBreakdown = (comparison: PhaseComparison) => {
  const { enough, trackedDays, attackDays } = comparison;
  const headings = ["Phase", "Tracked days", "Attack days", enough ? "Against an average day" : ""];
  const rows = comparison.rows.map((each) =>
    row([PHASE_NAMES[each.key], each.days, each.attackDays, enough && describeRatio(each)]),
  );
  const note = enough
    ? COMPARISON_NOTE
    : `Not enough data in this range for ratios: ${describeProgress(comparison).join("; ")}. Phases are estimates.`;
  return markup`
    <h2>Cycle phases</h2>
    ${table("phases", headings, [...rows, row(["All tracked days", trackedDays, attackDays, ""])])}
    <p class="small">${note} ${PHASE_NAMES.around}: ${AROUND_NOTE} ${describeGaps(comparison)}</p>`;
};

import { dayOf, intersect, monthOf, monthsOf, rangeOfMonths } from "@/domain/days";
import { MAX_RELIEF, MAX_SEVERITY } from "@/domain/limits";
import type { Dose } from "@/domain/records";
import { countDoseDays, knownStatistics, meanOf, statisticsFor } from "@/domain/statistics";
import { medicationName } from "@/domain/tags";
import {
  BEFORE_FIRST_ATTACK,
  FIGURE_NAMES,
  describeDay,
  describeEndsUnknown,
  describeFigures,
  describeMean,
  describeMonth,
} from "@/domain/wording";
import { batches } from "@/utils/batches";
import { groupBy } from "@/utils/groupBy";

import { cycleAnswer } from "./cycles";
import { markup, note, row, section, tables } from "./html";
import type { ReportData } from "./reportData";

const FIGURE_HEADINGS = Object.values(FIGURE_NAMES);
/** Six months touch seven calendar months, which fit across a page beside the two totals. */
const MEDICATION_COLUMNS = 9;

/** Each month of the range, cut to it. Its statistics are null before the first attack. */
export const reportMonths = (data: ReportData) =>
  monthsOf(data.range).map((month) => {
    const whole = rangeOfMonths(month);
    const days = intersect(whole, data.range);
    const [first, last] = [describeDay(days.from, "D"), describeDay(days.to, "D")];
    const isPart = days.from > whole.from || days.to < whole.to;
    return {
      month,
      part: isPart && (first === last ? `day ${first}` : `${first}–${last}`),
      statistics: knownStatistics(data, days, data.firstAttack, data.now),
    };
  });

type ReportMonths = ReturnType<typeof reportMonths>;

export const summary = (data: ReportData) => {
  if (data.attacks.length === 0) return section("Summary", [markup`<p>No attacks recorded</p>`]);
  const statistics = statisticsFor(data, data.range, data.now);
  const figures = row(Object.values(describeFigures(statistics)));
  return section("Summary", [
    [
      tables("summary", FIGURE_HEADINGS, [figures]),
      note([`Severity is self-rated from 0 to ${MAX_SEVERITY}. `, describeEndsUnknown(statistics)]),
      data.cycles && cycleAnswer(data.cycles, dayOf(data.now)),
    ],
  ]);
};

export const monthlyTable = (months: ReportMonths) => {
  const rows = months.map(({ month, part, statistics }) => {
    const name = [describeMonth(month), part && markup` <span class="part">(part: ${part})</span>`];
    return statistics
      ? row([name, ...Object.values(describeFigures(statistics))])
      : markup`<tr><td>${name}</td><td class="blank" colspan="${FIGURE_HEADINGS.length}">${BEFORE_FIRST_ATTACK}</td></tr>`;
  });
  return section(
    "By month",
    tables("months", ["Month", ...FIGURE_HEADINGS], rows),
    "An attack counts in the month in which it starts. Its days and hours count where they fall.",
  );
};

export const medicationUse = ({ doses, tags }: ReportData, months: ReportMonths) => {
  const title = "Medication use";
  if (doses.length === 0) return section(title, [markup`<p>No medication recorded</p>`]);
  const medicines = [...groupBy(doses, ({ medicationId }) => medicationName(medicationId, tags))]
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([name, all]) => ({
      name,
      all,
      byMonth: groupBy(all, ({ takenAt }) => monthOf(dayOf(takenAt))),
    }));
  type Medicine = (typeof medicines)[number];
  const meanRelief = (all: Dose[]) => meanOf(all.flatMap(({ relief }) => relief ?? []));
  const columns = [
    { heading: "Mean relief", cell: ({ all }: Medicine) => describeMean(meanRelief(all)) },
    { heading: "Total days", cell: ({ all }: Medicine) => countDoseDays(all) },
    ...months.map(({ month, part, statistics }) => ({
      heading: markup`${describeMonth(month, "MMM")}${part && "*"} <br>${describeMonth(month, "YYYY")}`,
      cell: ({ byMonth }: Medicine) => statistics && countDoseDays(byMonth.get(month) ?? []),
    })),
  ];
  const blocks = batches(columns, MEDICATION_COLUMNS).flatMap((some) =>
    tables(
      "medication",
      ["Medicine", ...some.map(({ heading }) => heading)],
      medicines.map((each) => row([each.name, ...some.map(({ cell }) => cell(each))])),
    ),
  );
  return section(title, blocks, [
    "Under each month are the days on which the medicine was taken. ",
    `Relief is self-rated from 0 (none) to ${MAX_RELIEF} (complete).`,
    months.some(({ part }) => part) && " * Part of the month.",
  ]);
};

import { SEVERITY_BANDS } from "@/domain/attacks";
import { describePicture, dotsOf, pictureCycles } from "@/domain/cyclePicture";
import { shapesOf } from "@/domain/cyclePictureShapes";
import { dayOf, type Day } from "@/domain/days";
import type { Breakdown } from "@/domain/phaseComparison";
import {
  AVERAGE_NOTE,
  ESTIMATE_NOTE,
  NOT_ENOUGH_DATA,
  PHASE_NAMES,
  WINDOW_NOTE,
  describeAnswer,
  describePeriodCount,
  describePhaseGaps,
  describeRatio,
  describeWindowGaps,
  progressToAnswer,
  progressToPhases,
} from "@/domain/phaseWording";
import { describeDay } from "@/domain/wording";

import { markup, note, row, section, tables } from "./html";
import type { CycleData, ReportData } from "./reportData";

/** In the drawing's own units. It is scaled to the page's width. */
const PICTURE = { width: 680, labels: 76, axis: 18, row: 20 };

const listed = ({ cycles, attacks }: { cycles: string; attacks: string }) =>
  `${cycles}; ${attacks}.`;

export const cycleAnswer = ({ comparison }: CycleData, today: Day) => {
  const detail = comparison.answer
    ? describePeriodCount(comparison, today)
    : `To compare attacks with the cycle, these dates have: ${listed(progressToAnswer(comparison))}`;
  return markup`<div class="answer"><b>${describeAnswer(comparison)}</b> <p>${detail}</p></div>`;
};

/** With no answer at all, the column of ratios is left empty. */
const rowsOf = ({ rows, enough, trackedDays, attackDays }: Breakdown, hasAnswer: boolean) =>
  rows.map((each) =>
    row([
      PHASE_NAMES[each.key],
      `${each.days} of ${trackedDays}`,
      `${each.attackDays} of ${attackDays}`,
      enough ? describeRatio(each) : hasAnswer && NOT_ENOUGH_DATA,
    ]),
  );

export const phaseBreakdown = ({ comparison }: CycleData) => {
  const { answer, window, phases } = comparison;
  const title = "Cycle phases";
  if (window.trackedDays + phases.trackedDays === 0) {
    return section(title, [markup`<p>No cycle recorded on these dates</p>`]);
  }
  const headings = ["", "Tracked days", "Attack days", answer && "Against an average day"];
  const notes = [
    answer && AVERAGE_NOTE,
    `${PHASE_NAMES.around}: ${WINDOW_NOTE.toLowerCase()}.`,
    describeWindowGaps(comparison),
    ESTIMATE_NOTE,
    !phases.enough &&
      `${NOT_ENOUGH_DATA} for their ratios: ${listed(progressToPhases(comparison))}`,
    describePhaseGaps(comparison),
  ];
  return section(
    title,
    tables(
      "phases",
      headings,
      [window, phases].flatMap((part) => rowsOf(part, answer !== null)),
    ),
    notes.filter(Boolean).join(" "),
  );
};

export const cyclePicture = ({ attacks, range, now }: ReportData, cycles: CycleData) => {
  const picture = pictureCycles(cycles.periods, cycles.typical, dayOf(now), range);
  if (!picture) return null;
  const dots = dotsOf(picture, attacks, now);
  const shapes = shapesOf(picture, dots, PICTURE.width - PICTURE.labels, PICTURE.row);
  const box = shapes.window;
  const height = picture.rows.length * PICTURE.row;
  const drawing = markup`<svg viewBox="${-PICTURE.labels} ${-PICTURE.axis} ${PICTURE.width} ${PICTURE.axis + height}">
    ${shapes.ticks.map(({ label, x }) => markup`<text x="${x}" y="-6" text-anchor="middle">${label}</text>`)}
    ${picture.rows.map(({ start }, index) => markup`<text x="${-PICTURE.labels}" y="${(index + 0.7) * PICTURE.row}">${describeDay(start)}</text>`)}
    <path class="lines" d="${shapes.lines}"/>
    <path class="cuts" d="${shapes.cuts}"/>
    <path class="periods" d="${shapes.periods}"/>
    <rect class="window" x="${box.x}" y="${box.y}" width="${box.width}" height="${box.height}"/>
    <path d="${Object.values(shapes.bands)}"/>
  </svg>`;
  const sizes = Object.values(SEVERITY_BANDS).map(({ min, max }) => `${min}–${max}`);
  const key = `${describePicture(picture)} From small to large, their severities are ${sizes.join(", ")}. The rounded bar is the period, and the dashed box the days around its start.`;
  return section("Cycle by cycle", [[drawing, note(key)]]);
};

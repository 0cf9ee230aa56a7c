import { CYCLE_LENGTHS } from "./cycle";
import type { Day } from "./days";
import {
  ATTACKS_NEEDED,
  CYCLES_NEEDED,
  type Breakdown,
  type ComparisonRow,
  type PhaseComparison,
  type RowKey,
} from "./phaseComparison";
import { LONGEST_GAP, WINDOW_REACH } from "./trackedCycles";
import { DASH, counted, describeDay } from "./wording";

export const PHASE_NAMES: Record<RowKey, string> = {
  menstrual: "Menstrual",
  follicular: "Follicular",
  ovulatory: "Ovulatory",
  luteal: "Luteal",
  around: "Around your period",
};

export const NOT_ENOUGH_DATA = "Not enough data";
export const WINDOW_NOTE = `From ${WINDOW_REACH} days before a period through its day ${WINDOW_REACH + 1}`;
export const AVERAGE_NOTE = "Each figure is a comparison with an average day.";
export const ESTIMATE_NOTE = "Phases are estimates from the period dates.";

const COMPLETE = "complete cycles";
const VERDICTS = { consistent: "Consistent pattern", chance: "Could be chance" };

/** The one sentence that Today, Insights and the report all give. */
export const describeAnswer = ({ answer }: PhaseComparison) => {
  if (answer === null) return NOT_ENOUGH_DATA;
  if (answer === "noLink") return "No clear link with your cycle so far";
  return `Your attacks cluster ${answer === "around" ? "around your period" : `in the ${answer} phase`}`;
};

export const describePeriodCount = ({ count }: PhaseComparison, today: Day) => {
  if (!count) return null;
  const isThisYear = describeDay(count.since, "YYYY") === describeDay(today, "YYYY");
  const since = describeDay(count.since, isThisYear ? "MMMM" : "MMMM YYYY");
  return `An attack began around ${count.withAttack} of your ${counted(count.periods, "period")} since ${since}. Chance alone would give about ${count.byChance}.`;
};

export const describeRatio = ({ days, attackDays, ratio, verdict }: ComparisonRow) => {
  if (days > 0 && attackDays === 0) return "No attacks";
  if (ratio === null) return DASH;
  if (verdict) return `×${ratio.toFixed(1)} more likely. ${VERDICTS[verdict]}`;
  return ratio < 1 ? `×${ratio.toFixed(1)} as likely` : "About the same";
};

export const describeShare = (row: ComparisonRow, { attackDays }: Breakdown) =>
  `${row.attackDays} of ${counted(attackDays, "attack day")}`;

const describeProgress = ({ cycles, attacks }: Breakdown, kindOfCycle: string) => ({
  cycles: `${Math.min(cycles, CYCLES_NEEDED)} of ${CYCLES_NEEDED} ${kindOfCycle}`,
  attacks: `${attacks} of ${ATTACKS_NEEDED} attacks on tracked days`,
  lacksCycles: cycles < CYCLES_NEEDED,
});

export const progressToPhases = ({ phases }: PhaseComparison) => describeProgress(phases, COMPLETE);

const stepsTaken = ({ cycles, attacks }: Breakdown) => Math.min(cycles, CYCLES_NEEDED) + attacks;

/** That of whichever is nearer to enough data. With long cycles it is the window. */
export const progressToAnswer = ({ window, phases }: PhaseComparison) => {
  const nearer = stepsTaken(window) > stepsTaken(phases) ? window : phases;
  const kind = nearer.cycles > phases.cycles ? `cycles of up to ${LONGEST_GAP} days` : COMPLETE;
  return describeProgress(nearer, kind);
};

export const describePhaseGaps = ({ phases: { gapsLeftOut } }: PhaseComparison) =>
  gapsLeftOut === 0
    ? null
    : `${counted(gapsLeftOut, "gap")} between periods left out: phases can be estimated only in cycles of ${CYCLE_LENGTHS.min} to ${CYCLE_LENGTHS.max} days.`;

export const describeWindowGaps = ({ window: { gapsLeftOut } }: PhaseComparison) =>
  gapsLeftOut === 0 ? null : `${counted(gapsLeftOut, "gap")} of over ${LONGEST_GAP} days left out.`;

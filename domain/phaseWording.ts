import { CYCLE_LENGTHS } from "./cycle";
import {
  ATTACKS_NEEDED,
  CYCLES_NEEDED,
  type ComparisonRow,
  type PhaseComparison,
  type RowKey,
} from "./phaseComparison";
import { DASH, counted } from "./wording";

export const PHASE_NAMES: Record<RowKey, string> = {
  menstrual: "Menstrual",
  follicular: "Follicular",
  ovulatory: "Ovulatory",
  luteal: "Luteal",
  around: "Around your period",
};

export const AROUND_NOTE = "From 2 days before a period starts through its third day.";
export const COMPARISON_NOTE =
  "Each figure compares a day in that phase with an average day. Phases are estimates from the period dates.";

const VERDICTS = { consistent: "Consistent pattern", chance: "Could be chance" };

export const describeRatio = ({ ratio, verdict }: ComparisonRow) => {
  if (ratio === null) return DASH;
  if (verdict) return `×${ratio.toFixed(1)} more likely. ${VERDICTS[verdict]}`;
  return ratio < 1 ? `×${ratio.toFixed(1)} as likely` : "About the same";
};

export const describeProgress = ({ completeCycles, attacks }: PhaseComparison) => [
  `${Math.min(completeCycles, CYCLES_NEEDED)} of ${CYCLES_NEEDED} complete cycles`,
  `${Math.min(attacks, ATTACKS_NEEDED)} of ${ATTACKS_NEEDED} attacks on tracked days`,
];

export const describeGaps = ({ gapsLeftOut }: PhaseComparison) =>
  gapsLeftOut === 0
    ? null
    : `${counted(gapsLeftOut, "gap")} between periods left out, being under ${CYCLE_LENGTHS.min} or over ${CYCLE_LENGTHS.max} days.`;

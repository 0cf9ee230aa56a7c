import { cycleDayOn } from "@/domain/cycle";
import { dayOf } from "@/domain/days";
import { RELIEF_NAMES } from "@/domain/doses";
import type { Attack, Dose } from "@/domain/records";
import { medicationName, tagNames } from "@/domain/tags";
import { LONGEST_GAP } from "@/domain/trackedCycles";
import { describeLength, describeMoment, describeMomentFrom } from "@/domain/wording";
import { groupBy } from "@/utils/groupBy";

import { markup, section, type Content } from "./html";
import type { ReportData } from "./reportData";

const cycleDayOf = ({ cycles }: ReportData, { startAt }: Attack) => {
  const day = cycles && cycleDayOn(dayOf(startAt), cycles.periods, cycles.typical)?.cycleDay;
  return day && day <= LONGEST_GAP ? `Cycle day ${day}` : null;
};

const labelled = (label: string, parts: readonly Content[], separator = ", ") =>
  parts.length > 0 &&
  markup`<div><i>${label}:</i> ${parts.map((part, index) => [index > 0 && separator, part])}</div>`;

/** Every value carries its own label, so that a page needs no table heading to be read. */
const entry = (data: ReportData, attack: Attack, doses: readonly Dose[]) => {
  const { tags, uses24Hours, withNotes, range } = data;
  const { startAt, endAt, severity, notes } = attack;
  const at = (time: string) => describeMomentFrom(dayOf(startAt), time, uses24Hours);
  const length = describeLength(attack);
  const taken = doses.map(({ medicationId, dose, takenAt, relief }) => {
    const effect = relief !== null && `, relief: ${RELIEF_NAMES[relief]?.toLowerCase()}`;
    // Unless it is isolated, a right-to-left name pulls the dose's number to its other side.
    return markup`<bdi>${medicationName(medicationId, tags)}</bdi>${dose && ` ${dose}`}, ${at(takenAt)}${effect}`;
  });
  return markup`<div class="attack">
    <div class="headline">
      <b>${describeMoment(startAt, uses24Hours)}</b>
      <span>${endAt && length ? `${length}, until ${at(endAt)}` : length}</span>
      <span>Severity ${severity}</span>
      <span>${cycleDayOf(data, attack)}</span>
    </div>
    ${dayOf(startAt) < range.from && markup`<div>Began before this report’s dates.</div>`}
    ${labelled("Symptoms", tagNames(attack.symptomIds, tags))}
    ${labelled("Triggers", tagNames(attack.triggerIds, tags))}
    ${labelled("Medication", taken, "; ")}
    ${withNotes && notes && markup`<div class="notes"><i>Notes:</i> ${notes}</div>`}
  </div>`;
};

export const attackList = (data: ReportData) => {
  const dosesOf = groupBy(data.attackDoses, ({ attackId }) => attackId);
  return section(
    "Attacks",
    data.attacks.map((attack) => entry(data, attack, dosesOf.get(attack.id) ?? [])),
  );
};

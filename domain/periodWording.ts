import { isCycleGap } from "./cycle";
import type { Day } from "./days";
import type { PeriodDays } from "./periods";
import { counted, describeDay, describeRange } from "./wording";

export const describePeriod = ({ start, end }: PeriodDays) =>
  end === null ? `from ${describeDay(start)}` : describeRange({ from: start, to: end });

export const describePeriodLength = ({ start, end }: PeriodDays) =>
  end === null ? "No end recorded" : counted(end - start + 1, "day");

/** A gap that is no usual cycle is not called one: an entry may be missing from it. */
export const describeCycleLength = (start: Day, nextStart: Day) => {
  const gap = nextStart - start;
  return isCycleGap(gap) ? `${gap}-day cycle` : `${gap} days to the next`;
};

import type { PeriodDays } from "./periods";
import { describeDay, describeRange } from "./wording";

export const describePeriod = ({ start, end }: PeriodDays) =>
  end === null ? `from ${describeDay(start)}` : describeRange({ from: start, to: end });

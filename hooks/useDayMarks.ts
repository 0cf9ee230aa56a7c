import { bandOf } from "@/domain/attacks";
import { dayOf, includesDay, overlaps, type DayRange } from "@/domain/days";
import { bleedingDays } from "@/domain/periods";
import type { Attack } from "@/domain/records";
import { severityByDay } from "@/domain/statistics";
import { useNow } from "@/store/clock";
import { useTypicalLengths } from "@/store/preferences";

import { usePeriods } from "./diary/periods";

/** Each day of a range, with what a calendar marks on it. */
export const useDayMarks = (range: DayRange, attacks: readonly Attack[]) => {
  const now = useNow();
  const typical = useTypicalLengths();
  const periods = usePeriods();

  const today = dayOf(now);
  const severities = severityByDay(attacks, range, now);
  const shaded = typical
    ? bleedingDays(periods, typical.typicalPeriodLen, today).filter((days) => overlaps(days, range))
    : [];

  return Array.from({ length: range.to + 1 - range.from }, (_, index) => {
    const day = range.from + index;
    const severity = severities.get(day);
    return {
      day,
      band: severity === undefined ? null : bandOf(severity),
      isPeriod: shaded.some((days) => includesDay(days, day)),
      isToday: day === today,
    };
  });
};

import { useNavigation } from "@react-navigation/native";

import { PeriodIcon } from "@/components/ui/icons";
import { TileCard } from "@/components/ui/TileCard";
import { includesDay, type Day } from "@/domain/days";
import { bleedingDays } from "@/domain/periods";
import { describePeriod, describePeriodLength } from "@/domain/periodWording";
import { usePeriods } from "@/hooks/diary/periods";
import { useToday } from "@/store/clock";

type Props = { day: Day; typicalLength: number };

/** The period that shades this day, which opens its editor. */
export const DayPeriod = ({ day, typicalLength }: Props) => {
  const { navigate } = useNavigation();
  const periods = usePeriods();
  const shaded = bleedingDays(periods, typicalLength, useToday());
  const period = periods[shaded.findIndex((days) => includesDay(days, day))];
  if (!period) return null;
  return (
    <TileCard
      icon={PeriodIcon}
      wash="periodWash"
      title={`Period, day ${day - period.start + 1}`}
      detail={period.end === null ? describePeriodLength(period) : describePeriod(period)}
      testID="day-period"
      onPress={() => navigate("Period", { id: period.ids[0]! })}
    />
  );
};

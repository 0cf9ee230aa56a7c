import { HistoryIcon } from "@/components/ui/icons";
import { TileCard } from "@/components/ui/TileCard";
import { monthOf, rangeOfMonths, type Day } from "@/domain/days";
import { statisticsFor, type Statistics } from "@/domain/statistics";
import { counted, describeMean, describeDay } from "@/domain/wording";
import { useRecentAttacks } from "@/hooks/diary/calendar";
import { useTabNavigation } from "@/hooks/useTabNavigation";
import { useNow } from "@/store/clock";

type Props = { today: Day };

const describe = ({ attacks, meanSeverity }: Statistics) =>
  attacks === 0
    ? "No attacks this month"
    : `${counted(attacks, "attack")}, avg ${describeMean(meanSeverity)}`;

export const MonthCard = ({ today }: Props) => {
  const { navigate } = useTabNavigation();
  const now = useNow();
  const attacks = useRecentAttacks();
  const month = rangeOfMonths(monthOf(today));
  return (
    <TileCard
      icon={HistoryIcon}
      title={`${describeDay(month.from, "MMMM")} so far`}
      detail={describe(statisticsFor({ attacks, doses: [] }, month, now))}
      detailID="month-line"
      onPress={() => navigate("History", {})}
    />
  );
};

import { useNavigation } from "@react-navigation/native";

import { HistoryIcon } from "@/components/ui/icons";
import { TileCard } from "@/components/ui/TileCard";
import type { DayRange } from "@/domain/days";
import type { Attack } from "@/domain/records";
import { statisticsFor, type Statistics } from "@/domain/statistics";
import { counted, describeMean, describeDay } from "@/domain/wording";
import { useNow } from "@/store/clock";

type Props = { month: DayRange; attacks: Attack[] };

const describe = ({ attacks, meanSeverity }: Statistics) =>
  attacks === 0
    ? "No attacks this month"
    : `${counted(attacks, "attack")}, avg ${describeMean(meanSeverity)}`;

export const MonthCard = ({ month, attacks }: Props) => {
  const { navigate } = useNavigation();
  const now = useNow();
  return (
    <TileCard
      icon={HistoryIcon}
      title={`${describeDay(month.from, "MMMM")} so far`}
      detail={describe(statisticsFor({ attacks, doses: [] }, month, now))}
      detailID="month-line"
      onPress={() => navigate("Tabs", { screen: "History", params: {} })}
    />
  );
};

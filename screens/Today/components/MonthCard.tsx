import { useNavigation } from "@react-navigation/native";

import { HistoryIcon } from "@/components/ui/icons";
import { TileCard } from "@/components/ui/TileCard";
import type { DayRange } from "@/domain/days";
import type { Attack } from "@/domain/records";
import { statisticsFor, type Statistics } from "@/domain/statistics";
import { counted, describeMean, describeDay } from "@/domain/wording";
import { useNow } from "@/store/clock";

type Props = { month: DayRange; attacks?: Attack[] };

const describe = ({ attacks, meanSeverity }: Statistics) =>
  attacks === 0
    ? "No attacks this month"
    : `${counted(attacks, "attack")}, avg ${describeMean(meanSeverity)}`;

export const MonthCard = ({ month, attacks }: Props) => {
  const { navigate } = useNavigation();
  const now = useNow();
  const line = attacks && describe(statisticsFor({ attacks, doses: [] }, month, now));
  return (
    <TileCard
      icon={HistoryIcon}
      title={`${describeDay(month.from, "MMMM")} so far`}
      // A blank line holds the card's height until the count is read.
      detail={line ?? "\u00a0"}
      detailID={line && "month-line"}
      onPress={() => navigate("Tabs", { screen: "History", params: {} })}
    />
  );
};

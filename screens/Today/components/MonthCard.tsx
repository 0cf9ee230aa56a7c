import { useNavigation } from "@react-navigation/native";

import { HistoryIcon } from "@/components/ui/icons";
import { TileCard } from "@/components/ui/TileCard";
import { monthOf, rangeOfMonths, type Day } from "@/domain/days";
import { statisticsFor, type Statistics } from "@/domain/statistics";
import { counted, describeMean, describeMonth } from "@/domain/wording";
import { useAttacksNear } from "@/hooks/diary/calendar";
import { useNow } from "@/store/clock";

type Props = { today: Day };

const describe = ({ attacks, meanSeverity }: Statistics) =>
  attacks === 0
    ? "No attacks this month"
    : `${counted(attacks, "attack")}, avg ${describeMean(meanSeverity)}`;

export const MonthCard = ({ today }: Props) => {
  const { navigate } = useNavigation();
  const month = monthOf(today);
  const now = useNow();
  const shown = useAttacksNear(rangeOfMonths(month));
  const line =
    shown && describe(statisticsFor({ attacks: shown.attacks, doses: [] }, shown.range, now));
  return (
    <TileCard
      icon={HistoryIcon}
      title={`${describeMonth(month, "MMMM")} so far`}
      // A blank line holds the card's height until the count is read.
      detail={line ?? "\u00a0"}
      detailID={line && "month-line"}
      onPress={() => navigate("Tabs", { screen: "History", params: {} })}
    />
  );
};

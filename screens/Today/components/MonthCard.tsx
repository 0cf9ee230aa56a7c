import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import { HistoryIcon } from "@/components/ui/icons";
import { TileCard } from "@/components/ui/TileCard";
import { monthOf, rangeOfMonths, type Day } from "@/domain/days";
import { statisticsFor } from "@/domain/statistics";
import { counted, describeMean, describeMonth } from "@/domain/wording";
import { useDiaryQuery } from "@/hooks/diary/useDiaryQuery";
import { readAttacksNear } from "@/services/database/diary/queries";
import type { Sql } from "@/services/database/sql";
import { currentTime } from "@/store/clock";

type Props = { today: Day };

export const MonthCard = ({ today }: Props) => {
  const { navigate } = useNavigation();
  const month = monthOf(today);
  const line = useDiaryQuery(
    useCallback(
      async (sql: Sql) => {
        const range = rangeOfMonths(month);
        const entries = { attacks: await readAttacksNear(sql, range), doses: [] };
        const { attacks, meanSeverity } = statisticsFor(entries, range, currentTime());
        return attacks === 0
          ? "No attacks this month"
          : `${counted(attacks, "attack")}, avg ${describeMean(meanSeverity)}`;
      },
      [month],
    ),
  );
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

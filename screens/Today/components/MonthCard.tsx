import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import { HistoryIcon } from "../../../components/icons";
import { TileCard } from "../../../components/TileCard";
import { monthOf, rangeOfMonths, type Day } from "../../../domain/days";
import { attacksStarting, meanOf } from "../../../domain/statistics";
import { counted, describeMean, describeMonth } from "../../../domain/wording";
import { useDiaryQuery } from "../../../hooks/useDiaryQuery";
import { readAttacksNear } from "../../../services/database/queries";
import type { Sql } from "../../../services/database/sql";

type Props = { today: Day };

export const MonthCard = ({ today }: Props) => {
  const { navigate } = useNavigation();
  const month = monthOf(today);
  const line = useDiaryQuery(
    useCallback(
      async (sql: Sql) => {
        const range = rangeOfMonths(month);
        const attacks = attacksStarting(await readAttacksNear(sql, range), range);
        const mean = describeMean(meanOf(attacks.map(({ severity }) => severity)));
        return attacks.length === 0
          ? "No attacks this month"
          : `${counted(attacks.length, "attack")}, avg ${mean}`;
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
      onPress={() => navigate("Tabs", { screen: "History" })}
    />
  );
};

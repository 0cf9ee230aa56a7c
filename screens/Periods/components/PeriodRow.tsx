import { useNavigation } from "@react-navigation/native";

import { AppText } from "@/components/ui/AppText";
import { PeriodIcon } from "@/components/ui/icons";
import { TileCard } from "@/components/ui/TileCard";
import type { Day } from "@/domain/days";
import type { PeriodSpan } from "@/domain/periods";
import { describeCycleLength, describePeriodLength } from "@/domain/periodWording";
import { describeDay, describeRange } from "@/domain/wording";

type Props = { period: PeriodSpan; nextStart?: Day };

export const PeriodRow = ({ period, nextStart }: Props) => {
  const { navigate } = useNavigation();
  const { ids, start, end, uncutEnd } = period;
  const cycle = nextStart === undefined ? "current cycle" : describeCycleLength(start, nextStart);
  const isCut = uncutEnd !== undefined;
  return (
    <TileCard
      icon={PeriodIcon}
      wash={isCut ? "cautionWash" : "periodWash"}
      title={end === null || isCut ? describeDay(start) : describeRange({ from: start, to: end })}
      detail={isCut ? cycle : `${describePeriodLength(period)} · ${cycle}`}
      testID="period"
      onPress={() => navigate("Period", { id: ids[0]! })}
    >
      {isCut && (
        <AppText type="small" tone="caution">
          Check its last day: {describeDay(uncutEnd)} runs into the next period.
        </AppText>
      )}
    </TileCard>
  );
};

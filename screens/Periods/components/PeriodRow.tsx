import { useNavigation } from "@react-navigation/native";

import { AppText } from "@/components/ui/AppText";
import { PeriodIcon } from "@/components/ui/icons";
import { TileCard } from "@/components/ui/TileCard";
import type { Day } from "@/domain/days";
import type { PeriodSpan } from "@/domain/periods";
import { describeCycleLength, describePeriodLength } from "@/domain/periodWording";
import { describeDay, describeRange } from "@/domain/wording";

/** Plain values, so that a row is not drawn again when the periods are read again. */
type Props = Pick<PeriodSpan, "start" | "end" | "uncutEnd"> & { id: string; nextStart?: Day };

export const PeriodRow = ({ id, start, end, uncutEnd, nextStart }: Props) => {
  const { navigate } = useNavigation();
  const cycle = nextStart === undefined ? "current cycle" : describeCycleLength(start, nextStart);
  const isCut = uncutEnd !== undefined;
  return (
    <TileCard
      icon={PeriodIcon}
      wash={isCut ? "cautionWash" : "periodWash"}
      title={end === null || isCut ? describeDay(start) : describeRange({ from: start, to: end })}
      detail={isCut ? cycle : `${describePeriodLength({ start, end })} · ${cycle}`}
      testID="period"
      onPress={() => navigate("Period", { id })}
    >
      {isCut && (
        <AppText type="small" tone="caution">
          Check its last day: {describeDay(uncutEnd)} runs into the next period.
        </AppText>
      )}
    </TileCard>
  );
};

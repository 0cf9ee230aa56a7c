import { IconButton } from "@/components/ui/IconButton";
import { NextIcon, PreviousIcon } from "@/components/ui/icons";
import { TitleBar } from "@/components/ui/TitleBar";
import type { Month } from "@/domain/days";
import { describeMonth } from "@/domain/wording";

type Props = { month: Month; isLast?: boolean; onStep(months: number): void };

export const MonthBar = ({ month, isLast, onStep }: Props) => (
  <TitleBar
    title={describeMonth(month)}
    left={
      <IconButton
        icon={PreviousIcon}
        label="Previous month"
        testID="previous-month"
        onPress={() => onStep(-1)}
      />
    }
    right={
      <IconButton
        icon={NextIcon}
        label="Next month"
        testID="next-month"
        disabled={isLast}
        onPress={() => onStep(1)}
      />
    }
  />
);

import { useDeferredValue, type ReactElement } from "react";

import { CardList } from "@/components/ui/CardList";
import { EmptyState } from "@/components/ui/EmptyState";
import { PeriodIcon } from "@/components/ui/icons";
import type { PeriodSpan } from "@/domain/periods";
import { usePeriods } from "@/hooks/diary/periods";

import { PeriodRow } from "./PeriodRow";

type Props = { header: ReactElement };

export const PeriodList = ({ header }: Props) => {
  // The rows are drawn just after the rest, so that no tap waits for them.
  const periods = useDeferredValue<PeriodSpan[] | null>(usePeriods(), null);
  const latestFirst = [...(periods ?? [])].reverse();
  return (
    <CardList
      data={latestFirst}
      initialNumToRender={4}
      windowSize={2}
      tabIndex={0}
      ListHeaderComponent={header}
      ListEmptyComponent={
        periods && (
          <EmptyState
            icon={PeriodIcon}
            title="No periods yet"
            detail="Earlier ones count too, if you remember when they began."
          />
        )
      }
      renderItem={({ item: { ids, start, end, uncutEnd }, index }) => (
        <PeriodRow
          id={ids[0]!}
          start={start}
          end={end}
          uncutEnd={uncutEnd}
          nextStart={latestFirst[index - 1]?.start}
        />
      )}
    />
  );
};

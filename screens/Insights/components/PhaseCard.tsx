import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Note } from "@/components/ui/Note";
import type { AttackTimes } from "@/domain/attacks";
import type { TypicalLengths } from "@/domain/cycle";
import { CYCLES_NEEDED, comparePhases } from "@/domain/phaseComparison";
import { COMPARISON_NOTE, describeGaps, describeProgress } from "@/domain/phaseWording";
import { usePeriods } from "@/hooks/diary/periods";
import { useNow } from "@/store/clock";

import { PhaseRow } from "./PhaseRow";

type Props = { attacks: AttackTimes[]; typical: TypicalLengths };

const TITLE = "Attacks and your cycle";
/** The bars' scale runs at least to this, so that a small difference looks small. */
const LEAST_SCALE = 2;

export const PhaseCard = ({ attacks, typical }: Props) => {
  const { navigate } = useNavigation();
  const now = useNow();
  const periods = usePeriods();
  const comparison = useMemo(
    () => comparePhases({ attacks, periods, typical, now }),
    [attacks, periods, typical, now],
  );
  const { enough, rows, attackDays, completeCycles } = comparison;
  const gaps = describeGaps(comparison);

  if (!enough) {
    return (
      <Card title={TITLE} testID="phase-card">
        <View style={styles.progress}>
          <AppText type="strong">Not enough data</AppText>
          {describeProgress(comparison).map((line) => (
            <AppText key={line}>{line}</AppText>
          ))}
        </View>
        <Note>A complete cycle runs from one period’s first day to the next. {gaps}</Note>
        {completeCycles < CYCLES_NEEDED && attacks.length > 0 && (
          <Button label="Log period" kind="soft" onPress={() => navigate("Periods")} />
        )}
      </Card>
    );
  }

  const scale = Math.max(LEAST_SCALE, ...rows.map(({ ratio }) => ratio ?? 0));
  return (
    <Card title={TITLE} testID="phase-card">
      {rows.map((row) => (
        <PhaseRow key={row.key} row={row} allAttackDays={attackDays} scale={scale} />
      ))}
      <Note>
        {COMPARISON_NOTE} The mark on each bar is the average. {gaps}
      </Note>
    </Card>
  );
};

const styles = StyleSheet.create({ progress: { gap: 4 } });

import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Note } from "@/components/ui/Note";
import type { PhaseComparison } from "@/domain/phaseComparison";
import {
  AVERAGE_NOTE,
  ESTIMATE_NOTE,
  NOT_ENOUGH_DATA,
  describePhaseGaps,
  progressToPhases,
} from "@/domain/phaseWording";

import { PhaseBars } from "./PhaseBars";

type Props = { comparison: PhaseComparison };

export const PhaseCard = ({ comparison }: Props) => {
  const { cycles, attacks, lacksCycles } = progressToPhases(comparison);
  const gaps = describePhaseGaps(comparison);
  return (
    <Card title="By phase" testID="phase-card">
      {comparison.phases.enough ? (
        <>
          <PhaseBars phases={comparison.phases} />
          <Note>
            {AVERAGE_NOTE} The mark on each bar is that average. {ESTIMATE_NOTE} {gaps}
          </Note>
        </>
      ) : (
        <View style={styles.progress}>
          <AppText>
            {NOT_ENOUGH_DATA}: {lacksCycles ? cycles : attacks}.{" "}
          </AppText>
          <Note>{gaps ?? ESTIMATE_NOTE}</Note>
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ progress: { gap: 4 } });

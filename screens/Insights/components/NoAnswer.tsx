import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Note } from "@/components/ui/Note";
import type { PhaseComparison } from "@/domain/phaseComparison";
import {
  describeAnswer,
  describePhaseGaps,
  progressToAnswer,
  progressToPhases,
} from "@/domain/phaseWording";

import { LogMigraine } from "./LogMigraine";

type Props = { comparison: PhaseComparison; hasAttacks: boolean };

/** Stands for both the answer and the phase bars until one of them has enough data. */
export const NoAnswer = ({ comparison, hasAttacks }: Props) => {
  const { navigate } = useNavigation();
  const { cycles, attacks, lacksCycles } = progressToAnswer(comparison);
  const phaseCycles = progressToPhases(comparison).cycles;
  const gaps = describePhaseGaps(comparison);
  return (
    <Card testID="phase-card">
      <View testID="cycle-verdict" style={styles.progress}>
        <Note>Do your attacks follow your cycle? </Note>
        <AppText type="title" role="heading">
          {describeAnswer(comparison)}{" "}
        </AppText>
        <AppText>{cycles} </AppText>
        <AppText>{attacks}</AppText>
      </View>
      <Note>
        A cycle runs from one period’s first day to the next. Days are tracked from your first
        period on.
      </Note>
      {gaps && (
        <Note>
          {phaseCycles !== cycles && `The phase bars have ${phaseCycles}. `}
          {gaps}
        </Note>
      )}
      {!hasAttacks && <LogMigraine />}
      {hasAttacks && lacksCycles && (
        <Button label="Log period" kind="soft" onPress={() => navigate("Periods")} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ progress: { gap: 4 } });

import { View } from "react-native";

import { QuickDoses } from "@/components/diary/QuickDoses";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { LessIcon, MoreIcon } from "@/components/ui/icons";
import { Problem } from "@/components/ui/Problem";
import { MAX_SEVERITY } from "@/domain/limits";
import { endAttack, stepSeverity } from "@/hooks/diary/attacks";
import { feelSaved, feelStep } from "@/hooks/haptics";
import { useAction } from "@/hooks/useAction";
import { themedStyles } from "@/theme/look";

type Props = { id: string; severity: number; onEnded(): void };

export const OngoingControls = ({ id, severity, onEnded }: Props) => {
  const styles = useStyles();
  const { attempt, problem } = useAction();

  const step = (by: number) => {
    feelStep();
    void attempt(() => stepSeverity(id, by));
  };

  const end = () =>
    attempt(async () => {
      await endAttack({ id });
      feelSaved();
      onEnded();
    });

  return (
    <View style={styles.controls}>
      <View style={styles.severity}>
        <IconButton
          icon={LessIcon}
          label="Lower severity"
          testID="severity-down"
          style={styles.step}
          disabled={severity === 0}
          onPress={() => step(-1)}
        />
        <View accessible aria-live="polite" style={styles.reading}>
          <AppText type="title" centered>
            Severity {severity}
          </AppText>
          <AppText type="cellNote" tone="quietInk" centered>
            Worst so far
          </AppText>
        </View>
        <IconButton
          icon={MoreIcon}
          label="Raise severity"
          testID="severity-up"
          style={styles.step}
          disabled={severity === MAX_SEVERITY}
          onPress={() => step(1)}
        />
      </View>
      <Problem message={problem} />
      <QuickDoses attackId={id}>
        <Button label="End" spokenLabel="End attack" testID="end-attack" onPress={end} />
      </QuickDoses>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  controls: { padding: 12, paddingTop: 0, gap: 8 },
  severity: { flexDirection: "row", alignItems: "center", marginBottom: 4 },
  reading: { flex: 1 },
  step: { width: 56, height: 56, borderRadius: 28, backgroundColor: colors.accentWash },
}));

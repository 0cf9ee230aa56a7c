import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { addAttackOrAsk } from "@/components/diary/addAttackOrAsk";
import { SeveritySlider } from "@/components/diary/SeveritySlider";
import { MomentField } from "@/components/fields/MomentField";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { ClearIcon } from "@/components/ui/icons";
import { Problem } from "@/components/ui/Problem";
import { TitleBar } from "@/components/ui/TitleBar";
import { draftOf } from "@/domain/attackDraft";
import { FIRST_SEVERITY, blankAttack, isPastLimit } from "@/domain/attacks";
import type { Timestamp } from "@/domain/days";
import { entryProblems } from "@/domain/problems";
import { feelSaved } from "@/hooks/haptics";
import { useAction } from "@/hooks/useAction";
import { currentTime, useNow } from "@/store/clock";
import { closeQuickLog } from "@/store/quickLog";
import type { StackRoutes } from "@/types/routes";

import { MAIN_BUTTON, Saved } from "./Saved";

export const Entry = () => {
  const { navigate } = useNavigation();
  const now = useNow();
  const [severity, setSeverity] = useState(FIRST_SEVERITY);
  // Until it is edited, the start is the moment of saving.
  const [editedStart, setEditedStart] = useState<Timestamp | null>(null);
  const [savedId, setSavedId] = useState<string>();
  const { run, problem } = useAction();

  const startProblem = entryProblems("attack", blankAttack(editedStart ?? now, now), now).startAt;

  const leaveFor = (attack: StackRoutes["Attack"]) => {
    closeQuickLog();
    navigate("Attack", attack);
  };

  const save = () =>
    run(async () => {
      if (startProblem) return;
      const savedAt = currentTime();
      const startAt = editedStart ?? savedAt;
      if (isPastLimit(startAt, savedAt)) return leaveFor({ startAt, severity: String(severity) });
      await addAttackOrAsk(draftOf({ ...blankAttack(startAt, savedAt), severity }), {
        onSaved: (id) => {
          feelSaved();
          setSavedId(id);
        },
        onOpenOther: (id) => navigate("Attack", { id }),
      });
    });

  if (savedId) return <Saved severity={severity} onAddDetails={() => leaveFor({ id: savedId })} />;
  return (
    <>
      <View style={styles.title}>
        <TitleBar
          title="How bad is it?"
          right={<IconButton icon={ClearIcon} label="Close" onPress={closeQuickLog} />}
        />
      </View>
      <SeveritySlider value={severity} onChange={setSeverity} />
      <MomentField
        label="Start"
        value={editedStart ?? now}
        problem={startProblem}
        onChange={(value) => setEditedStart(value ?? "")}
      />
      <Problem message={problem} />
      <Button
        label={`Save severity ${severity}`}
        testID="save-attack"
        style={MAIN_BUTTON}
        onPress={save}
      />
    </>
  );
};

const styles = StyleSheet.create({
  title: { margin: -16, marginTop: -8 },
});

import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";

import { addAttackOrAsk } from "../../../components/addAttackOrAsk";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { MomentField } from "../../../components/fields/MomentField";
import { IconButton } from "../../../components/IconButton";
import { ClearIcon, SavedIcon } from "../../../components/icons";
import { Problem } from "../../../components/Problem";
import { SeveritySlider } from "../../../components/SeveritySlider";
import { TitleBar } from "../../../components/TitleBar";
import { draftOf } from "../../../domain/attackDraft";
import { FIRST_SEVERITY, blankAttack, isPastLimit } from "../../../domain/attacks";
import type { Timestamp } from "../../../domain/days";
import { entryProblems } from "../../../domain/schemas";
import { feelSaved } from "../../../hooks/haptics";
import { useAction } from "../../../hooks/useAction";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { currentTime, useNow } from "../../../store/clock";
import { closeQuickLog } from "../../../store/quickLog";
import type { StackRoutes } from "../../../types/routes";

export const Entry = () => {
  const { navigate } = useNavigation();
  const now = useNow();
  const [severity, setSeverity] = useState(FIRST_SEVERITY);
  // Until it is edited, the start is the moment of saving.
  const [editedStart, setEditedStart] = useState<Timestamp | null>(null);
  const [savedId, setSavedId] = useState<string>();
  const { run, problem } = useAction();

  const savedTitle = `Saved, severity ${severity}`;
  useAnnouncement(savedId && savedTitle);
  const startProblem =
    editedStart === null
      ? undefined
      : entryProblems("attack", blankAttack(editedStart, now), now).startAt;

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

  if (savedId) {
    return (
      <>
        <View role="alert">
          <EmptyState
            icon={SavedIcon}
            title={savedTitle}
            detail="The details can wait until you feel better."
          />
        </View>
        <Button
          label="Add details"
          kind="soft"
          testID="add-details"
          onPress={() => leaveFor({ id: savedId })}
        />
        <Button label="Finish" testID="finish" style={MAIN_BUTTON} onPress={closeQuickLog} />
      </>
    );
  }

  return (
    <>
      <View style={{ margin: -16, marginTop: -8 }}>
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

const MAIN_BUTTON = { minHeight: 72, borderRadius: 20 };

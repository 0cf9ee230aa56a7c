import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { EarlierRow } from "@/components/diary/EarlierRow";
import { saveAttackOrAsk } from "@/components/diary/saveAttackOrAsk";
import { SeveritySlider } from "@/components/diary/SeveritySlider";
import { MomentField } from "@/components/fields/MomentField";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { ClearIcon } from "@/components/ui/icons";
import { Problem } from "@/components/ui/Problem";
import { TitleBar } from "@/components/ui/TitleBar";
import { draftOf } from "@/domain/attackDraft";
import { FIRST_SEVERITY, blankAttack, isPastLimit } from "@/domain/attacks";
import { shiftedBy } from "@/domain/clocks";
import { HOUR_MS, type Timestamp } from "@/domain/days";
import { entryProblems } from "@/domain/problems";
import { addAttack } from "@/hooks/diary/attacks";
import { feelSaved } from "@/hooks/haptics";
import { useAction } from "@/hooks/useAction";
import { currentTime, useNow } from "@/store/clock";
import { closeQuickLog } from "@/store/quickLog";
import type { StackRoutes } from "@/types/routes";

import { MAIN_BUTTON, Saved } from "./Saved";

/** Hours before the moment of saving, or a time that she picked. */
type Start = number | Timestamp;

const startTime = (start: Start, now: Timestamp) =>
  typeof start === "number" ? shiftedBy(now, -start * HOUR_MS) : start;

export const Entry = () => {
  const { navigate } = useNavigation();
  const now = useNow();
  const [severity, setSeverity] = useState(FIRST_SEVERITY);
  const [start, setStart] = useState<Start>(0);
  const [savedId, setSavedId] = useState<string>();
  const [height, setHeight] = useState<number>();
  const { run, problem, clear } = useAction();

  const shownStart = startTime(start, now);
  const startProblem = entryProblems("attack", blankAttack(shownStart, now), now).startAt;

  const changeStart = (next: Start) => {
    clear();
    setStart(next);
  };

  const leaveFor = (attack: StackRoutes["Attack"]) => {
    closeQuickLog();
    navigate("Attack", attack);
  };

  const save = () =>
    run(async () => {
      if (startProblem) return;
      const savedAt = currentTime();
      const startAt = startTime(start, savedAt);
      if (isPastLimit(startAt, savedAt)) return leaveFor({ startAt, severity: String(severity) });
      const draft = draftOf({ ...blankAttack(startAt, savedAt), severity });
      await saveAttackOrAsk({
        startAt,
        save: async (first) => {
          setSavedId(await addAttack(draft, first));
          feelSaved();
        },
        onOpenOther: (id) => navigate("Attack", { id }),
      });
    });

  if (savedId) {
    // At the entry's height, so that the sheet stays still and Finish lies where Save did.
    return (
      <View key="saved" style={{ height }}>
        <Saved id={savedId} severity={severity} onAddDetails={() => leaveFor({ id: savedId })} />
      </View>
    );
  }
  return (
    <View style={styles.entry} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <View style={styles.title}>
        <TitleBar
          title="How bad is it?"
          right={<IconButton icon={ClearIcon} label="Close" onPress={closeQuickLog} />}
        />
      </View>
      <SeveritySlider value={severity} onChange={setSeverity} />
      {/* Above the field, so that a double tap on "Log migraine" cannot land on it. */}
      <EarlierRow
        label="When it began"
        unmoved="Began now"
        hours={typeof start === "number" ? start : null}
        onChoose={changeStart}
      />
      <MomentField
        label="Start"
        value={shownStart}
        problem={startProblem}
        onChange={(value) => changeStart(value ?? "")}
      />
      <Problem message={problem} />
      <Button
        label={`Save severity ${severity}`}
        testID="save-attack"
        style={MAIN_BUTTON}
        onPress={save}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  entry: { gap: 16 },
  title: { margin: -16, marginTop: -8 },
});

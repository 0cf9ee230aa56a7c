import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Problem } from "@/components/ui/Problem";
import { describeField, describeRecord, fieldLabel } from "@/domain/fieldWording";
import { dismissReplacedEdit, restoreReplacedEdit, type ReplacedEdit } from "@/hooks/diary/sync";
import { useTags } from "@/hooks/diary/tags";
import { useAction } from "@/hooks/useAction";
import { useDeviceCalendar } from "@/hooks/useDeviceCalendar";
import { TARGET_SIZE } from "@/theme/look";

type Props = {
  edit: ReplacedEdit;
  title: string;
  /** True when Restore has just made this notice, of the value that it replaced. */
  followsRestore: boolean;
  onAnswer(answer: "restore" | "dismiss"): void;
};

export const ReplacedEditCard = ({ edit, title, followsRestore, onAnswer }: Props) => {
  const context = { tags: useTags(), uses24Hours: useDeviceCalendar().uses24Hours };
  const { run, problem } = useAction();
  const { kind, version, current, changed } = edit;
  const restore = () => restoreReplacedEdit(edit).then(() => onAnswer("restore"));
  const dismiss = () => dismissReplacedEdit(edit).then(() => onAnswer("dismiss"));

  return (
    <Card title={title} ground="cautionWash" testID="replaced-edit">
      <AppText type="small">
        {describeRecord(kind, current, context)} was changed on two devices at once.
      </AppText>
      {changed.map((field) => (
        <View key={field}>
          <AppText type="strong">{fieldLabel(kind, field)}</AppText>
          <AppText>Replaced: {describeField(version, field, context)}</AppText>
          <AppText>Now: {describeField(current, field, context)}</AppText>
        </View>
      ))}
      {/* It stands where the buttons were, so that a second tap does not undo the first. */}
      {followsRestore && (
        <AppText type="small" role="alert" style={styles.outcome}>
          Restored. The other value is kept here until you dismiss it.
        </AppText>
      )}
      <Problem message={problem} />
      <View style={styles.answers}>
        <Button label="Restore" kind="soft" style={styles.answer} onPress={() => run(restore)} />
        <Button label="Dismiss" kind="plain" style={styles.answer} onPress={() => run(dismiss)} />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  outcome: { minHeight: TARGET_SIZE },
  answers: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  answer: { flexGrow: 1 },
});

import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Problem } from "@/components/ui/Problem";
import { RECORD_TABLE, type AttackFields, type FieldName } from "@/domain/records";
import { tagNames } from "@/domain/tags";
import { describeMoment } from "@/domain/wording";
import { dismissReplacedEdit, restoreReplacedEdit, useReplacedEdits } from "@/hooks/diary/sync";
import { useTags } from "@/hooks/diary/tags";
import { useAction } from "@/hooks/useAction";
import { useDeviceCalendar } from "@/hooks/useDeviceCalendar";

type Props = { attackId: string; current: AttackFields };

export const ReplacedEdits = ({ attackId, current }: Props) => {
  const edits = useReplacedEdits();
  const tags = useTags();
  const { uses24Hours } = useDeviceCalendar();
  const { run, problem } = useAction();

  const describe = (fields: AttackFields, name: FieldName<"attack">) => {
    const value = fields[name];
    const isTime = (name === "startAt" || name === "endAt") && typeof value === "string";
    if (isTime) return describeMoment(value, uses24Hours);
    return (
      (Array.isArray(value) ? tagNames(value, tags).join(", ") : String(value ?? "")) || "none"
    );
  };

  return edits
    .filter((edit) => edit.attackId === attackId)
    .map((edit) => (
      <Card
        key={edit.serial}
        title="An edit was replaced"
        ground="cautionWash"
        testID="replaced-edit"
      >
        <AppText type="small">
          This attack was changed on two devices at once, and the later change was kept.
        </AppText>
        {edit.changed.map((name) => (
          <View key={name}>
            <AppText type="strong">{RECORD_TABLE.attack.labels[name]}</AppText>
            <AppText>Replaced: {describe(edit.version, name)}</AppText>
            <AppText tone="quietInk">Now: {describe(current, name)}</AppText>
          </View>
        ))}
        <Problem message={problem} />
        <Button label="Restore" onPress={() => run(() => restoreReplacedEdit(edit))} />
        <Button label="Dismiss" kind="plain" onPress={() => run(() => dismissReplacedEdit(edit))} />
      </Card>
    ));
};

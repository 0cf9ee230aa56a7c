import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Glyph } from "@/components/ui/Glyph";
import { DoseIcon } from "@/components/ui/icons";
import { Note } from "@/components/ui/Note";
import { Problem } from "@/components/ui/Problem";
import {
  describeDose,
  describeTimeSince,
  minutesSince,
  repeatedDose,
  type DosePair,
} from "@/domain/doses";
import { deleteDose, takeDose, useRecentDoses, useUsualDoses } from "@/hooks/diary/doses";
import { useTags } from "@/hooks/diary/tags";
import { feelSaved } from "@/hooks/haptics";
import { useAction } from "@/hooks/useAction";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useNow } from "@/store/clock";
import { LARGE_TEXT_SCALE, TARGET_SIZE, useLook } from "@/theme/look";

import { DoseChips } from "./DoseChips";
import { askForDose } from "./DoseDialog";

/** After this, a stray tap is more likely than a late Undo. The attack's form can still remove it. */
const UNDO_MINUTES = 10;

type Props = {
  /** An attack that has no end. */
  attackId: string;
  /** The button that shares the last row. */
  children: ReactNode;
};

/** Stores a dose in one tap, and shows the last one. Undo never lies where that tap did. */
export const QuickDoses = ({ attackId, children }: Props) => {
  const now = useNow();
  const tags = useTags();
  const doses = useRecentDoses(attackId);
  const hasUsual = useUsualDoses().length > 0;
  const hasLargeText = useLook().textScale >= LARGE_TEXT_SCALE;
  const { attempt, problem } = useAction();
  const [recordedId, setRecordedId] = useState<string>();

  const recorded = doses.find(
    ({ id, takenAt }) => id === recordedId && minutesSince(takenAt, now) < UNDO_MINUTES,
  );
  const last = recorded ?? doses.at(-1);
  useAnnouncement(recorded && `Recorded ${describeDose(recorded, tags)}`);

  const take = async (pair: DosePair) => {
    setRecordedId(await takeDose(attackId, pair));
    feelSaved();
  };
  const askForOther = () => askForDose(take);

  return (
    <>
      <DoseChips
        isJustTaken={(pair) => !!repeatedDose(doses, { ...pair, takenAt: now })}
        onTake={(pair) => attempt(() => take(pair))}
        onAddFirst={askForOther}
      />
      <View style={[styles.last, hasLargeText && styles.stacked]}>
        {!hasLargeText && (
          <View style={styles.glyph}>
            <Glyph icon={DoseIcon} tone="quietInk" size={20} />
          </View>
        )}
        <View style={!hasLargeText && styles.text} testID="last-dose">
          {last && <AppText type="strong">{describeDose(last, tags)}</AppText>}
          <Note>
            {last
              ? `Taken ${describeTimeSince(last.takenAt, now)}`
              : hasUsual
                ? "Taken something? Tap it above."
                : "No dose recorded"}
          </Note>
        </View>
        {recorded && (
          <Button
            label="Undo"
            spokenLabel={`Undo ${describeDose(recorded, tags)}`}
            kind="plain"
            testID="undo-dose"
            onPress={() => attempt(() => deleteDose(recorded.id))}
          />
        )}
      </View>
      <Problem message={problem} />
      <View style={hasLargeText ? styles.buttons : [styles.buttons, styles.pair]}>
        {hasUsual && (
          <Button label="Other dose" kind="soft" testID="add-dose" onPress={askForOther} />
        )}
        <View style={styles.grow}>{children}</View>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  last: { minHeight: TARGET_SIZE, flexDirection: "row", alignItems: "center", gap: 12 },
  stacked: { flexDirection: "column", alignItems: "stretch", gap: 0 },
  glyph: { width: TARGET_SIZE, alignItems: "center" },
  text: { flex: 1 },
  buttons: { gap: 8 },
  pair: { flexDirection: "row" },
  grow: { flexGrow: 1 },
});

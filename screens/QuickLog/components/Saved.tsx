import { ScrollView, StyleSheet, View } from "react-native";

import { QuickDoses } from "@/components/diary/QuickDoses";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Glyph } from "@/components/ui/Glyph";
import { SavedIcon } from "@/components/ui/icons";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { closeQuickLog } from "@/store/quickLog";
import { LARGE_TEXT_SCALE, useLook } from "@/theme/look";

type Props = { id: string; severity: number; onAddDetails(): void };

/** Save and Finish share one size and place, so the thumb need not move. */
export const MAIN_BUTTON = { minHeight: 72, borderRadius: 20 };

export const Saved = ({ id, severity, onAddDetails }: Props) => {
  const title = `Saved, severity ${severity}`;
  useAnnouncement(title);
  const hasLargeText = useLook().textScale >= LARGE_TEXT_SCALE;
  return (
    <>
      <ScrollView contentContainerStyle={styles.content} bounces={false} nestedScrollEnabled>
        <View role="alert" style={styles.message}>
          {!hasLargeText && <Glyph icon={SavedIcon} size={40} />}
          <AppText type="title" centered>
            {title}
          </AppText>
          {!hasLargeText && (
            <AppText tone="quietInk" centered>
              The details can wait until you feel better.
            </AppText>
          )}
        </View>
        <QuickDoses attackId={id}>
          <Button label="Add details" kind="soft" testID="add-details" onPress={onAddDetails} />
        </QuickDoses>
      </ScrollView>
      <Button
        label="Finish"
        testID="finish"
        style={[MAIN_BUTTON, styles.finish]}
        onPress={closeQuickLog}
      />
    </>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12 },
  message: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 6 },
  finish: { marginTop: 12 },
});

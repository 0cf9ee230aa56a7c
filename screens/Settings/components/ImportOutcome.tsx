import { useState } from "react";
import { ScrollView, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useReveal } from "@/hooks/useReveal";
import type { Outcome } from "@/store/transfer";
import { themedStyles } from "@/theme/look";

/** A file can have 200,000 bad rows, and drawing them all at once would freeze the screen. */
const LINES_PER_STEP = 100;

/** `isFresh` is false for an outcome that was there when she opened the screen. */
type Props = Outcome & { isFresh: boolean };

export const ImportOutcome = ({ headline, lines, isFresh }: Props) => {
  const styles = useStyles();
  const [shown, setShown] = useState(LINES_PER_STEP);
  useAnnouncement(headline);
  const view = useReveal(isFresh ? headline : null);
  return (
    <View ref={view} testID="import-summary" style={styles.frame}>
      <AppText type="strong" role="alert">
        {headline}
      </AppText>
      {lines.length > 0 && (
        <ScrollView
          style={styles.list}
          contentContainerStyle={styles.lines}
          nestedScrollEnabled
          tabIndex={0}
        >
          {lines.slice(0, shown).map((line, index) => (
            <AppText key={index} type="small">
              {line}
            </AppText>
          ))}
          {lines.length > shown && (
            <Button
              label="Show more"
              kind="plain"
              onPress={() => setShown(shown + LINES_PER_STEP)}
            />
          )}
        </ScrollView>
      )}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  frame: { padding: 12, gap: 8, borderRadius: 12, backgroundColor: colors.panel },
  list: { maxHeight: 240 },
  lines: { gap: 8 },
}));

import { useState } from "react";
import { ScrollView, View } from "react-native";

import { Button } from "../../../components/Button";
import { Words } from "../../../components/Words";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { themedSheet } from "../../../theme/look";

type Props = { headline: string; lines: string[] };

/** A file can have 200,000 bad rows, and drawing them all at once would freeze the screen. */
const LINES_PER_STEP = 100;

export const ImportOutcome = ({ headline, lines }: Props) => {
  const styles = useStyles();
  const [shown, setShown] = useState(LINES_PER_STEP);
  useAnnouncement(headline);
  return (
    <View testID="import-summary" style={styles.frame}>
      <Words type="strong" role="alert">
        {headline}
      </Words>
      {lines.length > 0 && (
        <ScrollView
          style={styles.list}
          contentContainerStyle={styles.lines}
          nestedScrollEnabled
          tabIndex={0}
        >
          {lines.slice(0, shown).map((line, index) => (
            <Words key={index} type="small">
              {line}
            </Words>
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

const useStyles = themedSheet((colors) => ({
  frame: { padding: 12, gap: 8, borderRadius: 12, backgroundColor: colors.panel },
  list: { maxHeight: 240 },
  lines: { gap: 8 },
}));

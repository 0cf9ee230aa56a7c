import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Note } from "@/components/ui/Note";
import type { PhaseComparison } from "@/domain/phaseComparison";
import {
  WINDOW_NOTE,
  describeAnswer,
  describePeriodCount,
  describeWindowGaps,
} from "@/domain/phaseWording";
import { useToday } from "@/store/clock";
import { themedStyles } from "@/theme/look";

import { RowText } from "./RowText";

type Props = { comparison: PhaseComparison };

export const Answer = ({ comparison }: Props) => {
  const styles = useStyles();
  const count = describePeriodCount(comparison, useToday());
  const { window } = comparison;
  return (
    <Card>
      <View testID="cycle-verdict" style={styles.verdict}>
        <AppText type="title" role="heading">
          {describeAnswer(comparison)}{" "}
        </AppText>
        {count && <AppText>{count}</AppText>}
      </View>
      {window.enough && (
        <View testID="phase-around" accessible style={styles.window}>
          <RowText row={window.rows[0]!} breakdown={window} />
          <Note>
            {WINDOW_NOTE}, compared with an average day. {describeWindowGaps(comparison)}
          </Note>
        </View>
      )}
    </Card>
  );
};

const useStyles = themedStyles((colors) => ({
  verdict: { gap: 8 },
  window: { gap: 4, padding: 12, borderRadius: 12, backgroundColor: colors.panel },
}));

import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Tappable } from "@/components/ui/Tappable";
import { describeDose, type DosePair } from "@/domain/doses";
import { medicationName } from "@/domain/tags";
import { useUsualDoses } from "@/hooks/diary/doses";
import { useTags } from "@/hooks/diary/tags";
import { themedStyles } from "@/theme/look";

type Props = {
  isJustTaken(pair: DosePair): boolean;
  onTake(pair: DosePair): void;
  onAddFirst(): void;
};

/** Her usual doses, one tap each. A chip keeps its size and place when it is taken. */
export const DoseChips = ({ isJustTaken, onTake, onAddFirst }: Props) => {
  const styles = useStyles();
  const tags = useTags();
  const usual = useUsualDoses();
  return (
    <View style={styles.row}>
      {usual.length === 0 && (
        <Tappable style={styles.chip} testID="add-dose" onPress={() => onAddFirst()}>
          <AppText type="strong" tone="accent" centered>
            + Add a dose
          </AppText>
        </Tappable>
      )}
      {usual.map((pair) => {
        const isTaken = isJustTaken(pair);
        const name = describeDose(pair, tags);
        return (
          <Tappable
            key={name}
            aria-label={isTaken ? `${name}, recorded` : `Record ${name}`}
            testID="usual-dose"
            style={[styles.chip, isTaken && styles.taken]}
            onPress={() => onTake(pair)}
          >
            <AppText type="strong" tone={isTaken ? "onAction" : "accent"} centered>
              {medicationName(pair.medicationId, tags)}
            </AppText>
            {pair.dose !== "" && (
              <AppText type="small" tone={isTaken ? "onAction" : "quietInk"} centered>
                {pair.dose}
              </AppText>
            )}
          </Tappable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  chip: {
    flexGrow: 1,
    maxWidth: "100%",
    minWidth: 72,
    minHeight: 60,
    justifyContent: "center",
    paddingHorizontal: 6,
    paddingVertical: 4,
    borderRadius: 16,
    borderWidth: 1.5,
    borderColor: colors.accent,
  },
  taken: { backgroundColor: colors.action },
}));

import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Note } from "@/components/ui/Note";
import type { PeriodDays } from "@/domain/periods";
import { describePeriod } from "@/domain/periodWording";
import { useAnnouncement } from "@/hooks/useAnnouncement";

type Props = { saved?: PeriodDays };

/** The confirmation takes the heading's place, so that the form stays where it is. */
export const FormHeading = ({ saved }: Props) => {
  const confirmation = saved && `Saved: ${describePeriod(saved)}`;
  useAnnouncement(confirmation);
  return (
    <View style={styles.lines} aria-live="polite" testID={saved && "period-saved"}>
      <AppText type="strong" role="heading" tone={saved ? "accent" : "ink"}>
        {confirmation ?? "Other dates"}
      </AppText>
      <Note>
        {saved ? "Remember an earlier one? Add it here." : "For a period that began before today."}
      </Note>
    </View>
  );
};

const styles = StyleSheet.create({ lines: { gap: 2 } });

import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Note } from "@/components/ui/Note";
import type { Breakdown, ComparisonRow } from "@/domain/phaseComparison";
import { PHASE_NAMES, describeRatio, describeShare } from "@/domain/phaseWording";

type Props = { row: ComparisonRow; breakdown: Breakdown };

/** Only a consistent pattern is set in full ink, so that chance never catches the eye first. */
export const RowText = ({ row, breakdown }: Props) => {
  const isConsistent = row.verdict === "consistent";
  return (
    <>
      <View style={styles.heading}>
        <AppText type="strong">{PHASE_NAMES[row.key]} </AppText>
        <Note>{describeShare(row, breakdown)} </Note>
      </View>
      <AppText type={isConsistent ? "strong" : "body"} tone={isConsistent ? "accent" : "quietInk"}>
        {describeRatio(row)}{" "}
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    alignItems: "baseline",
  },
});

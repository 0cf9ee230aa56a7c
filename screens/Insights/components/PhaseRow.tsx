import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Deferred } from "@/components/ui/Deferred";
import { Note } from "@/components/ui/Note";
import type { ComparisonRow } from "@/domain/phaseComparison";
import { AROUND_NOTE, PHASE_NAMES, describeRatio } from "@/domain/phaseWording";
import { counted } from "@/domain/wording";
import { themedStyles, useLook } from "@/theme/look";

import { Bars } from "./Bars";

type Props = { row: ComparisonRow; allAttackDays: number; scale: number };

const BAR_HEIGHT = 12;

export const PhaseRow = ({ row, allAttackDays, scale }: Props) => {
  const styles = useStyles();
  const { colors } = useLook();
  const isAround = row.key === "around";
  const color = isAround || row.key === "menstrual" ? colors.periodMark : colors.light;
  return (
    <View testID={`phase-${row.key}`} accessible style={[styles.row, isAround && styles.apart]}>
      <View style={styles.heading}>
        <AppText type="strong">{PHASE_NAMES[row.key]} </AppText>
        <Note>
          {row.attackDays} of {counted(allAttackDays, "attack day")}{" "}
        </Note>
      </View>
      <View style={styles.track} aria-hidden>
        <Deferred>
          <Bars
            direction="horizontal"
            values={[row.ratio ?? 0]}
            max={scale}
            thickness={BAR_HEIGHT}
            color={color}
          />
        </Deferred>
        <View style={[styles.average, { left: `${100 / scale}%` }]} />
      </View>
      <AppText type={row.verdict === "consistent" ? "strong" : "body"}>
        {describeRatio(row)}
      </AppText>
      {isAround && <Note>{AROUND_NOTE}</Note>}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  row: { gap: 6, paddingBottom: 4 },
  apart: { paddingTop: 14, borderTopWidth: 1, borderTopColor: colors.line },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    alignItems: "baseline",
  },
  track: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, backgroundColor: colors.panel },
  average: {
    position: "absolute",
    top: -3,
    bottom: -3,
    width: 2,
    borderRadius: 1,
    backgroundColor: colors.quietInk,
  },
}));

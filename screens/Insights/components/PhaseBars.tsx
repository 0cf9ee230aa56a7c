import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Breakdown } from "@/domain/phaseComparison";
import { themedStyles, useLook } from "@/theme/look";

import { Bars } from "./Bars";
import { RowText } from "./RowText";

type Props = { phases: Breakdown };

const BAR_HEIGHT = 12;
const ROW_GAP = 16;
/** How far the mark of the average stands out above and below a bar. */
const MARK_REACH = 3;
/** The bars' scale runs at least to this, so that a small difference looks small. */
const LEAST_SCALE = 3;

/** One canvas lies behind all four rows, and draws each bar at the foot of its row. */
export const PhaseBars = ({ phases }: Props) => {
  const styles = useStyles();
  const { colors } = useLook();
  const [heights, setHeights] = useState<Record<string, number>>({});
  const { rows } = phases;
  const max = Math.max(LEAST_SCALE, ...rows.map(({ ratio }) => ratio ?? 0));

  const footOf = (index: number) =>
    rows.slice(0, index + 1).reduce((top, { key }) => top + ROW_GAP + heights[key]!, -ROW_GAP);
  const bars = rows.map(({ key, ratio, verdict }, index) => ({
    place: footOf(index) - MARK_REACH - BAR_HEIGHT / 2,
    value: ratio ?? 0,
    color: key === "menstrual" ? colors.periodMark : colors.light,
    isFaint: verdict !== "consistent",
  }));

  return (
    <View style={styles.rows}>
      {rows.every(({ key }) => key in heights) && (
        <View style={StyleSheet.absoluteFill} pointerEvents="none" aria-hidden>
          <Bars
            direction="horizontal"
            bars={bars}
            span={footOf(rows.length - 1)}
            max={max}
            thickness={BAR_HEIGHT}
          />
        </View>
      )}
      {rows.map((row) => (
        <View
          key={row.key}
          testID={`phase-${row.key}`}
          accessible
          style={styles.row}
          onLayout={({ nativeEvent: { layout } }) =>
            setHeights((last) => ({ ...last, [row.key]: layout.height }))
          }
        >
          <RowText row={row} breakdown={phases} />
          <View style={styles.track}>
            <View style={[styles.average, { left: `${100 / max}%` }]} />
          </View>
        </View>
      ))}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  rows: { gap: ROW_GAP },
  row: { gap: 2 },
  track: {
    height: BAR_HEIGHT,
    marginVertical: MARK_REACH,
    borderRadius: BAR_HEIGHT / 2,
    // Outlined, since the bar is drawn behind it.
    borderWidth: 1,
    borderColor: colors.line,
  },
  average: {
    position: "absolute",
    top: -MARK_REACH - 1,
    bottom: -MARK_REACH - 1,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.quietInk,
  },
}));

import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { AppText } from "@/components/ui/AppText";
import { daysPictured, describeRow, dotsOf, type CyclePicture } from "@/domain/cyclePicture";
import { shapesOf } from "@/domain/cyclePictureShapes";
import { describeDay } from "@/domain/wording";
import { useAttacksNear } from "@/hooks/diary/calendar";
import { useNowForDays } from "@/hooks/diary/insights";
import { useLook } from "@/theme/look";
import { typeStyle } from "@/theme/typeScale";

type Props = { picture: CyclePicture };

const ROW_HEIGHT = 23;
const AXIS_HEIGHT = 22;
const TICK_WIDTH = 48;
/** Room for "28 May", in multiples of the font's size. */
const LABEL_EMS = 3.6;
/** The calendar’s rose is too faint for so small a shape, so it is tinted this much. */
export const PERIOD_TINT = 0.28;

/** The marks are a handful of paths in one drawing. Each row is a view too, for its spoken label. */
export const CycleRows = ({ picture }: Props) => {
  const { colors, textScale } = useLook();
  const now = useNowForDays();
  const [width, setWidth] = useState(0);
  const attacks = useAttacksNear(daysPictured(picture))?.attacks;

  const left = Math.ceil(LABEL_EMS * typeStyle("cellNote", textScale).fontSize);
  const height = picture.rows.length * ROW_HEIGHT;
  const dots = attacks && dotsOf(picture, attacks, now);
  const shapes = dots && width > 0 && shapesOf(picture, dots, width - left, ROW_HEIGHT);
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {shapes && (
        <View style={[StyleSheet.absoluteFill, styles.frame, { left }]} aria-hidden>
          {shapes.ticks.map(({ label, x }) => (
            <AppText
              key={label}
              type="cellNote"
              tone="quietInk"
              centered
              style={[styles.tick, { left: x }]}
            >
              {label}
            </AppText>
          ))}
          <Svg width={width - left} height={height}>
            <Rect {...shapes.window} rx={8} fill={colors.panel} />
            <Path d={shapes.lines} fill="none" stroke={colors.line} strokeWidth={1.5} />
            <Path d={shapes.cuts} fill="none" stroke={colors.quietInk} strokeWidth={1.5} />
            <Path d={shapes.periods} fill={colors.periodWash} />
            <Path d={shapes.periods} fill={colors.periodMark} fillOpacity={PERIOD_TINT} />
            <Rect {...shapes.window} rx={8} fill="none" stroke={colors.quietInk} />
            {(["strong", "medium", "light"] as const).map((band) => (
              <Path key={band} d={shapes.bands[band]} fill={colors[band]} />
            ))}
          </Svg>
        </View>
      )}
      {picture.rows.map((row, index) => (
        <View
          key={row.start}
          testID="cycle-row"
          accessible
          role="img"
          aria-label={dots ? describeRow(row, dots[index]!) : describeDay(row.start)}
          style={styles.row}
        >
          <AppText type="cellNote" tone="quietInk">
            {describeDay(row.start, "D MMM")}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { paddingTop: AXIS_HEIGHT },
  tick: { position: "absolute", top: 0, width: TICK_WIDTH, marginLeft: -TICK_WIDTH / 2 },
  row: { height: ROW_HEIGHT, justifyContent: "center" },
});

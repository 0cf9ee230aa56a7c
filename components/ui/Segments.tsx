import { View } from "react-native";

import { LARGE_TEXT_SCALE, TARGET_SIZE, themedStyles, useLook } from "@/theme/look";

import { AppText } from "./AppText";
import { Tappable } from "./Tappable";

type Segment<Value> = {
  value: Value;
  label: string;
  detail?: string;
  disabled?: boolean;
  testID?: string;
};

type Props<Value> = {
  label: string;
  segments: Segment<Value>[];
  chosen: Value | null;
  onChoose(value: Value): void;
};

/** One choice of a few, in a row. A second tap on the chosen one leaves it chosen. */
export const Segments = <Value extends number>(props: Props<Value>) => {
  const { label: groupLabel, segments, chosen, onChoose } = props;
  const styles = useStyles();
  const isStacked = useLook().textScale >= LARGE_TEXT_SCALE;
  return (
    <View role="radiogroup" aria-label={groupLabel} style={styles.row}>
      {segments.map(({ value, label, detail, ...rest }) => {
        const isChosen = value === chosen;
        return (
          <Tappable
            key={value}
            role="radio"
            aria-label={detail && `${label} ${detail}`}
            aria-checked={isChosen}
            style={[styles.segment, isStacked && styles.half, isChosen && styles.chosen]}
            onPress={() => onChoose(value)}
            {...rest}
          >
            <AppText type={isStacked ? "small" : "cell"} tone={isChosen ? "onAction" : "ink"}>
              {label}
            </AppText>
            {detail && (
              <AppText type="cellNote" tone={isChosen ? "onAction" : "quietInk"}>
                {detail}
              </AppText>
            )}
          </Tappable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 4 },
  segment: {
    flexGrow: 1,
    minWidth: TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: colors.line,
  },
  half: { minWidth: "40%", paddingHorizontal: 6 },
  chosen: { backgroundColor: colors.action, borderColor: colors.accent },
}));

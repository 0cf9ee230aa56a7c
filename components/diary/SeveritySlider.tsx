import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { LessIcon, MoreIcon } from "@/components/ui/icons";
import { Tappable } from "@/components/ui/Tappable";
import { SEVERITY_BANDS, bandOf, nearestSeverity } from "@/domain/attacks";
import { MAX_SEVERITY } from "@/domain/limits";
import { feelStep } from "@/hooks/haptics";
import { themedStyles } from "@/theme/look";

type Props = { value: number; onChange(value: number): void };

const STOPS = Array.from({ length: MAX_SEVERITY + 1 }, (_, stop) => stop);

export const SeveritySlider = ({ value, onChange }: Props) => {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [isDragging, setIsDragging] = useState(false);

  const choose = (stop: number) => {
    feelStep();
    onChange(stop);
  };

  /** A quick drag skips stops, so anywhere past an end counts as that end. */
  const follow = ({ x }: { x: number }) => {
    if (width > 0) onChange(nearestSeverity(Math.floor((x / width) * STOPS.length)));
  };

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-8, 8])
    .failOffsetY([-16, 16])
    .onStart(() => setIsDragging(true))
    .onUpdate(follow)
    .onEnd((place, isComplete) => {
      if (isComplete) follow(place);
      // A browser follows a mouse drag with a click on the stop where it began. That must pass first.
      setTimeout(() => setIsDragging(false));
    });

  return (
    <View style={styles.slider}>
      <View style={styles.reading}>
        <IconButton
          icon={LessIcon}
          label="Lower severity"
          style={styles.step}
          disabled={value === 0}
          onPress={() => choose(value - 1)}
        />
        <View accessible aria-live="polite">
          <AppText type="display" centered>
            {value}
          </AppText>
          <AppText type="cell" tone="quietInk" centered>
            {value === 0 ? "No pain" : SEVERITY_BANDS[bandOf(value)].name}
          </AppText>
        </View>
        <IconButton
          icon={MoreIcon}
          label="Raise severity"
          style={styles.step}
          disabled={value === MAX_SEVERITY}
          onPress={() => choose(value + 1)}
        />
      </View>
      <GestureDetector gesture={drag} touchAction="pan-y">
        <View
          role="radiogroup"
          aria-label="Severity"
          style={styles.stops}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {STOPS.map((stop) => (
            <Tappable
              key={stop}
              role="radio"
              aria-label={`Severity ${stop}`}
              aria-checked={stop === value}
              testID={`severity-${stop}`}
              style={[styles.stop, stop === value && styles.chosen]}
              onPress={() => isDragging || choose(stop)}
            >
              <View
                style={[
                  styles.mark,
                  { width: 6 + stop * 1.3, height: 6 + stop * 1.3 },
                  stop <= value && styles[bandOf(value)],
                ]}
              />
              <AppText type="cell" tone={stop === value ? "ink" : "quietInk"}>
                {stop}
              </AppText>
            </Tappable>
          ))}
        </View>
      </GestureDetector>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  slider: { gap: 12 },
  reading: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  step: { width: 72, height: 72, borderRadius: 36, backgroundColor: colors.accentWash },
  stops: { flexDirection: "row", marginHorizontal: -8 },
  stop: {
    flex: 1,
    height: 68,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 6,
    paddingBottom: 8,
    borderRadius: 14,
  },
  chosen: { backgroundColor: colors.accentWash },
  mark: { borderRadius: 10, backgroundColor: colors.line },
  light: { backgroundColor: colors.light },
  medium: { backgroundColor: colors.medium },
  strong: { backgroundColor: colors.strong },
}));

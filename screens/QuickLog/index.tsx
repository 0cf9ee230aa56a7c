import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { useHardwareBack } from "@/hooks/useHardwareBack";
import { closeQuickLog, useQuickLog } from "@/store/quickLog";
import { themedStyles, useLook } from "@/theme/look";
import { UNSEEN } from "@/theme/system";

import { SLIDE, Sheet } from "./components/Sheet";

// Neither usual way of opening the library's sheet will do. Built on the tap, it takes several
// times 100 ms. Built closed, it drops a request to open that comes while it is measuring, which
// leaves a quick tap with an empty scrim. So it is built ahead, open but unseen, and this file
// alone hides it, reveals it and gives it its short rise.

const RISE = 64;

const Cover = ({ isOpen }: { isOpen: boolean }) => {
  const styles = useStyles();
  const { isStill } = useLook();
  // The library goes on moving as it was built to. An open sheet is kept, since it holds her entry.
  const [isBuiltStill, setIsBuiltStill] = useState(isStill);
  if (!isOpen && isBuiltStill !== isStill) setIsBuiltStill(isStill);
  const rise = useAnimatedStyle(
    () => ({ transform: [{ translateY: isStill ? 0 : withTiming(isOpen ? 0 : RISE, SLIDE) }] }),
    [isOpen, isStill],
  );
  return (
    <View
      style={[styles.cover, !isOpen && UNSEEN]}
      collapsable={false}
      role="dialog"
      aria-label="Quick log"
      aria-hidden={!isOpen}
      aria-modal={isOpen}
      accessibilityViewIsModal={isOpen}
      onAccessibilityEscape={closeQuickLog}
    >
      <GestureHandlerRootView>
        <Pressable style={styles.scrim} accessible={false} tabIndex={-1} onPress={closeQuickLog} />
        <Animated.View style={[StyleSheet.absoluteFill, rise]} pointerEvents="box-none">
          <Sheet key={isBuiltStill ? "still" : "moving"} />
        </Animated.View>
      </GestureHandlerRootView>
    </View>
  );
};

/**
 * Each entry gets a new sheet, which is built just after the tabs have been drawn. An unused one
 * stays while another screen is on top, but a used one is replaced only once the tabs are back.
 */
export const QuickLog = () => {
  const { isOpen, serial } = useQuickLog();
  const isFocused = useIsFocused();
  const [wanted, setWanted] = useState(isFocused ? serial : null);
  if (isFocused && wanted !== serial) setWanted(serial);
  const prepared = useDeferredValue(wanted === serial ? serial : null, null);
  useHardwareBack(isOpen && isFocused ? closeQuickLog : undefined);
  if (isOpen) return <Cover key={serial} isOpen />;
  return prepared === null ? null : <Cover key={prepared} isOpen={false} />;
};

const useStyles = themedStyles((colors) => ({
  cover: { position: "absolute", inset: 0, overflow: "hidden" },
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));

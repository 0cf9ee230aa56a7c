import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { memo } from "react";
import { Pressable, StyleSheet, View, useWindowDimensions } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { panelLayout } from "@/components/ui/Page";
import { closeQuickLog } from "@/store/quickLog";
import { themedStyles, useLook } from "@/theme/look";
import { UNSEEN } from "@/theme/system";

import { Entry } from "./Entry";

type Props = { isOpen: boolean };

/** Short and with no bounce: movement hurts, and the next tap should not have to wait. */
const SLIDE = { duration: 160, easing: Easing.out(Easing.cubic) };
const RISE = 64;

const Background = () => <View style={[StyleSheet.absoluteFill, useStyles().background]} />;

const Handle = () => <View style={useStyles().handle} />;

/** To the library it is open from the start: it ignores a request to open while it is measuring. */
const Panel = memo(function Panel() {
  const styles = useStyles();
  const { isStill } = useLook();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <BottomSheet
      animationConfigs={SLIDE}
      animateOnMount={false}
      overrideReduceMotion={isStill ? ReduceMotion.Always : ReduceMotion.Never}
      enablePanDownToClose
      // A drag on the slider or on the date wheels must not move the sheet.
      enableContentPanningGesture={false}
      maxDynamicContentSize={height - top}
      // As one accessible element, the sheet would hide its controls from VoiceOver.
      accessible={false}
      // The library's own parts call themselves sliders, which they are not.
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={Background}
      handleComponent={Handle}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      onClose={closeQuickLog}
    >
      <BottomSheetScrollView>
        <View style={[panelLayout.column, styles.content, { paddingBottom: bottom + 16 }]}>
          <Entry />
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
});

export const Sheet = ({ isOpen }: Props) => {
  const styles = useStyles();
  const { isStill } = useLook();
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
      <Pressable style={styles.scrim} accessible={false} tabIndex={-1} onPress={closeQuickLog} />
      <Animated.View style={[StyleSheet.absoluteFill, rise]} pointerEvents="box-none">
        <Panel />
      </Animated.View>
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  cover: { position: "absolute", inset: 0, overflow: "hidden" },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  background: { backgroundColor: colors.card, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    margin: 10,
    borderRadius: 2,
    backgroundColor: colors.line,
  },
  content: { paddingHorizontal: 16, gap: 16 },
}));

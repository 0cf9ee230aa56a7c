import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { Easing, ReduceMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { panelLayout } from "@/components/ui/Page";
import { closeQuickLog } from "@/store/quickLog";
import { themedStyles, useLook } from "@/theme/look";

import { Entry } from "./Entry";

/** Short and with no bounce: movement hurts, and the next tap should not have to wait. */
export const SLIDE = { duration: 160, easing: Easing.out(Easing.cubic) };

const Background = () => <View style={[StyleSheet.absoluteFill, useStyles().background]} />;

const Handle = () => <View style={useStyles().handle} />;

export const Sheet = () => {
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
};

const useStyles = themedStyles((colors) => ({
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

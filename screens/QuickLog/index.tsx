import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useIsFocused } from "@react-navigation/native";
import { Pressable, StyleSheet, View, useWindowDimensions } from "react-native";
import { ReduceMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { panelLayout } from "../../components/Page";
import { useHardwareBack } from "../../hooks/useHardwareBack";
import { closeQuickLog, useQuickLog } from "../../store/quickLog";
import { themedSheet, useLook } from "../../theme/look";
import { Entry } from "./components/Entry";

/** Short and with no bounce: movement hurts, and the next tap should not have to wait. */
const SLIDE = { duration: 160 };

const Background = () => <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
const Handle = () => <View style={useStyles().handle} />;

const Sheet = () => {
  const styles = useStyles();
  const { isStill } = useLook();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  useHardwareBack(useIsFocused() ? closeQuickLog : undefined);
  return (
    <View
      style={StyleSheet.absoluteFill}
      role="dialog"
      aria-modal
      aria-label="Quick log"
      onAccessibilityEscape={closeQuickLog}
    >
      <Pressable style={styles.scrim} accessible={false} tabIndex={-1} onPress={closeQuickLog} />
      <BottomSheet
        animationConfigs={SLIDE}
        animateOnMount={!isStill}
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
    </View>
  );
};

export const QuickLog = () => (useQuickLog(({ isOpen }) => isOpen) ? <Sheet /> : null);

const useStyles = themedSheet((colors) => ({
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

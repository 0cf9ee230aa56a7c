import { StyleSheet, View } from "react-native";

import Mark from "@/assets/mark.svg";
import { AppText } from "@/components/ui/AppText";
import { NIGHT_PALETTE } from "@/theme/palettes";

const MARK_SIZE = 112;

export const Greeting = () => (
  <View style={styles.frame}>
    <View style={styles.mark} testID="app-mark">
      <Mark width={MARK_SIZE} height={MARK_SIZE} aria-hidden />
    </View>
    <AppText type="heading" centered>
      A quiet migraine diary
    </AppText>
    <AppText tone="quietInk" centered>
      Log an attack in two taps. What you write stays on this device, and in your own iCloud if you
      sync or back up.
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  frame: { gap: 10, paddingVertical: 24 },
  // The mark is drawn for the dark ground that it has in the app's icon.
  mark: {
    alignSelf: "center",
    marginBottom: 10,
    borderRadius: 26,
    backgroundColor: NIGHT_PALETTE.page,
  },
});

import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { TARGET_SIZE } from "@/theme/look";

type Props = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** Large enough for a thumb, and dims while pressed, with no animation. */
export const Tappable = ({ style, role = "button", disabled, ...rest }: Props) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.off,
    ]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TARGET_SIZE },
  pressed: { opacity: 0.65 },
  off: { opacity: 0.4 },
});

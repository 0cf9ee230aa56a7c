import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { TARGET_SIZE } from "@/theme/look";

import { Glyph, type Icon } from "./Glyph";
import { Tappable } from "./Tappable";

type Props = {
  icon: Icon;
  label: string;
  disabled?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
};

export const IconButton = ({ icon, label, style, onPress, ...rest }: Props) => (
  <Tappable aria-label={label} style={[styles.button, style]} onPress={() => onPress()} {...rest}>
    <Glyph icon={icon} tone="ink" />
  </Tappable>
);

const styles = StyleSheet.create({
  button: { minWidth: TARGET_SIZE, alignItems: "center", justifyContent: "center" },
});

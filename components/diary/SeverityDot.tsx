import { View } from "react-native";

import type { SeverityBand } from "@/domain/attacks";
import { themedStyles } from "@/theme/look";

type Props = { band: SeverityBand };

/** Size carries the band as well as colour does. */
export const SeverityDot = ({ band }: Props) => <View style={useStyles()[band]} />;

const dot = (size: number, backgroundColor: string) => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  backgroundColor,
});

const useStyles = themedStyles((colors) => ({
  light: dot(5, colors.light),
  medium: dot(8, colors.medium),
  strong: dot(12, colors.strong),
}));

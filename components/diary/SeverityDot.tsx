import { View } from "react-native";

import type { SeverityBand } from "@/domain/attacks";
import { DOT_SIZES } from "@/domain/severityDots";
import { themedStyles } from "@/theme/look";

type Props = { band: SeverityBand };

export const SeverityDot = ({ band }: Props) => <View style={useStyles()[band]} />;

const dot = (size: number, backgroundColor: string) => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  backgroundColor,
});

const useStyles = themedStyles((colors) => ({
  light: dot(DOT_SIZES.light, colors.light),
  medium: dot(DOT_SIZES.medium, colors.medium),
  strong: dot(DOT_SIZES.strong, colors.strong),
}));

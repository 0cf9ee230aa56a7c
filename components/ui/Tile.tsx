import type { ReactNode } from "react";
import { View } from "react-native";

import { LARGE_TEXT_SCALE, TARGET_SIZE, themedStyles } from "@/theme/look";

import { Glyph, type Icon } from "./Glyph";

const GLYPH_TONES = { accentWash: "accent", periodWash: "period", cautionWash: "caution" } as const;

export type Wash = keyof typeof GLYPH_TONES;

type Props = { icon?: Icon; wash?: Wash; children?: ReactNode };

/** The square at a card's left, with an icon or something else on it. It gives way to large text. */
export const Tile = ({ icon, wash = "accentWash", children }: Props) => {
  const styles = useStyles();
  return (
    <View style={[styles.tile, styles[wash]]}>
      {icon ? <Glyph icon={icon} tone={GLYPH_TONES[wash]} /> : children}
    </View>
  );
};

const useStyles = themedStyles((colors, { textScale }) => ({
  tile: {
    display: textScale < LARGE_TEXT_SCALE ? "flex" : "none",
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    borderRadius: 12,
    alignItems: "center",
    justifyContent: "center",
  },
  accentWash: { backgroundColor: colors.accentWash },
  periodWash: { backgroundColor: colors.periodWash },
  cautionWash: { backgroundColor: colors.cautionWash },
}));

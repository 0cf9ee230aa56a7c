import type { ReactNode } from "react";
import { View } from "react-native";

import { LARGE_TEXT_SCALE, TARGET_SIZE, themedStyles } from "@/theme/look";

import { AppText } from "./AppText";
import { Glyph, type Icon } from "./Glyph";
import { NextIcon } from "./icons";
import { Tappable } from "./Tappable";

const GLYPH_TONES = { accentWash: "accent", periodWash: "period", cautionWash: "caution" } as const;

type Props = {
  title: string;
  detail?: string;
  detailID?: string;
  /** An icon, or something else to put on the tile. */
  icon?: Icon;
  tile?: ReactNode;
  wash?: keyof typeof GLYPH_TONES;
  testID?: string;
  onPress(): void;
};

/** A card with a tile at its left that opens another screen. */
export const TileCard = (props: Props) => {
  const { title, detail, detailID, icon, tile, wash = "accentWash", testID, onPress } = props;
  const styles = useStyles();
  return (
    <Tappable style={styles.card} testID={testID} onPress={() => onPress()}>
      <View style={[styles.tile, styles[wash]]}>
        {icon ? <Glyph icon={icon} tone={GLYPH_TONES[wash]} /> : tile}
      </View>
      <View style={styles.text}>
        <AppText type="strong">{title}</AppText>
        {detail && (
          <AppText type="small" tone="quietInk" testID={detailID}>
            {detail}
          </AppText>
        )}
      </View>
      <Glyph icon={NextIcon} tone="quietInk" size={20} />
    </Tappable>
  );
};

const useStyles = themedStyles((colors, { textScale }) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 12,
    borderRadius: 16,
    backgroundColor: colors.card,
  },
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
  text: { flex: 1, gap: 2 },
}));

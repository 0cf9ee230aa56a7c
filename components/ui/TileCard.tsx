import type { ReactNode } from "react";
import { View } from "react-native";

import { themedStyles } from "@/theme/look";

import { AppText } from "./AppText";
import { Glyph, type Icon } from "./Glyph";
import { NextIcon } from "./icons";
import { Tappable } from "./Tappable";
import { Tile, type Wash } from "./Tile";

type Props = {
  title: string;
  detail?: string;
  detailID?: string;
  /** An icon, or something else to put on the tile. */
  icon?: Icon;
  tile?: ReactNode;
  wash?: Wash;
  testID?: string;
  onPress(): void;
  /** More lines, under the detail. */
  children?: ReactNode;
};

/** A card with a tile at its left that opens another screen. */
export const TileCard = (props: Props) => {
  const { title, detail, detailID, icon, tile, wash, testID, onPress, children } = props;
  const styles = useStyles();
  return (
    <Tappable style={styles.card} testID={testID} onPress={() => onPress()}>
      <Tile icon={icon} wash={wash}>
        {tile}
      </Tile>
      <View style={styles.text}>
        <AppText type="strong">{title}</AppText>
        {detail && (
          <AppText type="small" tone="quietInk" testID={detailID}>
            {detail}
          </AppText>
        )}
        {children}
      </View>
      <Glyph icon={NextIcon} tone="quietInk" size={20} />
    </Tappable>
  );
};

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 12,
    borderRadius: 16,
    backgroundColor: colors.card,
  },
  text: { flex: 1, gap: 2 },
}));

import { FlatList, StyleSheet, View, type FlatListProps } from "react-native";

import { panelLayout } from "./Page";

const Spacer = () => <View style={styles.spacer} />;

/**
 * A long list of cards, for a page's `list`. Where the edge of its window meets no row that it has
 * measured, FlatList draws all the rest. So the spacing is part of each row, and not a `gap`. Rows
 * are keyed by their place, because a browser does not measure again a row that has only moved.
 */
export const CardList = <Item,>(props: FlatListProps<Item>) => (
  <FlatList
    keyExtractor={(_, index) => String(index)}
    contentContainerStyle={[panelLayout.column, styles.cards]}
    ItemSeparatorComponent={Spacer}
    ListHeaderComponentStyle={styles.header}
    {...props}
  />
);

const { padding, gap } = panelLayout.cards;

const styles = StyleSheet.create({
  cards: { padding },
  header: { gap, paddingBottom: gap },
  spacer: { height: gap },
});

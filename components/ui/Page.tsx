import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useInputKeptInView } from "@/hooks/useInputKeptInView";
import { CONTENT_WIDTH, themedStyles } from "@/theme/look";

type Props = {
  /** Stays in place above the panel. */
  header: ReactNode;
  /** Belongs to the header area, but scrolls away on a short screen. */
  lead?: ReactNode;
  /** Stays in thumb reach, and above the keyboard. */
  footer?: ReactNode;
  /** A list that scrolls itself, in place of `children`. */
  list?: ReactNode;
  children?: ReactNode;
};

export const Page = ({ header, lead, footer, list, children }: Props) => {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const inputKeptInView = useInputKeptInView();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={panelLayout.column}>{header}</View>
      {list ? (
        <View style={[styles.panel, styles.fill]}>{list}</View>
      ) : (
        <ScrollView
          style={styles.fill}
          contentContainerStyle={styles.grow}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          {...inputKeptInView}
          bounces={false}
          tabIndex={0}
        >
          {lead && <View style={panelLayout.column}>{lead}</View>}
          <View style={[styles.panel, styles.grow]}>
            <View style={[panelLayout.column, panelLayout.cards]}>{children}</View>
          </View>
        </ScrollView>
      )}
      <View style={[styles.foot, { paddingBottom: hasTabBar ? 0 : bottom }]}>
        {footer && <View style={[panelLayout.column, styles.footer]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
};

export const panelLayout = StyleSheet.create({
  column: { width: "100%", maxWidth: CONTENT_WIDTH, alignSelf: "center" },
  cards: { padding: 16, gap: 12 },
});

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  panel: {
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.panel,
    overflow: "hidden",
  },
  foot: { backgroundColor: colors.panel },
  footer: { paddingHorizontal: 16, paddingTop: 8, paddingBottom: 16, gap: 8 },
}));

import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, useImperativeHandle, type ReactNode, type Ref } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useKeptInView } from "@/hooks/useKeptInView";
import { RevealContext } from "@/hooks/useReveal";
import { CONTENT_WIDTH, themedStyles } from "@/theme/look";

export type PageHandle = { scrollToTop(): void };

type Props = {
  ref?: Ref<PageHandle>;
  /** Each further attempt to save brings the faults on the page into view again. */
  saveAttempts?: number;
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

export const Page = ({ ref, saveAttempts, header, lead, footer, list, children }: Props) => {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { scroller, scrollProps, reveal } = useKeptInView();
  useImperativeHandle(ref, () => ({
    scrollToTop: () => scroller.current?.scrollTo({ y: 0, animated: false }),
  }));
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
          ref={scroller}
          {...scrollProps}
          bounces={false}
          tabIndex={0}
        >
          {lead && <View style={panelLayout.column}>{lead}</View>}
          <View style={[styles.panel, styles.grow]}>
            <View style={[panelLayout.column, panelLayout.cards]}>
              <RevealContext value={{ reveal, saveAttempts }}>{children}</RevealContext>
            </View>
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

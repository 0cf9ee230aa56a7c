import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { Platform, View } from "react-native";

import { Glyph } from "@/components/ui/Glyph";
import { HistoryIcon, InsightsIcon, TodayIcon } from "@/components/ui/icons";
import { Tappable } from "@/components/ui/Tappable";
import { themedStyles } from "@/theme/look";
import type { TabRoutes } from "@/types/routes";

const ICONS = { Today: TodayIcon, History: HistoryIcon, Insights: InsightsIcon };

/** As in React Navigation's own bar, where the role "tab" was found not to work on iOS. */
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

/** The library's own bar draws each icon twice and measures itself, which slowed every launch. */
export const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routeNames.map((name, index) => {
        const isShown = index === state.index;
        return (
          <Tappable
            key={name}
            role={TAB_ROLE}
            aria-label={name}
            aria-selected={isShown}
            style={styles.tab}
            onPress={() => isShown || navigation.navigate(name, undefined, { merge: true })}
          >
            <View style={[styles.pill, isShown && styles.shown]}>
              <Glyph icon={ICONS[name as keyof TabRoutes]} tone={isShown ? "accent" : "quietInk"} />
            </View>
          </Tappable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: "row", backgroundColor: colors.page },
  tab: { flex: 1, height: 60, alignItems: "center", justifyContent: "center" },
  pill: { width: 64, height: 40, borderRadius: 20, alignItems: "center", justifyContent: "center" },
  shown: { backgroundColor: colors.accentWash },
}));

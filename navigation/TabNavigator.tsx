import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Glyph } from "@/components/ui/Glyph";
import { HistoryIcon, InsightsIcon, TodayIcon } from "@/components/ui/icons";
import { History } from "@/screens/History";
import { Insights } from "@/screens/Insights";
import { QuickLog } from "@/screens/QuickLog";
import { Today } from "@/screens/Today";
import { useQuickLog } from "@/store/quickLog";
import { themedStyles } from "@/theme/look";
import type { TabRoutes } from "@/types/routes";

const Tabs = createBottomTabNavigator<TabRoutes>();

const ICONS = { Today: TodayIcon, History: HistoryIcon, Insights: InsightsIcon };
const TAB_BAR_HEIGHT = 60;

/** The sheet lies over the tabs but under the stack, so its entry survives a look at another screen. */
export const TabNavigator = () => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isCovered = useQuickLog(({ isOpen }) => isOpen);

  // Kept as one element, so that opening the sheet does not render the tabs again.
  const tabs = useMemo(
    () => (
      <Tabs.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          tabBarShowLabel: false,
          tabBarLabelPosition: "beside-icon",
          tabBarAccessibilityLabel: route.name,
          tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + bottom }],
          tabBarIcon: ({ focused }) => (
            <View style={[styles.pill, focused && styles.focused]}>
              <Glyph icon={ICONS[route.name]} tone={focused ? "accent" : "quietInk"} />
            </View>
          ),
        })}
      >
        <Tabs.Screen name="Today" component={Today} />
        <Tabs.Screen name="History" getComponent={() => History} />
        <Tabs.Screen name="Insights" getComponent={() => Insights} />
      </Tabs.Navigator>
    ),
    [styles, bottom],
  );

  return (
    <>
      <View style={StyleSheet.absoluteFill} aria-hidden={isCovered} collapsable={false}>
        {tabs}
      </View>
      <QuickLog />
    </>
  );
};

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.page, borderTopWidth: 0, elevation: 0 },
  pill: { width: 64, height: 40, borderRadius: 20, alignItems: "center", justifyContent: "center" },
  focused: { backgroundColor: colors.accentWash },
}));

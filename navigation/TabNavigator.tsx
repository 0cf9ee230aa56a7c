import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { StyleSheet, View } from "react-native";

import { Today } from "@/screens/Today";
import { useQuickLog } from "@/store/quickLog";
import type { TabRoutes } from "@/types/routes";

import { screenLayout } from "./covering";
import { laterScreen } from "./laterScreen";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator<TabRoutes>();

const History = laterScreen("History");
const Insights = laterScreen("Insights");
const QuickLog = laterScreen("QuickLog");

const drawTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

/** The sheet lies over the tabs but under the stack, so its entry survives a look at another screen. */
export const TabNavigator = () => {
  const isCovered = useQuickLog(({ isOpen }) => isOpen);
  return (
    <>
      <View style={StyleSheet.absoluteFill} aria-hidden={isCovered} collapsable={false}>
        <Tabs.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={screenLayout}
          tabBar={drawTabBar}
        >
          <Tabs.Screen name="Today" component={Today} />
          <Tabs.Screen name="History" component={History} />
          <Tabs.Screen name="Insights" component={Insights} />
        </Tabs.Navigator>
      </View>
      <QuickLog />
    </>
  );
};

import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";

import type { TabRoutes } from "@/types/routes";

/** From one tab to another. Going through the stack would draw the navigators twice. */
export const useTabNavigation = () => useNavigation<BottomTabNavigationProp<TabRoutes>>();

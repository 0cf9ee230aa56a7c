import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { About } from "@/screens/About";
import { Lists } from "@/screens/Lists";
import { Settings } from "@/screens/Settings";
import type { SettingsRoutes } from "@/types/routes";

import { screenLayout } from "./covering";
import { useStackOptions } from "./useStackOptions";

const Stack = createNativeStackNavigator<SettingsRoutes>();

export const SettingsStack = () => (
  <Stack.Navigator screenOptions={useStackOptions()} screenLayout={screenLayout}>
    <Stack.Screen name="Overview" getComponent={() => Settings} />
    <Stack.Screen name="Lists" getComponent={() => Lists} />
    <Stack.Screen name="About" getComponent={() => About} />
  </Stack.Navigator>
);

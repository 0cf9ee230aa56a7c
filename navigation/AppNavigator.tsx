import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";

import { usePreferences } from "@/store/preferences";
import { useLook } from "@/theme/look";
import type { StackRoutes } from "@/types/routes";

import { screenLayout } from "./covering";
import { laterScreen } from "./laterScreen";
import { linking } from "./linking";
import { TabNavigator } from "./TabNavigator";
import { useStackOptions } from "./useStackOptions";

const Stack = createNativeStackNavigator<StackRoutes>();

const Onboarding = laterScreen("Onboarding");
const AttackDetail = laterScreen("Attack");
const Periods = laterScreen("Periods");
const PeriodDetail = laterScreen("Period");
const Reports = laterScreen("Reports");
const SettingsStack = laterScreen("Settings");

export const AppNavigator = () => {
  const { colors, scheme } = useLook();
  const options = useStackOptions();
  const onboarded = usePreferences((preferences) => preferences.onboarded);
  const tracksCycle = usePreferences(({ cycleTracking }) => cycleTracking);

  const theme = useMemo(
    (): Theme => ({
      ...DefaultTheme,
      dark: scheme === "dark",
      colors: {
        ...DefaultTheme.colors,
        background: colors.page,
        card: colors.page,
        border: colors.line,
      },
    }),
    [colors, scheme],
  );

  if (!onboarded) return <Onboarding />;
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={options} screenLayout={screenLayout}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Attack" component={AttackDetail} />
        <Stack.Screen name="Reports" component={Reports} />
        <Stack.Screen name="Settings" component={SettingsStack} />
        {tracksCycle && (
          <>
            <Stack.Screen name="Periods" component={Periods} />
            <Stack.Screen name="Period" component={PeriodDetail} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";

import { AttackDetail } from "@/screens/AttackDetail";
import { Onboarding } from "@/screens/Onboarding";
import { Periods } from "@/screens/Periods";
import { PeriodDetail } from "@/screens/Periods/PeriodDetail";
import { Reports } from "@/screens/Reports";
import { usePreferences } from "@/store/preferences";
import { useLook } from "@/theme/look";
import type { StackRoutes } from "@/types/routes";

import { linking } from "./linking";
import { SettingsStack } from "./SettingsStack";
import { TabNavigator } from "./TabNavigator";
import { useStackOptions } from "./useStackOptions";

const Stack = createNativeStackNavigator<StackRoutes>();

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
      <Stack.Navigator screenOptions={options}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Attack" getComponent={() => AttackDetail} />
        <Stack.Screen name="Reports" getComponent={() => Reports} />
        <Stack.Screen name="Settings" getComponent={() => SettingsStack} />
        {tracksCycle && (
          <>
            <Stack.Screen name="Periods" getComponent={() => Periods} />
            <Stack.Screen name="Period" getComponent={() => PeriodDetail} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

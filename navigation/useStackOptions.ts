import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";

import { useLook } from "@/theme/look";

import { PRESENTATION } from "./covering";

export const useStackOptions = (): NativeStackNavigationOptions => ({
  headerShown: false,
  presentation: PRESENTATION,
  animation: useLook().isStill ? "none" : "default",
  // A swipe back from anywhere would fight the severity slider.
  fullScreenGestureEnabled: false,
});

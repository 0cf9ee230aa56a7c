import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";

import { useLook } from "@/theme/look";

export const useStackOptions = (): NativeStackNavigationOptions => ({
  headerShown: false,
  animation: useLook().isStill ? "none" : "default",
  // A swipe back from anywhere would fight the severity slider.
  fullScreenGestureEnabled: false,
});

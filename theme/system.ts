import { Appearance, useWindowDimensions, type ViewStyle } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";

/** Without them, nothing is drawn until the window has been measured. */
export const FIRST_WINDOW_METRICS = initialWindowMetrics;

/** Laid out, but neither seen nor touched. */
export const UNSEEN: ViewStyle = { opacity: 0, pointerEvents: "none" };

export const useSystemTextScale = () => useWindowDimensions().fontScale;

/** Darkens what the system draws: keyboards, pickers and the share sheet. */
export const darkenSystemParts = (isForced: boolean) =>
  Appearance.setColorScheme(isForced ? "dark" : "unspecified");

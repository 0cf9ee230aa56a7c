import { Appearance, useWindowDimensions, type ViewStyle } from "react-native";

/** Laid out, but neither seen nor touched. */
export const UNSEEN: ViewStyle = { opacity: 0, pointerEvents: "none" };

export const useSystemTextScale = () => useWindowDimensions().fontScale;

/** Darkens what the system draws: keyboards, pickers and the share sheet. */
export const darkenSystemParts = (isForced: boolean) =>
  Appearance.setColorScheme(isForced ? "dark" : "unspecified");

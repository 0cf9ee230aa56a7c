import { Appearance, useWindowDimensions } from "react-native";

export const useSystemTextScale = () => useWindowDimensions().fontScale;

/** Darkens what the system draws: keyboards, pickers and the share sheet. */
export const darkenSystemParts = (isForced: boolean) =>
  Appearance.setColorScheme(isForced ? "dark" : "unspecified");

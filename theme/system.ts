import { Appearance, useWindowDimensions, type Role, type ViewStyle } from "react-native";

/** Laid out, but neither seen nor touched. */
export const UNSEEN: ViewStyle = { opacity: 0, pointerEvents: "none" };

/** As in React Navigation's own bar, where the role "tab" was found not to work on iOS. */
export const TAB_ROLE: Role = "button";

export const useSystemTextScale = () => useWindowDimensions().fontScale;

/** Darkens what the system draws: keyboards, pickers and the share sheet. */
export const darkenSystemParts = (isForced: boolean) =>
  Appearance.setColorScheme(isForced ? "dark" : "unspecified");

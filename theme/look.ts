import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";

import { NIGHT_PALETTE, type Palette } from "./palettes";

export type Look = {
  colors: Palette;
  scheme: "light" | "dark";
  textScale: number;
  isCalm: boolean;
  /** No animation: Calm Mode, or the system's Reduce Motion. */
  isStill: boolean;
};

export const TARGET_SIZE = 48;
export const CONTENT_WIDTH = 560;
/** From this scale on, rows give up their icon tiles and stack their parts. */
export const LARGE_TEXT_SCALE = 1.5;

export const LookContext = createContext<Look>({
  colors: NIGHT_PALETTE,
  scheme: "dark",
  textScale: 1,
  isCalm: false,
  isStill: false,
});

export const useLook = () => useContext(LookContext);

/** Makes a hook for a style sheet, which is built once for each look and shared by all its users. */
export const themedStyles = <Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (colors: Palette, look: Look) => Sheet,
) => {
  const sheets = new WeakMap<Look, Sheet>();
  const sheetFor = (look: Look) => {
    if (!sheets.has(look)) sheets.set(look, StyleSheet.create(build(look.colors, look)));
    return sheets.get(look)!;
  };
  return function useSheet() {
    return sheetFor(useLook());
  };
};

import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { useEffect, useLayoutEffect, useMemo, type ReactNode } from "react";
import { useColorScheme } from "react-native";

import { usePreferences } from "@/store/preferences";

import { LookContext, type Look } from "./look";
import { CALM_PALETTE, DAY_PALETTE, NIGHT_PALETTE } from "./palettes";
import { followReduceMotion, useReduceMotion } from "./reduceMotion";
import { darkenSystemParts, useSystemTextScale } from "./system";
import { CALM_TEXT_SCALE } from "./typeScale";

type Props = { children: ReactNode };

export const LookProvider = ({ children }: Props) => {
  const isCalm = usePreferences(({ calmMode }) => calmMode);
  const isDark = useColorScheme() === "dark" || isCalm;
  const systemScale = useSystemTextScale();
  const isStill = useReduceMotion() || isCalm;

  useEffect(() => followReduceMotion(), []);
  useLayoutEffect(() => darkenSystemParts(isCalm), [isCalm]);

  const look = useMemo(
    (): Look => ({
      colors: isCalm ? CALM_PALETTE : isDark ? NIGHT_PALETTE : DAY_PALETTE,
      scheme: isDark ? "dark" : "light",
      textScale: systemScale * (isCalm ? CALM_TEXT_SCALE : 1),
      isCalm,
      isStill,
    }),
    [isCalm, isDark, isStill, systemScale],
  );

  const barContent = isDark ? "light" : "dark";
  return (
    <LookContext value={look}>
      <StatusBar style={barContent} />
      <NavigationBar style={barContent} />
      {children}
    </LookContext>
  );
};

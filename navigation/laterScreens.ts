import { AttackDetail } from "@/screens/AttackDetail";
import { History } from "@/screens/History";
import { Insights } from "@/screens/Insights";
import { Onboarding } from "@/screens/Onboarding";
import { Periods } from "@/screens/Periods";
import { PeriodDetail } from "@/screens/Periods/PeriodDetail";
import { QuickLog } from "@/screens/QuickLog";
import { Reports } from "@/screens/Reports";

import { SettingsStack } from "./SettingsStack";

/** Every screen but Today. Each is behind a function, so that its code runs only when it is shown. */
export const LATER_SCREENS = {
  Onboarding: () => Onboarding,
  QuickLog: () => QuickLog,
  History: () => History,
  Insights: () => Insights,
  Attack: () => AttackDetail,
  Periods: () => Periods,
  Period: () => PeriodDetail,
  Reports: () => Reports,
  Settings: () => SettingsStack,
};

export type LaterScreens = typeof LATER_SCREENS;

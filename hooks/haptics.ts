import { ImpactFeedbackStyle, impactAsync, selectionAsync } from "expo-haptics";

import { usePreferences } from "@/store/preferences";

const unlessCalm = (vibrate: () => Promise<void>) => () => {
  if (!usePreferences.getState().calmMode) vibrate().catch(() => undefined);
};

export const feelStep = unlessCalm(() => selectionAsync());
export const feelSaved = unlessCalm(() => impactAsync(ImpactFeedbackStyle.Soft));

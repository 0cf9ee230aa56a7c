import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

/** The system's setting. */
export const useReduceMotion = create(() => false);

const note = (isReduced: boolean) => useReduceMotion.setState(isReduced);

/** Awaited before the first drawing, so that not even the quickest tap is animated. */
export const readReduceMotion = () => AccessibilityInfo.isReduceMotionEnabled().then(note);

/** Returns how to stop. */
export const followReduceMotion = () => {
  const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", note);
  return () => subscription.remove();
};

import { useEffect } from "react";
import { BackHandler } from "react-native";

/** While `onBack` is given, Android's back button calls it and does nothing else. */
export const useHardwareBack = (onBack: (() => void) | undefined) =>
  useEffect(() => {
    if (!onBack) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** VoiceOver has no live regions, so text with the alert role must also be announced. */
export const useAnnouncement = (text: string | undefined) =>
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

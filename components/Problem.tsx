import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { Words } from "./Words";

type Props = { message: string | undefined };

/** An error, beside what it is about. VoiceOver has no live regions, so it is also announced. */
export const Problem = ({ message }: Props) => {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return message ? (
    <Words type="small" tone="caution" role="alert">
      {message}
    </Words>
  ) : null;
};

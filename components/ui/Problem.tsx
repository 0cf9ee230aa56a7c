import { View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useReveal } from "@/hooks/useReveal";

import { AppText } from "./AppText";

const Message = ({ text }: { text: string }) => {
  const view = useReveal(text);
  useAnnouncement(text);
  return (
    <View ref={view} collapsable={false}>
      <AppText type="small" tone="caution" role="alert">
        {text}
      </AppText>
    </View>
  );
};

type Props = { message: string | undefined };

/** An error, beside what it is about. It brings itself into view. */
export const Problem = ({ message }: Props) => (message ? <Message text={message} /> : null);

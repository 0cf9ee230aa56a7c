import { createContext, useContext, useEffect, useEffectEvent, useRef } from "react";
import { View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";

import { AppText } from "./AppText";

type ProblemView = { reveal(view: View): void; saveAttempts?: number };

/** Given by the page that a fault scrolls in. */
export const ProblemViewContext = createContext<ProblemView | null>(null);

const Message = ({ text }: { text: string }) => {
  const page = useContext(ProblemViewContext);
  const view = useRef<View>(null);
  const reveal = useEffectEvent(() => view.current && page?.reveal(view.current));
  useEffect(() => void reveal(), [text, page?.saveAttempts]);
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

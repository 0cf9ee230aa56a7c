import { createContext, useContext, useEffect, useEffectEvent, useRef } from "react";
import type { View } from "react-native";

type Scroller = { reveal(view: View): void; saveAttempts?: number };

/** Given by the page that scrolls. */
export const RevealContext = createContext<Scroller | null>(null);

/** A ref for a view that is scrolled into sight with each new `message`, and each refused save. */
export const useReveal = (message: string | null) => {
  const page = useContext(RevealContext);
  const view = useRef<View>(null);
  const reveal = useEffectEvent(() => view.current && page?.reveal(view.current));
  useEffect(() => void (message && reveal()), [message, page?.saveAttempts]);
  return view;
};

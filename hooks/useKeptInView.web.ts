import { useRef } from "react";

import type * as Phone from "./useKeptInView";

/** The margin above leaves room for the field that a fault is about. */
const reveal = (view: unknown) => {
  const element = view as HTMLElement;
  element.style.scrollMargin = "96px 0 16px";
  element.scrollIntoView({ block: "nearest" });
};

/** A browser keeps the focused input in view itself. */
export const useKeptInView: typeof Phone.useKeptInView = () => {
  const scroller = useRef(null);
  return { scroller, scrollProps: {}, reveal };
};

import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";

import type * as Phone from "./covering";

/** Under any other kind, a screen gets `display: none` and is laid out from nothing on the way back. */
export const PRESENTATION: typeof Phone.PRESENTATION = "transparentModal";

const FILL = { display: "flex", flexDirection: "column", flex: 1, contain: "strict" } as const;

/** A covered screen keeps its layout, but is not painted and cannot take the keyboard's focus. */
const Coverable = ({ children }: { children: ReactNode }) => (
  <div style={{ ...FILL, contentVisibility: useIsFocused() ? "visible" : "hidden" }}>
    {children}
  </div>
);

export const screenLayout: typeof Phone.screenLayout = ({ children }) => (
  <Coverable>{children}</Coverable>
);

import { useDeferredValue, type ReactNode } from "react";

type Props = { children: ReactNode };

/** Draws and redraws its children just after the rest, so that a tap need not wait for them. */
export const Deferred = ({ children }: Props) => useDeferredValue(children, null);

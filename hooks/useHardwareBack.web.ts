import { useEffect } from "react";

import type * as Phone from "./useHardwareBack";

const handlers: (() => void)[] = [];
// As on Android, the latest handler alone is called.
document.addEventListener("keydown", ({ key }) => key === "Escape" && handlers.at(-1)?.());

/** In a browser, Escape stands for the back button. */
export const useHardwareBack: typeof Phone.useHardwareBack = (onBack) =>
  useEffect(() => {
    if (!onBack) return;
    handlers.push(onBack);
    return () => void handlers.splice(handlers.lastIndexOf(onBack), 1);
  }, [onBack]);

import type * as Phone from "./system";

const BROWSER_DEFAULT_SIZE = 16;
const textScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_SIZE;

/** A browser keeps the page clear of notches by itself. */
export const FIRST_WINDOW_METRICS: typeof Phone.FIRST_WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: innerWidth, height: innerHeight },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

/** A transparent element would still take the keyboard's focus. */
export const UNSEEN = { visibility: "hidden" } as typeof Phone.UNSEEN;

export const useSystemTextScale: typeof Phone.useSystemTextScale = () => textScale;

export const darkenSystemParts: typeof Phone.darkenSystemParts = (isForced) => {
  document.documentElement.style.colorScheme = isForced ? "dark" : "light dark";
};

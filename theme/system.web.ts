import type * as Phone from "./system";

const BROWSER_DEFAULT_SIZE = 16;
const textScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_SIZE;

export const useSystemTextScale: typeof Phone.useSystemTextScale = () => textScale;

export const darkenSystemParts: typeof Phone.darkenSystemParts = (isForced) => {
  document.documentElement.style.colorScheme = isForced ? "dark" : "light dark";
};

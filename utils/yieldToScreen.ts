/** Lets the screen draw and answer taps in the middle of long work. */
export const yieldToScreen = (ms = 0) => new Promise<void>((resolve) => setTimeout(resolve, ms));

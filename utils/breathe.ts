/** Lets the screen draw and answer taps in the middle of long work. */
export const breathe = () => new Promise<void>((resolve) => setTimeout(resolve, 0));

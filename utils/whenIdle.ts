/** Runs after the frames and taps that are waiting. Safari has no idle callbacks. */
export const whenIdle = (work: () => void) =>
  void (globalThis.requestIdleCallback ?? setTimeout)(work);

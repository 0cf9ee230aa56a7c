import { yieldToScreen } from "@/utils/yieldToScreen";

export type Cancel = () => void;

/** Time and chance, handed in so that tests and the simulation can run them. */
export type Timers = {
  after(ms: number, action: () => void): Cancel;
  random(): number;
  /** Lets the screen draw and answer taps. */
  yieldToScreen(ms?: number): Promise<void>;
};

export const deviceTimers: Timers = {
  after: (ms, action) => {
    const timer = setTimeout(action, ms);
    return () => clearTimeout(timer);
  },
  random: Math.random,
  yieldToScreen,
};

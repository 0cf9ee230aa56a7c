import { AppState } from "react-native";
import { create } from "zustand";

import { MINUTE_MS, dayOf, timestampAt } from "../domain/days";

export const currentTime = () => timestampAt(Date.now());

const useClock = create(() => ({ now: currentTime() }));

/** The present minute. */
export const useNow = () => useClock(({ now }) => now);
export const useToday = () => useClock(({ now }) => dayOf(now));

export const tick = () => useClock.setState({ now: currentTime() });

/** Ticks on each minute, and on return to the front, since timers rest in the background. */
export const startClock = () => {
  let timer: ReturnType<typeof setTimeout>;
  const restart = () => {
    clearTimeout(timer);
    tick();
    timer = setTimeout(restart, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  restart();
  const subscription = AppState.addEventListener("change", restart);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
};

import { AppState } from "react-native";
import { create } from "zustand";

import { DAY_MS, MINUTE_MS, dayOf, timestampAt } from "@/domain/days";

export const currentTime = () => timestampAt(Date.now());

const useClock = create(() => ({ now: currentTime() }));

/** The present minute. */
export const useNow = () => useClock(({ now }) => now);
export const useToday = () => useClock(({ now }) => dayOf(now));

export const tick = () => useClock.setState({ now: currentTime() });

/** As after a flight west, or when a wrong clock is put right. */
export const onDateGoingBack = (listener: () => void) =>
  useClock.subscribe(({ now }, last) => dayOf(now) < dayOf(last.now) && listener());

/**
 * Hermes notices a new time zone only when its cache of 32 offsets misses, so after a flight it
 * would keep the old one for weeks. Asking about more far-off dates than that refills the cache.
 */
const rereadZone = () => {
  for (let step = 1; step <= 40; step++)
    new Date(Date.now() + step * 40 * DAY_MS).getTimezoneOffset();
};

/** Ticks on each minute, and on return to the front, since timers rest in the background. */
export const startClock = () => {
  let timer: ReturnType<typeof setTimeout>;
  const restart = () => {
    clearTimeout(timer);
    rereadZone();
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

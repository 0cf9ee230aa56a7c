import { useCalendars } from "expo-localization";

/** `firstWeekday` counts from Sunday as 0. */
export const useDeviceCalendar = () => {
  const [{ uses24hourClock, firstWeekday }] = useCalendars();
  return { uses24Hours: uses24hourClock ?? true, firstWeekday: (firstWeekday ?? 2) - 1 };
};

import type * as Phone from "./useDeviceCalendar";

// On the web, expo-localization gives null for both values.
const locale = new Intl.Locale(navigator.language) as Intl.Locale & {
  getWeekInfo?(): { firstDay: number };
};
const calendar = {
  uses24Hours: !new Intl.DateTimeFormat(locale, { hour: "numeric" }).resolvedOptions().hour12,
  firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7,
};

export const useDeviceCalendar: typeof Phone.useDeviceCalendar = () => calendar;

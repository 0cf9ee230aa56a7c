import type { NavigatorScreenParams } from "@react-navigation/native";

export type TabRoutes = {
  Today: undefined;
  /** New params turn the calendar to their `date`, or without one to today. */
  History: { date?: string } | undefined;
  Insights: undefined;
};

export type SettingsRoutes = { Overview: undefined; Lists: undefined; About: undefined };

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** A stored attack by `id`, or a new one with its first values. */
  Attack: { id?: string; startAt?: string; severity?: string } | undefined;
  Periods: undefined;
  Period: { id: string };
  Reports: undefined;
  Settings: NavigatorScreenParams<SettingsRoutes> | undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how the library learns the routes
    interface RootParamList extends StackRoutes {}
  }
}

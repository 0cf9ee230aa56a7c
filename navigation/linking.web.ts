import type * as Phone from "./linking";
import paths from "./paths.json";

const { Today, History, Insights, Overview, Lists, About, ...onStack } = paths;

export const linking: typeof Phone.linking = {
  prefixes: [],
  config: {
    initialRouteName: "Tabs",
    screens: {
      Tabs: { screens: { Today, History, Insights } },
      Settings: { screens: { Overview, Lists, About } },
      ...onStack,
    },
  },
};

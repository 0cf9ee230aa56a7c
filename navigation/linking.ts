import type { LinkingOptions } from "@react-navigation/native";

import type { StackRoutes } from "@/types/routes";

/** On a phone nothing outside the app can open its screens. */
export const linking: LinkingOptions<StackRoutes> | undefined = undefined;

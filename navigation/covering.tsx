import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

// A phone keeps the layout of a screen that another covers, so it needs only the defaults.

export const PRESENTATION: NativeStackNavigationOptions["presentation"] = "card";

export const screenLayout = ({ children }: { children: ReactElement }) => children;

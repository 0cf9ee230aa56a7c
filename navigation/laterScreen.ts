import { createElement, type ComponentType } from "react";

import type { LaterScreens } from "./laterScreens";
import { useLaterScreens } from "./useLaterScreens";

/** Stands for a screen whose code the launch does not wait for. Call it outside a render. */
export const laterScreen = (name: keyof LaterScreens) =>
  function LaterScreen(props: object) {
    const screens = useLaterScreens();
    return screens && createElement(screens[name]() as ComponentType, props);
  };

import { create } from "zustand";

import type { LaterScreens } from "./laterScreens";
import type * as Phone from "./useLaterScreens";

const useLoaded = create<LaterScreens | null>(() => null);

// A browser parses a whole script before it runs any of it, so these screens are in a second one.
void import("./laterScreens").then(({ LATER_SCREENS }) => useLoaded.setState(LATER_SCREENS, true));

export const useLaterScreens: typeof Phone.useLaterScreens = () => useLoaded();

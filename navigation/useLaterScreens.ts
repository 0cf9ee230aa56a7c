import { LATER_SCREENS, type LaterScreens } from "./laterScreens";

/** Null while their code is on its way, which happens only in a browser. */
export const useLaterScreens = (): LaterScreens | null => LATER_SCREENS;

import { useEffect, useState } from "react";
import { create } from "zustand";

import type { LaterScreens } from "./laterScreens";
import type * as Phone from "./useLaterScreens";

const useLoaded = create<LaterScreens | null>(() => null);

/** A browser parses a whole script before it runs any of it, so these screens are in a second one. */
const download = () =>
  import("./laterScreens").then(({ LATER_SCREENS }) => useLoaded.setState(LATER_SCREENS, true));

// A screen that waits for the script asks again, and shows any failure.
void download().catch(() => undefined);

export const useLaterScreens: typeof Phone.useLaterScreens = () => {
  const screens = useLoaded();
  const [failure, setFailure] = useState<unknown>();
  useEffect(() => {
    if (!screens) download().catch(setFailure);
  }, [screens]);
  if (failure) throw failure;
  return screens;
};

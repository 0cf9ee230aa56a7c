import { WithSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import { useDeferredValue } from "react";

import type { BarsProps } from "./BarCanvas";

const CANVAS_KIT = { locateFile: (file: string) => `/${file}` };
const loadCanvas = () => import("./BarCanvas");

/** The chart engine is 8 MB, so it is fetched only here, and the figures do not wait for it. */
export const Bars = (props: BarsProps) => {
  const deferred = useDeferredValue<BarsProps | null>(props, null);
  return (
    deferred && (
      <WithSkiaWeb opts={CANVAS_KIT} getComponent={loadCanvas} componentProps={deferred} />
    )
  );
};

import { WithSkiaWeb } from "@shopify/react-native-skia/lib/module/web";

import type { BarsProps } from "./BarCanvas";

const CANVAS_KIT = { locateFile: (file: string) => `/${file}` };
const loadCanvas = () => import("./BarCanvas");

/** The chart engine is 8 MB, so it is fetched only when a chart is shown. */
export const Bars = (props: BarsProps) => (
  <WithSkiaWeb opts={CANVAS_KIT} getComponent={loadCanvas} componentProps={props} />
);

// It sets a global that Skia's views need. Skia imports it as a value, which the build drops as unused.
import "@shopify/react-native-skia/lib/module/specs/NativeSkiaModule";
import { WithSkiaWeb } from "@shopify/react-native-skia/lib/module/web";

import { BarCanvas, type BarsProps } from "./BarCanvas";

const CANVAS_KIT = { locateFile: (file: string) => `/${file}` };
// Skia's modules need the engine when they run, which is when BarCanvas is first used.
const loadCanvas = async () => ({ default: BarCanvas });

/** The chart engine is 8 MB, so it is fetched only when a chart is shown. */
export const Bars = (props: BarsProps) => (
  <WithSkiaWeb opts={CANVAS_KIT} getComponent={loadCanvas} componentProps={props} />
);

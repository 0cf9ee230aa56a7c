import type { SeverityBand } from "./attacks";

/** Diameters in points. Size carries the band as well as colour does. */
export const DOT_SIZES: Record<SeverityBand, number> = { light: 5, medium: 8, strong: 12 };

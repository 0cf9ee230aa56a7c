import { Markup } from "./html";

/** Black on white, with no fixed page size, so that it prints on A4 and Letter alike. */
export const STYLES = new Markup(`
  @page { margin: 14mm; }
  body { margin: 0; color: #000; background: #fff; font: 10pt/1.35 -apple-system, "Helvetica Neue", Arial, sans-serif; overflow-wrap: anywhere; }
  h1 { font-size: 18pt; margin: 0; }
  h2 { font-size: 12.5pt; margin: 0; padding: 12pt 0 2pt; }
  p { margin: 4pt 0 0; }
  .block { break-inside: avoid; }
  .small, .part, .blank { font-size: 8.5pt; }
  .part { white-space: nowrap; }
  .blank { font-style: italic; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 2.5pt 4pt 2.5pt 0; text-align: left; }
  th { font-size: 8.5pt; border-bottom: 1pt solid #000; vertical-align: bottom; }
  td { border-bottom: 0.5pt solid #000; vertical-align: baseline; }
  .summary td { font-size: 15pt; }
  .answer { margin: 8pt 1pt 0 0; padding: 7pt 9pt; border: 1pt solid #000; }
  .answer b { font-size: 12.5pt; }
  .months th { padding-right: 10pt; }
  .months th:first-child { width: 28%; }
  .months td:nth-child(2):not(.blank), .months td:nth-child(3) { font-weight: bold; }
  .medication th:first-child { width: 29%; }
  .phases th:first-child { width: 24%; }
  .phases th:last-child { width: 42%; }
  svg { display: block; width: 100%; font-size: 11px; }
  .lines, .cuts, .periods, .window { fill: none; stroke: #000; }
  .lines { stroke-width: 0.4; }
  .periods { fill: #fff; }
  .window { stroke-width: 1.2; stroke-dasharray: 4 3; }
  .attack { padding: 3pt 0 3pt 12pt; border-bottom: 0.5pt solid #000; font-size: 9pt; }
  .headline { display: grid; grid-template-columns: 25fr 45fr 14fr 16fr; margin-left: -12pt; }
  .notes { white-space: pre-wrap; }
`);

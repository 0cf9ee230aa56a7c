import { Markup } from "./html";

/** Black on white, with no fixed page size, so that it prints on A4 and Letter alike. */
export const STYLES = new Markup(`
  @page { margin: 14mm; }
  body { margin: 0; color: #000; background: #fff; font: 10pt/1.35 -apple-system, "Helvetica Neue", Arial, sans-serif; }
  h1 { font-size: 18pt; margin: 0; }
  h2 { font-size: 12.5pt; margin: 16pt 0 4pt; break-after: avoid; }
  h3 { font-size: 10pt; margin: 10pt 0 0; break-after: avoid; }
  p { margin: 4pt 0; }
  .small { font-size: 8.5pt; }
  .part { font-size: 8.5pt; white-space: nowrap; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  thead { display: table-header-group; break-after: avoid; }
  tbody, tr { break-inside: avoid; }
  tbody { border-bottom: 0.5pt solid #000; }
  th { font-size: 8.5pt; border-bottom: 1pt solid #000; vertical-align: bottom; }
  th, td { padding: 3pt 6pt 3pt 0; text-align: left; overflow-wrap: anywhere; }
  td { vertical-align: top; }
  .summary td { font-size: 15pt; }
  .months th:first-child { width: 28%; }
  .months td:nth-child(2), .months td:nth-child(3) { font-weight: bold; }
  .attacks td { font-size: 9pt; }
  .attacks th:nth-child(1), .attacks th:nth-child(2) { width: 14%; }
  .attacks th:nth-child(3) { width: 12%; }
  .attacks th:nth-child(4) { width: 9%; }
  .medication th:first-child, .phases th:last-child { width: 42%; }
  .notes { white-space: pre-wrap; padding-left: 12pt; }
`);

import escapeHtml from "escape-html";

import { batches } from "@/utils/batches";

export class Markup {
  constructor(readonly text: string) {}
}

export type Content = Markup | string | number | null | false | readonly Content[];

/** A year of months, and well under a page. */
const ROWS_PER_TABLE = 13;

const render = (content: Content | undefined): string => {
  if (content instanceof Markup) return content.text;
  if (Array.isArray(content)) return content.map(render).join("");
  return content || content === 0 ? escapeHtml(String(content)) : "";
};

/** A template in which everything but other markup is escaped, so the user's text stays text. */
export const markup = (parts: TemplateStringsArray, ...contents: Content[]) =>
  new Markup(parts.map((part, index) => part + render(contents[index])).join(""));

export const row = (cells: readonly Content[]) =>
  markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`;

/** WebKit repeats no headings on a new page, so many rows become several tables that each have them. */
export const tables = (name: string, headings: readonly Content[], rows: readonly Content[]) =>
  batches(rows, ROWS_PER_TABLE).map(
    (some) => markup`<table class="${name}">
      <thead><tr>${headings.map((heading) => markup`<th>${heading}</th>`)}</tr></thead>
      <tbody>${some}</tbody>
    </table>`,
  );

export const note = (content: Content) => markup`<p class="small">${content}</p>`;

/**
 * Pages break only between blocks, which is the one kind of break that WebKit obeys. The heading
 * is kept with the first block, and the footnote with the last.
 */
export const section = (title: string, blocks: readonly Content[], footnote: Content = null) =>
  blocks.map(
    (block, index) => markup`<div class="block">
      ${index === 0 && markup`<h2>${title}</h2>`}
      ${block}
      ${index === blocks.length - 1 && footnote && note(footnote)}
    </div>`,
  );

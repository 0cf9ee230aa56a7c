import escapeHtml from "escape-html";

export class Markup {
  constructor(readonly text: string) {}
}

export type Content = Markup | string | number | null | false | readonly Content[];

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

/** Each group of rows is kept on one page. */
export const table = (name: string, headings: readonly string[], groups: readonly Content[]) =>
  markup`<table class="${name}">
    <thead><tr>${headings.map((heading) => markup`<th>${heading}</th>`)}</tr></thead>
    ${groups.map((group) => markup`<tbody>${group}</tbody>`)}
  </table>`;

/** Markup that is safe to insert into a page. `html` escapes every other value. */
export class SafeHtml {
  constructor(readonly markup: string) {}
}

/** False and null render nothing, so that a template can hold a condition. */
type HtmlValue = SafeHtml | string | false | null | readonly HtmlValue[];

const ENTITIES: Record<string, string> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "'": "&#39;",
};

function serializeValue(value: HtmlValue): string {
  if (value === false || value === null) return "";
  if (value instanceof SafeHtml) return value.markup;
  if (typeof value !== "string") return value.map(serializeValue).join("");
  return value.replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** A template tag that escapes its values for element content and quoted attributes. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  return new SafeHtml(
    literals.map((literal, index) => literal + serializeValue(values[index] ?? null)).join(""),
  );
}

/** Keeps the line breaks of `text`, and stops right-to-left text from reordering its neighbours. */
export function renderUserText(text: string): SafeHtml {
  return html`<bdi>${text.trim()}</bdi>`;
}

export function hasText(text: string): boolean {
  return text.trim() !== "";
}

/** `colour` is an SVG attribute because a Content-Security-Policy blocks style attributes. */
export function renderSwatch(colour: string): SafeHtml {
  return html`<svg class="swatch" viewBox="0 0 20 20" aria-hidden="true">
    <circle cx="10" cy="10" r="9" fill="${colour}" />
  </svg>`;
}

/** Each line takes the direction of its own script, and a page may break between any two. */
export function renderParagraphs(text: string): SafeHtml[] {
  const lines = text.trim().split(/\r\n|\r|\n/);
  return lines.map((line) => html`<p class="paragraph" dir="auto">${line}</p>`);
}

const LONG_HEADING_LENGTH = 60;

/** The class "long" lets a stylesheet use smaller type for a heading of several lines. */
export function renderMainHeading(text: string): SafeHtml {
  const className = text.length > LONG_HEADING_LENGTH ? "long" : "";
  return html`<h1 class="${className}">${renderUserText(text)}</h1>`;
}

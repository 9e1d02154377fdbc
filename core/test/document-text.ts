const CHARACTERS_BY_ENTITY: Record<string, string> = {
  "&amp;": "&",
  "&lt;": "<",
  "&gt;": ">",
  "&quot;": '"',
  "&#39;": "'",
};

/** Returns what a reader sees of a document's HTML, with single spaces between elements. */
export function extractDocumentText(markup: string): string {
  return markup
    .replace(/<head>.*<\/head>|<[^>]*>/gs, " ")
    .replace(/&#?\w+;/g, (entity) => CHARACTERS_BY_ENTITY[entity] ?? entity)
    .replace(/\s+/g, " ")
    .trim();
}

/** Text that would add an element or leave an attribute if it were not escaped. */
export const MARKUP_TEXT = `"><script>alert('x')</script> & $t(shared.status.open) {{count}}`;

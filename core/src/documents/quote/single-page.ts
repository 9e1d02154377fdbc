import type { DocumentLocale } from "../document-locale";
import { html, type SafeHtml } from "../html";

/** As many rows as always leave room for the total. */
export const SINGLE_PAGE_ROW_COUNT = 3;

export function renderWatermark({ t }: DocumentLocale): SafeHtml {
  return html`<p class="watermark" aria-hidden="true">Layerworth</p>
    <footer class="muted watermark-notice">${t("documents.quote.watermark")}</footer>`;
}

function limitLines(selectors: string, lineCount: number): string {
  return `.quote :is(${selectors}) {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: ${lineCount};
  overflow: hidden;
}`;
}

/**
 * Every text above the total has a line limit, so the total is on the page for any input. The
 * warranty takes the remaining height; its overflow goes to hidden columns, so no line is cut in two.
 */
export const SINGLE_PAGE_RULES = `
.quote { position: relative; display: flex; flex-direction: column; height: 996px; overflow: hidden; }
.quote > * { flex: none; }
.quote .masthead { margin-bottom: 20px; padding-bottom: 16px; }
.quote .studio { text-align: left; }
${limitLines(".studio .name, .tax-id, .client .name, .items .name, .items .description", 1)}
${limitLines("h1, .wordmark, .client .details", 2)}
${limitLines(".studio .details", 4)}
${limitLines(".link", 5)}
.quote .items tr:not(:only-child) .description { display: none; }
.quote .warranty { flex: 1 1 0; min-height: 0; margin: 12px 0 4px; padding: 0; overflow: hidden; columns: 680px; column-fill: auto; }
.quote .qr { position: relative; z-index: 1; outline: 10px solid white; }
.quote .watermark {
  position: absolute;
  top: 330px;
  width: 100%;
  color: var(--accent);
  font-size: 116px;
  font-weight: 800;
  letter-spacing: -0.03em;
  text-align: center;
  white-space: nowrap;
  opacity: 0.12;
  transform: rotate(-24deg);
}
.quote .watermark-notice {
  margin-top: auto;
  padding-top: 8px;
  border-top: 1px solid var(--border);
  font-size: 11px;
  text-align: center;
}
`;

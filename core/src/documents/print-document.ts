import type { Language } from "../i18n/languages";
import { html, SafeHtml } from "./html";

/** In points. */
export const A4_PAGE = { width: 595, height: 842 } as const;
export const PAGE_MARGINS = { top: 42, right: 42, bottom: 48, left: 42 } as const;

export interface PrintDocument {
  title: string;
  fileName: string;
  language: Language;
  /** Has no script, style element or style attribute, so a strict CSP can show it. */
  bodyHtml: string;
  stylesheet: string;
}

/** Returns a self-contained page, for a renderer that turns HTML into a PDF. */
export function renderHtmlPage(printDocument: PrintDocument): string {
  const { language, title, stylesheet, bodyHtml } = printDocument;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="format-detection" content="telephone=no, date=no, address=no, email=no" />
        <title>${title}</title>
        ${new SafeHtml(`<style>${stylesheet}</style>`)}
      </head>
      <body>
        ${new SafeHtml(bodyHtml)}
      </body>
    </html>`.markup;
}

import { MAX_JOB_COUNT, type Order } from "../../orders/order";
import { formatOrderNumber } from "../../orders/order-number";
import type { BusinessProfile } from "../../workshop/business-profile";
import type { DocumentLocale } from "../document-locale";
import { buildPdfFileName } from "../file-name";
import { hasText, html, renderMainHeading, renderParagraphs, type SafeHtml } from "../html";
import { createPaymentRequest } from "../payment-request";
import type { PrintDocument } from "../print-document";
import { renderItemTable } from "./item-table";
import { renderClientAndDates, renderMasthead } from "./masthead";
import { renderPaymentCard } from "./payment-card";
import { calculateQuoteAmounts } from "./quote-amounts";
import { buildQuoteStylesheet } from "./quote-stylesheet";
import { renderWatermark, SINGLE_PAGE_ROW_COUNT } from "./single-page";
import { renderTotals } from "./totals";

/** A formatted total of more characters needs wider columns and smaller type. */
const LONG_AMOUNT_LENGTH = 11;

export interface QuoteSource {
  order: Order;
  profile: BusinessProfile;
  logoDataUrl: string | null;
  /** The YYYY-MM-DD day from which the quote is valid. */
  issueDate: string;
  /** The free tier's quote: watermarked, and shortened where needed to fit one page. */
  isWatermarked: boolean;
}

function renderWarranty(warrantyText: string, { t }: DocumentLocale): SafeHtml {
  return html`<section class="warranty">
    <h2 class="label">${t("documents.quote.warranty")}</h2>
    ${renderParagraphs(warrantyText)}
  </section>`;
}

/** The client's document. It never shows cost, markup, fees, profit or the order's notes. */
export async function buildQuote(
  source: QuoteSource,
  locale: DocumentLocale,
): Promise<PrintDocument> {
  const { order, profile, logoDataUrl, issueDate, isWatermarked } = source;
  const { currency } = order.pricingSettings;
  const title = `${locale.t("documents.quote.title")} #${formatOrderNumber(order.number)}`;
  const amounts = calculateQuoteAmounts(order);
  const maxRowCount = isWatermarked ? SINGLE_PAGE_ROW_COUNT : MAX_JOB_COUNT;
  const paymentRequest = createPaymentRequest(order, profile.paymentLinkUrl);
  const paymentCard = paymentRequest && (await renderPaymentCard(paymentRequest, currency, locale));
  const hasLongAmounts =
    locale.formatter.formatMoney(amounts.total, currency).length > LONG_AMOUNT_LENGTH;

  const body = html`<main class="document quote ${hasLongAmounts && "long-amounts"}">
    ${renderMasthead(profile, logoDataUrl, locale)}
    <p class="eyebrow">${title}</p>
    ${renderMainHeading(order.title)} ${renderClientAndDates(order, profile, issueDate, locale)}
    ${renderItemTable(order, amounts.jobAmounts, maxRowCount, locale)}
    <div class="settlement">${paymentCard} ${renderTotals(order, amounts, locale)}</div>
    ${hasText(profile.warrantyText) && renderWarranty(profile.warrantyText, locale)}
    ${isWatermarked && renderWatermark(locale)}
  </main>`;

  return {
    title,
    fileName: buildPdfFileName(title, order.clientName),
    language: locale.language,
    bodyHtml: body.markup,
    stylesheet: buildQuoteStylesheet(order.number, isWatermarked),
  };
}

import QRCode from "qrcode";

import type { DocumentLocale } from "../document-locale";
import { html, SafeHtml } from "../html";
import { type PaymentRequest, QR_ERROR_CORRECTION_LEVEL } from "../payment-request";

/** A longer link makes a denser code, which needs more room to stay readable. */
const LONG_LINK_LENGTH = 150;

export async function renderPaymentCard(
  request: PaymentRequest,
  currency: string,
  { t, formatter }: DocumentLocale,
): Promise<SafeHtml> {
  const qrSvg = await QRCode.toString(request.url, {
    type: "svg",
    errorCorrectionLevel: QR_ERROR_CORRECTION_LEVEL,
    // The card's padding is the quiet zone.
    margin: 0,
  });
  const title = t(request.isDeposit ? "documents.quote.payDeposit" : "documents.quote.payBalance");

  return html`<section class="payment ${request.url.length > LONG_LINK_LENGTH && "long-link"}">
    <header>
      <h2 class="label">${title}</h2>
      <p class="figure">${formatter.formatMoney(request.amount, currency)}</p>
    </header>
    <div class="payment-body">
      <div class="qr">${new SafeHtml(qrSvg)}</div>
      <div>
        <p class="muted description">${t("documents.quote.payHint")}</p>
        <p class="link"><a href="${request.url}">${request.url}</a></p>
      </div>
    </div>
  </section>`;
}

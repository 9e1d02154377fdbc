import { addDays } from "../../formatting/dates";
import type { Order } from "../../orders/order";
import type { BusinessProfile } from "../../workshop/business-profile";
import type { DocumentLocale } from "../document-locale";
import { hasText, html, renderUserText, type SafeHtml } from "../html";

function renderOptionalText(text: string, className: string): SafeHtml | false {
  return hasText(text) && html`<p class="${className}">${renderUserText(text)}</p>`;
}

/** Without a logo, the studio's name takes the logo's position. */
export function renderMasthead(
  profile: BusinessProfile,
  logoDataUrl: string | null,
  { t }: DocumentLocale,
): SafeHtml | false {
  const { name, address, contact, taxId } = profile;
  if (logoDataUrl === null && ![name, address, contact, taxId].some(hasText)) return false;

  const brand =
    logoDataUrl === null
      ? renderOptionalText(name, "wordmark")
      : html`<img class="logo" src="${logoDataUrl}" alt="" />`;
  return html`<header class="masthead">
    <div class="brand">${brand}</div>
    <div class="studio">
      ${logoDataUrl !== null && renderOptionalText(name, "name")}
      ${renderOptionalText(address, "muted details")}
      ${renderOptionalText(contact, "muted details")}
      ${
        hasText(taxId) &&
        html`<p class="muted tax-id">${t("documents.quote.taxId")}: ${renderUserText(taxId)}</p>`
      }
    </div>
  </header>`;
}

function renderTerm(label: string, value: string): SafeHtml {
  return html`<div class="term">
    <dt class="label">${label}</dt>
    <dd class="name figure">${value}</dd>
  </div>`;
}

export function renderClientAndDates(
  order: Order,
  profile: BusinessProfile,
  issueDate: string,
  { t, formatter }: DocumentLocale,
): SafeHtml {
  const expiryDate = addDays(issueDate, profile.quoteValidityDays);
  const leadTime =
    profile.leadTimeDays === 0
      ? t("documents.quote.sameDay")
      : t("documents.quote.days", { count: profile.leadTimeDays });

  return html`<dl class="terms">
    ${
      [order.clientName, order.clientContact].some(hasText) &&
      html`<div class="client">
        <dt class="label">${t("documents.quote.client")}</dt>
        <dd>
          ${renderOptionalText(order.clientName, "name")}
          ${renderOptionalText(order.clientContact, "muted details")}
        </dd>
      </div>`
    }
    ${renderTerm(t("documents.quote.date"), formatter.formatDate(issueDate))}
    ${renderTerm(t("documents.quote.validUntil"), formatter.formatDate(expiryDate))}
    ${renderTerm(t("documents.quote.leadTime"), leadTime)}
  </dl>`;
}

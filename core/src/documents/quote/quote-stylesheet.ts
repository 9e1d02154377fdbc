import { formatOrderNumber } from "../../orders/order-number";
import { BASE_STYLESHEET, PAGE_FOOTER_DECLARATIONS } from "../base-stylesheet";
import { SINGLE_PAGE_RULES } from "./single-page";

/** Item rows are flex boxes because WebKit breaks pages inside a table row. */
const LAYOUT_RULES = `
.quote .name { font-weight: 600; }
.quote .description { font-size: 12px; }

.quote .masthead {
  display: flex;
  gap: 32px;
  margin-bottom: 30px;
  padding-bottom: 20px;
  border-bottom: 2px solid var(--accent);
}
.quote .brand { flex: 1; }
.quote .logo { display: block; width: 260px; height: 84px; object-fit: contain; object-position: left; }
.quote .wordmark { font-size: 22px; font-weight: 700; line-height: 1.2; letter-spacing: -0.02em; }
.quote .studio { max-width: 340px; font-size: 12px; text-align: right; }
.quote .studio .name { font-size: 15px; }

.quote h1 { margin-top: 2px; font-size: 30px; line-height: 1.15; letter-spacing: -0.025em; }
.quote h1.long { font-size: 19px; line-height: 1.3; letter-spacing: -0.01em; }
.quote .terms {
  display: flex;
  justify-content: space-between;
  gap: 28px;
  margin-top: 20px;
  padding: 14px 18px;
  border-radius: 6px;
  background: var(--tint);
}
.quote .terms .label { margin-bottom: 3px; }
.quote .client { flex: 1; }
.quote .client .details { font-size: 12px; }
.quote .term { flex: none; }

.quote .items { width: 100%; margin-top: 18px; border-spacing: 0; table-layout: fixed; }
.quote .items thead { break-inside: avoid; }
.quote .items tr {
  display: flex;
  gap: 16px;
  padding: 11px 0;
  border-bottom: 1px solid var(--border);
  break-inside: avoid;
}
.quote .items thead tr { padding: 8px 0; border-bottom-color: var(--text); }
.quote .items :is(th, td) { display: block; flex: none; font-weight: inherit; text-align: right; }
.quote .items .item { flex: 1; min-width: 0; text-align: left; }
.quote .items .description { margin-top: 2px; }
.quote .items .quantity { min-width: 48px; }
.quote .items .unit-price { min-width: 104px; }
.quote .items .amount { min-width: 104px; font-weight: 600; }
.quote.long-amounts .items :is(.unit-price, .amount) { min-width: 144px; }
.quote.long-amounts .items .quantity { min-width: 64px; }
.quote .material { margin-right: 8px; }
.quote .swatch { width: 10px; height: 10px; margin-right: 5px; vertical-align: -1px; }
.quote .footnote { margin-top: 6px; font-size: 10px; text-align: right; }

.quote .settlement { display: flex; align-items: flex-end; gap: 32px; padding-top: 18px; break-inside: avoid; }
.quote .totals { flex: none; min-width: 300px; margin-left: auto; }
.quote .totals > div { display: flex; justify-content: space-between; align-items: baseline; gap: 20px; }
.quote .totals .row { padding: 2px 0; }
.quote .totals .row dt { color: var(--muted); }
.quote .total { margin: 8px 0; padding: 9px 0; border: solid var(--accent); border-width: 2px 0; }
.quote .total dt { font-size: 15px; font-weight: 700; }
.quote .total dd { color: var(--accent); font-size: 30px; font-weight: 700; line-height: 1.2; letter-spacing: -0.02em; }
.quote.long-amounts .total dd { font-size: 22px; }

.quote .payment { flex: 1; min-width: 0; padding: 12px 16px 16px; border: 1px solid var(--border); border-radius: 6px; }
.quote .payment header { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: baseline; gap: 0 12px; }
.quote .payment header p { font-size: 18px; font-weight: 700; }
.quote .payment-body { display: flex; align-items: center; gap: 16px; margin-top: 12px; }
.quote .qr { flex: none; width: 120px; height: 120px; }
.quote .qr svg { display: block; }
.quote .link { margin-top: 6px; font-size: 12px; word-break: break-all; }
.quote .link a { color: var(--accent); }
.quote .long-link .qr { width: 156px; height: 156px; }
.quote .long-link .link { font-size: 9px; }

.quote .warranty { padding-top: 28px; font-size: 12px; line-height: 1.55; }
.quote .warranty .label { margin-bottom: 4px; break-after: avoid; }
`;

export function buildQuoteStylesheet(orderNumber: number, isWatermarked: boolean): string {
  const footerRule = `@page {
  @bottom-left { content: "#${formatOrderNumber(orderNumber)}"; ${PAGE_FOOTER_DECLARATIONS} }
}`;
  return BASE_STYLESHEET + footerRule + LAYOUT_RULES + (isWatermarked ? SINGLE_PAGE_RULES : "");
}

import { convertToNumber, sumDecimals } from "../../money/decimal";
import type { Job } from "../../orders/job";
import type { Order } from "../../orders/order";
import { calculateUnitPrice } from "../../pricing/unit-price";
import type { DocumentLocale } from "../document-locale";
import { hasText, html, renderSwatch, renderUserText, type SafeHtml } from "../html";

function renderMaterials(job: Job): SafeHtml | false {
  const namedLines = job.materialLines.filter((line) => hasText(line.name));
  const materials = namedLines.map(
    (line) =>
      html`<span class="material">${renderSwatch(line.colour)}${renderUserText(line.name)}</span> `,
  );
  return materials.length > 0 && html`<p class="muted description">${materials}</p>`;
}

/** Names the work and parts that the price covers, without their hours or cost. */
function renderInclusions(job: Job, { t }: DocumentLocale): SafeHtml | false {
  const laborNames = job.laborLines
    .filter((line) => line.kind !== "other" && line.hours > 0)
    .map((line) => t(`shared.laborKind.${line.kind}`));
  const hardwareNames = job.hardwareLines.filter((line) => line.qty > 0).map((line) => line.name);
  const inclusions = [...new Set([...laborNames, ...hardwareNames])].map(
    (name, index) => html`${index > 0 && " · "}${renderUserText(name)}`,
  );
  return (
    inclusions.length > 0 &&
    html`<p class="muted description">${t("documents.quote.includes")}: ${inclusions}</p>`
  );
}

function renderRow(item: SafeHtml, quantity: string, unitPrice: string, amount: string): SafeHtml {
  return html`<tr>
    <td class="item">${item}</td>
    <td class="quantity figure">${quantity}</td>
    <td class="unit-price figure">${unitPrice}</td>
    <td class="amount figure">${amount}</td>
  </tr>`;
}

/** Jobs that do not fit into `maxRowCount` rows share the last row, so the amounts still add up. */
export function renderItemTable(
  order: Order,
  jobAmounts: readonly number[],
  maxRowCount: number,
  locale: DocumentLocale,
): SafeHtml {
  const { t, formatter } = locale;
  const { jobs, pricingSettings } = order;
  const formatMoney = (amount: number): string =>
    formatter.formatMoney(amount, pricingSettings.currency);
  const listedJobs = jobs.length > maxRowCount ? jobs.slice(0, maxRowCount - 1) : jobs;
  const items = listedJobs.map((job, index) => {
    const amount = jobAmounts[index] ?? 0;
    return {
      job,
      amount,
      unitPrice: calculateUnitPrice(amount, job.quantity, pricingSettings.currency),
    };
  });

  const rows = items.map(({ job, amount, unitPrice }, index) => {
    const defaultName =
      jobs.length === 1 ? order.title : t("documents.quote.unnamedItem", { number: index + 1 });
    return renderRow(
      html`<p class="name">${renderUserText(hasText(job.name) ? job.name : defaultName)}</p>
        ${renderMaterials(job)} ${renderInclusions(job, locale)}`,
      formatter.formatNumber(job.quantity),
      `${unitPrice.isExact ? "" : "≈ "}${formatMoney(unitPrice.amount)}`,
      formatMoney(amount),
    );
  });
  const furtherAmounts = jobAmounts.slice(listedJobs.length);
  if (furtherAmounts.length > 0) {
    const name = t("documents.quote.furtherItems", { itemCount: furtherAmounts.length });
    const amount = formatMoney(convertToNumber(sumDecimals(furtherAmounts)));
    rows.push(renderRow(html`<p class="name">${name}</p>`, "", "", amount));
  }

  return html`<table class="items">
      <thead>
        <tr class="label">
          <th class="item">${t("documents.quote.item")}</th>
          <th class="quantity">${t("documents.quote.quantity")}</th>
          <th class="unit-price">${t("documents.quote.unitPrice")}</th>
          <th class="amount">${t("documents.quote.amount")}</th>
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>
    ${
      items.some(({ unitPrice }) => !unitPrice.isExact) &&
      html`<p class="muted footnote">${t("documents.quote.roundedUnitPrice")}</p>`
    }`;
}

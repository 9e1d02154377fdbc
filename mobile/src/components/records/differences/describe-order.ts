import type { Job } from "@layerworth/core/orders/job";
import { calculateGramsByLine, calculatePurgeGrams } from "@layerworth/core/orders/job-usage";
import type { Order } from "@layerworth/core/orders/order";
import { formatOrderNumber } from "@layerworth/core/orders/order-number";

import { describePricingSettings } from "./describe-profile";
import type { DescriptionContext, FieldDescription, FieldValue } from "./field-description";

function describeJob(job: Job, { t, formatter }: DescriptionContext): FieldDescription[] {
  const gramsByLine = calculateGramsByLine(job);
  const materials = job.materialLines.map(({ name }, index) =>
    `${formatter.formatGrams(gramsByLine[index] ?? 0)} ${name}`.trim(),
  );
  const labor = job.laborLines.map(
    ({ kind, hours }) => `${formatter.formatHours(hours)} ${t(`shared.laborKind.${kind}`)}`,
  );
  const hardware = job.hardwareLines.map(
    ({ name, qty }) => `${formatter.formatNumber(qty)} × ${name}`,
  );
  const plateCount = job.plates > 1 ? `${formatter.formatNumber(job.plates)} × ` : "";
  return [
    [t("shared.field.name"), job.name],
    [t("calculator.quantity"), { amount: formatter.formatNumber(job.quantity) }],
    [t("calculator.printer"), job.printer?.name ?? ""],
    [
      t("calculator.printTime"),
      { amount: plateCount + formatter.formatDuration(job.printMinutes) },
    ],
    [t("shared.breakdown.material"), materials.join("\n")],
    [t("shared.breakdown.purge"), { amount: formatter.formatGrams(calculatePurgeGrams(job)) }],
    [t("shared.breakdown.labor"), labor.join("\n")],
    [t("shared.breakdown.hardware"), hardware.join("\n")],
    [t("shared.breakdown.buffer"), { amount: formatter.formatPercentage(job.failurePct) }],
    [t("calculator.markupPct"), { amount: formatter.formatPercentage(job.markupPct) }],
  ];
}

export function describeOrder(order: Order, context: DescriptionContext): FieldDescription[] {
  const { t, formatter } = context;
  const formatMoney = (amount: number): string =>
    formatter.formatMoney(amount, order.pricingSettings.currency);
  const describeMoney = (amount: number | null): FieldValue =>
    amount === null ? "" : { amount: formatMoney(amount) };
  const payments = order.payments.map(
    ({ amount, paymentDate }) => `${formatMoney(amount)} · ${formatter.formatDate(paymentDate)}`,
  );
  const jobFields = order.jobs.flatMap((job, index) =>
    describeJob(job, context).map(([label, value]): FieldDescription => {
      return [`${t("orders.job.defaultName", { number: index + 1 })} · ${label}`, value];
    }),
  );

  return [
    [t("sync.field.number"), { amount: formatOrderNumber(order.number) }],
    [t("orders.form.title"), order.title],
    [t("orders.form.client"), order.clientName],
    [t("orders.form.contact"), order.clientContact],
    [t("orders.detail.status"), t(`shared.status.${order.declinedAt ? "declined" : order.status}`)],
    [t("orders.deadline.label"), formatter.formatDate(order.deadline)],
    [t("shared.breakdown.price"), describeMoney(order.snapshot.price)],
    [t("shared.breakdown.net"), describeMoney(order.snapshot.net)],
    [t("orders.payments.title"), payments.join("\n")],
    [t("orders.form.notes"), order.notes],
    [t("orders.form.channel"), t(`shared.channel.${order.channel}`)],
    [t("workshop.business.depositPct"), { amount: formatter.formatPercentage(order.depositPct) }],
    [t("shared.breakdown.discount"), { amount: formatter.formatPercentage(order.discountPct) }],
    [t("shared.breakdown.shipping"), describeMoney(order.shippingCost)],
    [t("orders.form.agreedPrice"), describeMoney(order.priceOverride)],
    ...jobFields,
    ...describePricingSettings(order.pricingSettings, context),
  ];
}

import type { Job } from "@layerworth/core/orders/job";
import { calculateGramsByLine, calculatePurgeGrams } from "@layerworth/core/orders/job-usage";
import type { Order } from "@layerworth/core/orders/order";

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
    [t("sync.field.quantity"), { amount: formatter.formatNumber(job.quantity) }],
    [t("sync.field.printer"), job.printer?.name ?? ""],
    [
      t("sync.field.printTime"),
      { amount: plateCount + formatter.formatDuration(job.printMinutes) },
    ],
    [t("shared.breakdown.material"), materials.join("\n")],
    [t("shared.breakdown.purge"), { amount: formatter.formatGrams(calculatePurgeGrams(job)) }],
    [t("shared.breakdown.labor"), labor.join("\n")],
    [t("shared.breakdown.hardware"), hardware.join("\n")],
    [t("shared.breakdown.buffer"), { amount: formatter.formatPercentage(job.failurePct) }],
    [t("sync.field.markup"), { amount: formatter.formatPercentage(job.markupPct) }],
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
      return [`${t("sync.field.job", { number: index + 1 })} · ${label}`, value];
    }),
  );

  return [
    [t("sync.field.number"), { amount: String(order.number) }],
    [t("sync.field.title"), order.title],
    [t("sync.field.client"), order.clientName],
    [t("documentsUi.profile.contact"), order.clientContact],
    [t("sync.field.status"), t(`shared.status.${order.declinedAt ? "declined" : order.status}`)],
    [t("sync.field.deadline"), formatter.formatDate(order.deadline)],
    [t("shared.breakdown.price"), describeMoney(order.snapshot.price)],
    [t("shared.breakdown.net"), describeMoney(order.snapshot.net)],
    [t("sync.field.payments"), payments.join("\n")],
    [t("sync.field.notes"), order.notes],
    [t("sync.field.channel"), t(`shared.channel.${order.channel}`)],
    [t("workshop.business.depositPct"), { amount: formatter.formatPercentage(order.depositPct) }],
    [t("shared.breakdown.discount"), { amount: formatter.formatPercentage(order.discountPct) }],
    [t("shared.breakdown.shipping"), describeMoney(order.shippingCost)],
    [t("sync.field.agreedPrice"), describeMoney(order.priceOverride)],
    ...jobFields,
    ...describePricingSettings(order.pricingSettings, context),
  ];
}

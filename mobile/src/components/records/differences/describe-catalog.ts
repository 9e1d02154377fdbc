import { MAX_DECIMALS } from "@layerworth/core/money/decimal";
import type { HardwareItem } from "@layerworth/core/workshop/hardware-item";
import type { Material } from "@layerworth/core/workshop/material";
import type { Printer } from "@layerworth/core/workshop/printer";
import { calculateSpoolGramsLeft } from "@layerworth/core/workshop/stock";

import type { DescriptionContext, FieldDescription, FieldValue } from "./field-description";

function describeRate(rate: number, { formatter, currency }: DescriptionContext): FieldValue {
  return { amount: formatter.formatRate(rate, currency) };
}

function describeMeasure(value: number, unit: string, context: DescriptionContext): FieldValue {
  return { amount: `${context.formatter.formatNumber(value, MAX_DECIMALS)} ${unit}` };
}

export function describePrinter(printer: Printer, context: DescriptionContext): FieldDescription[] {
  const { t, formatter } = context;
  const wearPart = printer.technology === "resin" ? "screen" : "nozzle";
  return [
    [t("shared.field.name"), printer.name],
    [t("shared.field.technology"), t(`shared.technology.${printer.technology}`)],
    [t("shared.field.purchasePrice"), describeRate(printer.purchasePrice, context)],
    [t("shared.field.lifeHours"), describeMeasure(printer.lifeHours, "h", context)],
    [t("shared.field.powerW"), describeMeasure(printer.powerW, "W", context)],
    [t(`shared.field.${wearPart}Cost`), describeRate(printer.nozzleCost, context)],
    [
      t(`shared.field.${wearPart}LifeHours`),
      describeMeasure(printer.nozzleLifeHours, "h", context),
    ],
    [t("shared.field.maintPerHour"), describeRate(printer.maintPerHour, context)],
    [t("shared.field.slots"), { amount: formatter.formatNumber(printer.slots) }],
    [
      t("shared.field.purgeGramsPerChange"),
      describeMeasure(printer.purgeGramsPerChange, "g", context),
    ],
  ];
}

export function describeMaterial(
  material: Material,
  context: DescriptionContext,
): FieldDescription[] {
  const { t, formatter, usedGrams } = context;
  const gramsLeft = calculateSpoolGramsLeft(material, usedGrams);
  return [
    [t("shared.field.name"), material.name],
    [t("shared.field.type"), material.type],
    [t("shared.field.colour"), { colour: material.colour }],
    [t("shared.field.pricePerKg"), describeRate(material.pricePerKg, context)],
    [t("shared.field.gramsLeft"), { amount: formatter.formatGrams(gramsLeft) }],
    [t("shared.field.densityGcm3"), describeMeasure(material.densityGcm3, "g/cm³", context)],
    [t("shared.field.diameterMm"), describeMeasure(material.diameterMm, "mm", context)],
  ];
}

export function describeHardwareItem(
  item: HardwareItem,
  context: DescriptionContext,
): FieldDescription[] {
  return [
    [context.t("shared.field.name"), item.name],
    [context.t("shared.field.unitCost"), describeRate(item.unitCost, context)],
  ];
}

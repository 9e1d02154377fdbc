import { sumNumbers } from "@layerworth/core/calculator/plate-usage";
import { type HardwareLine, MAX_LINE_COUNT } from "@layerworth/core/orders/job";
import type { HardwareItem } from "@layerworth/core/workshop/hardware-item";
import Bolt from "lucide-react-native/icons/bolt";
import type { ReactElement } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { NumberField } from "@/components/form/number-field";
import { CollapsibleCard } from "@/components/ui/collapsible-card";
import { HardwareSelect } from "@/components/workshop/record-selects";
import { useRecordAddition } from "@/components/workshop/use-record-addition";
import { useSortedRecords } from "@/hooks/use-sorted-records";
import { useFormatter } from "@/i18n/locale-provider";

import { type JobForm, useHasError } from "./job-form";
import { AddLineButton, LineRow, SectionSummary } from "./line-controls";

function createLine({ id, name, unitCost }: HardwareItem, qty: number): HardwareLine {
  return { itemId: id, name, unitCost, qty };
}

function HardwareSummary({ form: { control } }: { form: JobForm }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const count = sumNumbers(useWatch({ control, name: "hardwareLines" }).map((line) => line.qty));
  const isEmpty = !(count > 0);
  return (
    <SectionSummary
      isEmpty={isEmpty}
      text={isEmpty ? t("calculator.none") : `× ${formatter.formatNumber(count)}`}
    />
  );
}

export function HardwareCard({ form }: { form: JobForm }): ReactElement {
  const { control } = form;
  const { t } = useTranslation();
  const items = useSortedRecords("hardware");
  const addItem = useRecordAddition("hardware");
  const { fields, append, remove, update } = useFieldArray({ control, name: "hardwareLines" });

  async function addLine(): Promise<void> {
    const unusedItem = items.find(({ id }) => !fields.some((line) => line.itemId === id));
    const item = unusedItem ?? (await addItem());
    // Most hardware is fitted once to each piece.
    if (item) append(createLine(item, form.getValues("quantity") || 1), { shouldFocus: false });
  }

  return (
    <CollapsibleCard
      icon={Bolt}
      title={t("shared.breakdown.hardware")}
      summary={<HardwareSummary form={form} />}
      hasError={useHasError(form, ["hardwareLines"])}
    >
      {fields.map((field, index) => (
        <LineRow
          key={field.id}
          select={
            <HardwareSelect
              label={t("calculator.hardware.item", { line: index + 1 })}
              isLabelHidden
              recordId={field.itemId}
              copiedName={field.name}
              onChange={(item) => {
                if (item)
                  update(index, createLine(item, form.getValues(`hardwareLines.${index}.qty`)));
              }}
            />
          }
          amount={
            <NumberField
              control={control}
              name={`hardwareLines.${index}.qty`}
              label={t("calculator.hardware.quantity", { line: index + 1 })}
              isLabelHidden

              isInteger
            />
          }
          removal={{
            label: t("calculator.hardware.remove", { line: index + 1 }),
            onPress: () => remove(index),
          }}
        />
      ))}
      {fields.length < MAX_LINE_COUNT && (
        <AddLineButton label={t("workshop.hardware.add")} onPress={() => void addLine()} />
      )}
    </CollapsibleCard>
  );
}

import { type Order, orderFieldsSchema } from "@layerworth/core/orders/order";
import { isOrderActive } from "@layerworth/core/orders/order-status";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useToday } from "../../hooks/use-today";
import { ErrorNotice } from "../forms/error-notice";
import { type RecordFormDefinition, useRecordForm } from "../forms/use-record-form";
import { DeadlineLabel } from "../orders/order-labels";
import { Button } from "../ui/button";
import { TextAreaField, TextField } from "../ui/field";
import { SheetSection } from "../ui/sheet";

const PLANNING_FORM: RecordFormDefinition<"orders", Pick<Order, "deadline" | "notes">> = {
  collection: "orders",
  schema: orderFieldsSchema.pick({ deadline: true, notes: true }),
  getValues: ({ deadline, notes }) => ({ deadline, notes }),
  applyChanges: (order, changes) => ({ ...order, ...changes }),
};

export function PlanningForm({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const form = useRecordForm(PLANNING_FORM, order);
  return (
    <SheetSection title={t("order.planning")}>
      <form noValidate onSubmit={form.submit} className="space-y-3">
        <div className="flex flex-wrap items-start gap-x-4 gap-y-1">
          <TextField
            type="date"
            label={t("order.deadline")}
            className="w-48"
            {...form.bindField("deadline")}
          />
          {isOrderActive(order) && !form.isDirty && (
            <span className="mt-8 flex pointer-coarse:mt-9">
              <DeadlineLabel order={order} today={today} />
            </span>
          )}
        </div>
        <TextAreaField
          label={t("order.notes")}
          hint={t("order.notesHint")}
          {...form.bindField("notes")}
        />
        {form.isDirty && (
          <>
            <ErrorNotice title={t("form.notSaved")} error={form.saveError} />
            <div className="flex flex-wrap justify-end gap-2">
              <Button onClick={form.discard}>{t("form.discard")}</Button>
              <Button type="submit" variant="primary" isPending={form.isSaving}>
                {t("form.save")}
              </Button>
            </div>
          </>
        )}
      </form>
    </SheetSection>
  );
}

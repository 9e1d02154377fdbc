import type { CollectionName, RecordOf } from "@layerworth/core/records/collections";
import { type ReactNode, useId } from "react";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "../../components/forms/error-notice";
import type { FieldValues } from "../../components/forms/field-texts";
import type { DraftForm } from "../../components/forms/use-draft-form";
import { type RecordFormDefinition, useRecordForm } from "../../components/forms/use-record-form";
import { Button } from "../../components/ui/button";
import { Notice } from "../../components/ui/notice";
import { Sheet, SheetSection } from "../../components/ui/sheet";
import { useSelectRecord } from "../../hooks/use-selected-record";

interface EditSheetProps<C extends CollectionName, T extends FieldValues> {
  definition: RecordFormDefinition<C, T>;
  record: RecordOf<C> & { name: string };
  renderFields(bindField: DraftForm<T>["bindField"]): ReactNode;
}

export function EditSheet<C extends CollectionName, T extends FieldValues>({
  definition,
  record,
  renderFields,
}: EditSheetProps<C, T>): ReactNode {
  const { t } = useTranslation();
  const formId = useId();
  const selectRecord = useSelectRecord("edit");
  const closeSheet = (): void => selectRecord(null);
  const form = useRecordForm(definition, record, closeSheet);

  return (
    <Sheet
      title={record.name}
      description={t("catalog.ratesNote")}
      onClose={closeSheet}
      footer={
        <>
          {record.deleted ? (
            <Notice tone="warning">{t("errors.deleted")}</Notice>
          ) : (
            <ErrorNotice title={t("form.notSaved")} error={form.saveError} />
          )}
          <div className="flex flex-wrap justify-end gap-2">
            <Button onClick={closeSheet}>{t("common.cancel")}</Button>
            <Button
              type="submit"
              form={formId}
              variant="primary"
              disabled={!form.isDirty || record.deleted}
              isPending={form.isSaving}
            >
              {t("form.save")}
            </Button>
          </div>
        </>
      }
    >
      <form id={formId} noValidate onSubmit={form.submit} className="divide-y">
        {renderFields(form.bindField)}
      </form>
    </Sheet>
  );
}

export function FieldGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <SheetSection title={title}>
      <div className="grid gap-4 min-[24rem]:grid-cols-2">{children}</div>
    </SheetSection>
  );
}

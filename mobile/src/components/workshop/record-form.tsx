import { SPACING } from "@layerworth/core/theme/tokens";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, type ReactNode, useRef } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { LockedNotice } from "@/components/billing/locked-notice";
import { FormScreen, type FormScreenHandle } from "@/components/layout/form-screen";
import { Button } from "@/components/ui/button";
import { useConfirm } from "@/components/ui/confirm-dialog";
import { useAction } from "@/hooks/use-action";
import { useStores } from "@/store/stores-context";

import type { CatalogCollection, RecordEditor } from "./use-record-editor";

interface RecordFormProps<Values extends FieldValues> {
  editor: Omit<RecordEditor<CatalogCollection>, "saveFields">;
  form: UseFormReturn<Values>;
  onSubmit: (values: Values) => Promise<boolean>;
  children: ReactNode;
}

/** The frame of a printer, material or hardware form: its title, lock and Delete button. */
export function RecordForm<Values extends FieldValues>(
  props: RecordFormProps<Values>,
): ReactElement {
  const { collection, openedRecord, isLocked } = props.editor;
  const { t } = useTranslation();
  const { recordStore } = useStores();
  const confirm = useConfirm();
  const screenRef = useRef<FormScreenHandle>(null);

  const deletion = useAction(async ({ id, name }: { id: string; name: string }) => {
    const isConfirmed = await confirm({
      title: t("workshop.delete.title", { name }),
      message: t("workshop.delete.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await recordStore.deleteRecord(collection, id);
    toast.success(t("workshop.delete.done", { name }));
    screenRef.current?.close();
  });

  async function submitValues(values: Values): Promise<boolean> {
    const isSaved = await props.onSubmit(values);
    if (isSaved) toast.success(t(`workshop.${collection}.saved`));
    return isSaved;
  }

  return (
    <FormScreen
      ref={screenRef}
      title={t(`workshop.${collection}.${openedRecord ? "edit" : "new"}`)}
      form={props.form}
      onSubmit={submitValues}
    >
      {isLocked && collection !== "hardware" && <LockedNotice reason={collection} />}
      {props.children}
      {openedRecord && (
        <Button
          variant="danger"
          icon={Trash}
          label={t("common.delete")}
          style={{ marginTop: SPACING.sm }}
          onPress={() => deletion.run(openedRecord)}
        />
      )}
    </FormScreen>
  );
}

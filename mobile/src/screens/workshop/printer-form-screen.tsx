import { DEFAULT_PRINTER_FIELDS, printerFieldsSchema } from "@layerworth/core/workshop/printer";
import type { ReactElement } from "react";

import { PrinterFields } from "@/components/workshop/printer-fields";
import { PrinterPresetSelect } from "@/components/workshop/printer-preset-select";
import { RecordForm } from "@/components/workshop/record-form";
import { useRecordEditor } from "@/components/workshop/use-record-editor";
import { useSchemaForm } from "@/hooks/use-schema-form";
import type { ScreenProps } from "@/navigation/routes";

export function PrinterFormScreen({ route }: ScreenProps<"PrinterForm">): ReactElement {
  const editor = useRecordEditor("printers", route.params.recordId);
  const form = useSchemaForm(printerFieldsSchema, editor.openedRecord ?? DEFAULT_PRINTER_FIELDS, {
    isReadOnly: editor.isLocked,
  });

  return (
    <RecordForm editor={editor} form={form} onSubmit={editor.saveFields}>
      {!editor.openedRecord && (
        <PrinterPresetSelect
          onSelect={(fields) => form.reset(fields, { keepDefaultValues: true })}
        />
      )}
      <PrinterFields control={form.control} />
    </RecordForm>
  );
}

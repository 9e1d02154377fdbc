import type { Order } from "@layerworth/core/orders/order";
import type {
  ExportedFile,
  SpreadsheetFormat,
} from "@layerworth/core/spreadsheet-export/export-table";
import { useMutation } from "@tanstack/react-query";
import { Download, FileSpreadsheet, FileText } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner";

import { Button } from "../../components/ui/button";
import { Menu } from "../../components/ui/menu";
import { useLocale } from "../../i18n/locale-provider";

/** Some browsers read the object URL only after their save dialog. */
const URL_LIFETIME_MS = 60_000;

function downloadFile({ fileName, mimeType, bytes }: ExportedFile): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
}

export function ExportMenu({ orders }: { orders: readonly Order[] }): ReactNode {
  const { t } = useTranslation();
  const { language, formatter } = useLocale();
  const { mutate, isPending } = useMutation({
    mutationFn: async (format: SpreadsheetFormat) => {
      const { exportOrders } = await import("@layerworth/core/spreadsheet-export/export-orders");
      const { decimalSeparator } = formatter;
      return exportOrders(orders, { format, month: null, language, decimalSeparator });
    },
    onSuccess: (file) => {
      downloadFile(file);
      toast.success(t("export.succeeded", { count: orders.length }));
    },
    onError: () => toast.error(t("export.failed"), { description: t("errors.unexpected") }),
  });

  return (
    <Menu
      trigger={
        <Button icon={Download} isPending={isPending} disabled={orders.length === 0}>
          {t("export.label")}
        </Button>
      }
      items={[
        { icon: FileSpreadsheet, label: t("export.xlsx"), onSelect: () => mutate("xlsx") },
        { icon: FileText, label: t("export.csv"), onSelect: () => mutate("csv") },
      ]}
    />
  );
}

import { CircleAlert, CircleCheck } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Toaster as SonnerToaster } from "sonner";

export function Toaster(): ReactNode {
  const { t } = useTranslation();
  return (
    <SonnerToaster
      position="bottom-center"
      mobileOffset={{ bottom: 76 }}
      containerAriaLabel={t("common.notifications")}
      icons={{
        success: <CircleCheck className="size-5 text-success" />,
        error: <CircleAlert className="size-5 text-danger" />,
      }}
      toastOptions={{
        unstyled: true,
        classNames: {
          // A modal sheet turns pointer events off outside itself.
          toast:
            "pointer-events-auto flex w-full items-center gap-3 rounded-card border border-input-border bg-raised px-4 py-3 font-sans",
          content: "min-w-0 flex-1",
          title: "font-medium",
          description: "text-xs text-muted",
          actionButton: "-my-3 min-h-11 shrink-0 font-semibold text-primary hover:underline",
        },
      }}
    />
  );
}

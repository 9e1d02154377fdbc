import * as AlertDialog from "@radix-ui/react-alert-dialog";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button, type ButtonVariant } from "./button";
import { useFocusRestoration } from "./use-focus-restoration";

interface ConfirmDialogProps {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: ButtonVariant;
  isPending?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

/** Open for as long as it is rendered. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const focusHandlers = useFocusRestoration();
  return (
    <AlertDialog.Root open onOpenChange={props.onCancel}>
      <AlertDialog.Portal>
        <AlertDialog.Overlay className="fixed inset-0 z-40 grid place-items-center overflow-y-auto bg-backdrop p-4 motion-safe:animate-fade-in">
          <AlertDialog.Content
            {...focusHandlers}
            className="w-full max-w-md min-w-0 space-y-4 rounded-card border bg-card p-5 wrap-anywhere outline-none"
          >
            <div className="space-y-1.5">
              <AlertDialog.Title className="text-base font-semibold">
                {props.title}
              </AlertDialog.Title>
              <AlertDialog.Description className="text-muted">
                {props.description}
              </AlertDialog.Description>
            </div>
            {props.children}
            <div className="flex flex-wrap justify-end gap-2 pt-1">
              <AlertDialog.Cancel asChild>
                <Button>{props.cancelLabel ?? t("common.cancel")}</Button>
              </AlertDialog.Cancel>
              <Button
                variant={props.variant ?? "danger"}
                isPending={props.isPending}
                disabled={props.isConfirmDisabled}
                onClick={props.onConfirm}
              >
                {props.confirmLabel}
              </Button>
            </div>
          </AlertDialog.Content>
        </AlertDialog.Overlay>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  );
}

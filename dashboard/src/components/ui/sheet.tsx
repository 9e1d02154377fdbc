import * as Dialog from "@radix-ui/react-dialog";
import { X } from "lucide-react";
import { type ReactNode, useId } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "./button";
import { useFocusRestoration } from "./use-focus-restoration";

interface SheetProps {
  title: string;
  description: ReactNode;
  onClose(): void;
  footer?: ReactNode;
  children: ReactNode;
}

function ignoreToastInteraction(event: Event): void {
  if (event.target instanceof Element && event.target.closest("[data-sonner-toaster]")) {
    event.preventDefault();
  }
}

/** A modal panel at the right edge, open for as long as it is rendered. */
export function Sheet({ title, description, onClose, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const focusHandlers = useFocusRestoration();
  return (
    <Dialog.Root open onOpenChange={onClose}>
      <Dialog.Portal>
        <Dialog.Overlay className="fixed inset-0 z-30 bg-backdrop motion-safe:animate-fade-in" />
        <Dialog.Content
          {...focusHandlers}
          onOpenAutoFocus={(event) => {
            focusHandlers.onOpenAutoFocus();
            // The first control is Close, which is no place to start reading.
            event.preventDefault();
            (event.target as HTMLElement).focus();
          }}
          onInteractOutside={ignoreToastInteraction}
          className="fixed inset-y-0 right-0 z-30 flex w-full max-w-xl flex-col bg-card outline-none motion-safe:animate-slide-in sm:border-l"
        >
          <div className="flex min-h-16 shrink-0 items-center gap-3 border-b px-4 py-2.5 sm:px-6">
            <div className="min-w-0 flex-1">
              <Dialog.Title className="line-clamp-3 text-base font-semibold wrap-anywhere">
                {title}
              </Dialog.Title>
              <Dialog.Description className="line-clamp-2 text-xs wrap-anywhere text-muted">
                {description}
              </Dialog.Description>
            </div>
            <IconButton icon={X} label={t("common.close")} onClick={onClose} className="-mr-2" />
          </div>
          <div className="relative flex flex-1 flex-col divide-y overflow-y-auto">{children}</div>
          {footer && <div className="space-y-3 border-t px-4 py-3 sm:px-6">{footer}</div>}
        </Dialog.Content>
      </Dialog.Portal>
    </Dialog.Root>
  );
}

export function SheetSection({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactNode {
  const titleId = useId();
  return (
    <section aria-labelledby={title && titleId} className="space-y-3 px-4 py-5 sm:px-6">
      {title && (
        <h3 id={titleId} className="section-label">
          {title}
        </h3>
      )}
      {children}
    </section>
  );
}

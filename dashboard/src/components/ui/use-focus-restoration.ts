import { useRef } from "react";

interface FocusHandlers {
  onOpenAutoFocus(): void;
  onCloseAutoFocus(event: Event): void;
}

/** Radix returns the focus only to its own trigger, and these dialogs are opened by state. */
export function useFocusRestoration(): FocusHandlers {
  const openerRef = useRef<Element | null>(null);
  return {
    onOpenAutoFocus: () => {
      openerRef.current = document.activeElement;
    },
    onCloseAutoFocus: (event) => {
      event.preventDefault();
      if (openerRef.current instanceof HTMLElement) openerRef.current.focus();
    },
  };
}

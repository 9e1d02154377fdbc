import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useState,
} from "react";
import { useTranslation } from "react-i18next";

import { playHaptic } from "@/services/haptics";

import { Button } from "./button";
import { Dialog } from "./dialog";
import { Text } from "./text";

interface ConfirmOptions {
  title: string;
  message?: string;
  /** Shown below the message, such as an old and a new price. */
  details?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;
type ConfirmRequest = ConfirmOptions & { resolve(isConfirmed: boolean): void };

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [requests, setRequests] = useState<ConfirmRequest[]>([]);
  const request = requests[0];

  const confirm = useCallback<Confirm>(
    (options) =>
      new Promise((resolve) => setRequests((queue) => [...queue, { ...options, resolve }])),
    [],
  );

  function answerRequest(isConfirmed: boolean): void {
    if (isConfirmed && request?.isDestructive) playHaptic("warning");
    setRequests((queue) => queue.filter((queued) => queued !== request));
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Dialog
          title={request.title}
          onDismiss={() => answerRequest(false)}
          actions={
            <>
              <Button
                variant="secondary"
                label={request.cancelLabel ?? t("common.cancel")}
                onPress={() => answerRequest(false)}
              />
              <Button
                variant={request.isDestructive ? "danger" : "primary"}
                label={request.confirmLabel}
                onPress={() => answerRequest(true)}
              />
            </>
          }
        >
          {request.message !== undefined && <Text tone="neutral">{request.message}</Text>}
          {request.details}
        </Dialog>
      )}
    </ConfirmContext>
  );
}

/** Returns a function that asks in a dialog and resolves with the answer. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (confirm === null) throw new Error("ConfirmProvider is missing above this component");
  return confirm;
}

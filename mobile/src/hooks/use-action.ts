import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

export interface Action<Arguments extends unknown[]> {
  run: (...args: Arguments) => void;
  isRunning: boolean;
}

/**
 * Runs an asynchronous action. A call while it runs is ignored, so a double tap acts once. A failure
 * shows `failureMessage`, by default the message for a failed write.
 */
export function useAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  failureMessage?: string,
): Action<Arguments> {
  const { t } = useTranslation();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runOnce(args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      console.warn(error);
      toast.error(failureMessage ?? t("common.saveFailed"));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run: (...args) => void runOnce(args), isRunning };
}

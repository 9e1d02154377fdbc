import { useEffect, useState } from "react";

import type { Services } from "@/services/services";
import { openStores, type Stores } from "@/store/stores";

export type OpeningState =
  | { status: "loading" }
  | { status: "failed"; error: unknown; retry: () => void }
  | { status: "ready"; stores: Stores };

export function useOpenedStores(services: Services): OpeningState {
  const [state, setState] = useState<OpeningState>({ status: "loading" });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const retry = (): void => {
      setState({ status: "loading" });
      setAttemptCount(attemptCount + 1);
    };
    openStores(services).then(
      (stores) => setState({ status: "ready", stores }),
      (error: unknown) => setState({ status: "failed", error, retry }),
    );
  }, [services, attemptCount]);

  return state;
}

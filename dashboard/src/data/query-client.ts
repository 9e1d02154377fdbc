import { isRequestError } from "@layerworth/core/sync/requests/request-error";
import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";

import { expireSession } from "./session-store";

function handleError(error: Error): void {
  if (isRequestError(error, "unauthorized")) expireSession();
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: handleError }),
  mutationCache: new MutationCache({ onError: handleError }),
  // By default an offline request would wait silently. Here it fails, so the failure is shown.
  defaultOptions: {
    queries: { networkMode: "always", refetchOnReconnect: true, retry: false, gcTime: 0 },
    mutations: { networkMode: "always" },
  },
});

import { StackActions, useRoute } from "@react-navigation/native";
import { useCallback, useEffect } from "react";

import { type RootParams, type ScreenResults, useRootNavigation } from "./routes";
import type { ResultRequest } from "./screen-result-request";

interface PendingRequest {
  result: unknown;
  resolve(result: unknown): void;
}

const pendingRequests = new Map<number, PendingRequest>();
let requestCount = 0;

export type RequestResult = <Name extends keyof ScreenResults>(
  name: Name,
  params: NonNullable<RootParams[Name]>,
) => Promise<ScreenResults[Name] | null>;

/** Returns a function that opens a screen and resolves when it closes: with its result, or null. */
export function useResultRequest(): RequestResult {
  const navigation = useRootNavigation();
  return useCallback<RequestResult>(
    (name, params) =>
      new Promise((resolve) => {
        // The second tap of a double tap arrives when the first has already opened the screen.
        if (!navigation.isFocused()) return resolve(null);
        requestCount += 1;
        pendingRequests.set(requestCount, { result: null, resolve });
        navigation.dispatch(StackActions.push(name, { ...params, resultRequestId: requestCount }));
      }),
    [navigation],
  );
}

/** Returns the function with which a screen sets its result, before it closes. */
export function useResultSender<Name extends keyof ScreenResults>(): (
  result: ScreenResults[Name],
) => void {
  const requestId = (useRoute().params as ResultRequest | undefined)?.resultRequestId ?? 0;

  useEffect(
    () => () => {
      const request = pendingRequests.get(requestId);
      pendingRequests.delete(requestId);
      request?.resolve(request.result);
    },
    [requestId],
  );

  return useCallback(
    (result) => {
      const request = pendingRequests.get(requestId);
      if (request) request.result = result;
    },
    [requestId],
  );
}

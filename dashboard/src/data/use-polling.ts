import { queryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useWorkspace, type Workspace } from "./workspace";

const POLL_INTERVAL_MS = 10_000;

function getPullOptions({ email, replica }: Workspace): ReturnType<typeof queryOptions<null>> {
  return queryOptions<null>({
    queryKey: ["pull", email],
    queryFn: async () => {
      await replica.pull();
      return null;
    },
  });
}

/** Pulls at an interval while the page is visible, and at once when it becomes visible or online. */
export function usePolling(): void {
  useQuery({ ...getPullOptions(useWorkspace()), refetchInterval: POLL_INTERVAL_MS });
}

/** Observes the pulls that `usePolling` starts. */
export function usePullStatus(): UseQueryResult<null> {
  return useQuery({ ...getPullOptions(useWorkspace()), enabled: false });
}

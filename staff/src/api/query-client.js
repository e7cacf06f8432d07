import { MutationCache, QueryClient } from "@tanstack/react-query";

import { queryKeys } from "@/api/query-keys";
import { useAuthStore } from "@/state/auth-store";

export const LIST_REFRESH_INTERVAL_MS = 30_000;
export const LIVE_REFRESH_INTERVAL_MS = 5000;

/** Whether someone else changed the record first. */
export function isConflict(error) {
  return error?.code === "already_decided";
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // An offline call fails visibly, instead of pausing until reconnection.
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      retry: (retryCount, error) => retryCount === 0 && error.isTransient === true
    },
    mutations: { networkMode: "always" }
  },
  mutationCache: new MutationCache({
    async onSettled(_data, error) {
      if (error && !isConflict(error)) return;
      await queryClient.invalidateQueries({ queryKey: queryKeys.staff });
    }
  })
});

useAuthStore.subscribe(({ session }) => {
  if (session) return;
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== queryKeys.config[0] });
  queryClient.getMutationCache().clear();
});

import { matchQuery, onlineManager, QueryClient } from "@tanstack/react-query";

import { queryKeys } from "@/api/query-keys";
import { isSignedIn, subscribeToSignOut } from "@/state/auth-store";

const MAX_RETRY_COUNT = 2;
const STALE_TIME_MS = 30_000;
const FAILED_REFETCH_INTERVAL_MS = 10_000;

export function shouldRetry(retryCount, error) {
  return retryCount < MAX_RETRY_COUNT && error.isTransient === true;
}

/** Offline or after a timeout, more attempts would only delay the error and its retry button. */
function shouldRetryQuery(retryCount, error) {
  return onlineManager.isOnline() && error.code !== "timeout" && shouldRetry(retryCount, error);
}

/** A failed refetch leaves outdated data on screen with no retry button, so it repeats itself. */
function getRefetchInterval({ state }) {
  return state.data !== undefined && state.error?.isTransient ? FAILED_REFETCH_INTERVAL_MS : false;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // By default an offline query pauses, which would leave its spinner on screen.
      networkMode: "always",
      refetchOnReconnect: true,
      refetchInterval: getRefetchInterval,
      retry: shouldRetryQuery,
      staleTime: STALE_TIME_MS
    },
    // An offline mutation fails at once, instead of running unannounced after reconnection.
    mutations: { networkMode: "always" }
  }
});

subscribeToSignOut(() => {
  // The region's settings are public, and Sign-in needs them.
  queryClient.removeQueries({
    predicate: (query) => !matchQuery({ queryKey: queryKeys.config }, query)
  });
  queryClient.getMutationCache().clear();
});

/** Refetches every query whose key starts with one of `keyPrefixes`. */
export async function refreshQueries(...keyPrefixes) {
  await Promise.all(
    keyPrefixes.map(async (queryKey) => {
      // Invalidation alone reuses an initial fetch in flight, which may predate the change.
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey });
    })
  );
}

/** Caches a mutation's response, so that an older fetch in flight cannot overwrite it. */
export async function replaceQueryData(queryKey, data) {
  const wasFetching = queryClient.isFetching({ queryKey, exact: true }) > 0;
  await queryClient.cancelQueries({ queryKey, exact: true });
  // A response that arrives after sign-out must not reach the next user.
  if (!isSignedIn()) return;
  queryClient.setQueryData(queryKey, data);
  // The cancelled fetch may have been triggered by an event that is newer than `data`.
  if (wasFetching) queryClient.invalidateQueries({ queryKey, exact: true });
}

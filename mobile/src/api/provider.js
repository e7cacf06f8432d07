import { useMutation, useQuery } from "@tanstack/react-query";

import { api } from "@/api/client";
import { refreshQueries, replaceQueryData } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";

const NEARBY_REFETCH_INTERVAL_MS = 60_000;

export function useProvider({ enabled = true } = {}) {
  return useQuery({
    queryKey: queryKeys.provider,
    /** @returns {Promise<import("./schema").ProviderDetail>} */
    queryFn: ({ signal }) => api.get("/provider", { signal }),
    enabled
  });
}

export function useUpdateProvider() {
  return useMutation({
    /** @param {import("./schema").ProviderUpdate} settings */
    mutationFn: (settings) => api.put("/provider", settings),
    onSuccess: (provider) => {
      // The first update adds the provider role to the account.
      refreshQueries(queryKeys.me);
      return cacheProvider(provider);
    }
  });
}

/** @param {import("./schema").AvailabilityUpdate} availability */
export async function updateAvailability(availability) {
  await cacheProvider(await api.put("/provider/availability", availability));
}

export function useNearbyRequests({ enabled }) {
  return useQuery({
    queryKey: queryKeys.nearbyRequests,
    /** @returns {Promise<import("./schema").RequestDetail[]>} */
    queryFn: async ({ signal }) => (await api.get("/provider/requests", { signal })).items,
    enabled,
    // Events cover new and closed requests, but not those that the provider drives toward.
    refetchInterval: NEARBY_REFETCH_INTERVAL_MS
  });
}

function cacheProvider(provider) {
  refreshQueries(queryKeys.nearbyRequests);
  return replaceQueryData(queryKeys.provider, provider);
}

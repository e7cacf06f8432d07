import { useMutation, useQuery } from "@tanstack/react-query";

import { api } from "@/api/client";
import { refreshQueries, replaceQueryData } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";

/** @typedef {import("./schema").NearbyRequest} NearbyRequest */

export function useProvider({ enabled = true } = {}) {
  return useQuery({
    queryKey: queryKeys.provider,
    /** @returns {Promise<import("./schema").Provider>} */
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

export function useNearbyRequests() {
  return useQuery({
    queryKey: queryKeys.nearbyRequests,
    /** @returns {Promise<NearbyRequest[]>} */
    queryFn: async ({ signal }) => (await api.get("/provider/requests", { signal })).items
  });
}

export function useNearbyRequest(requestId) {
  return useQuery({
    queryKey: queryKeys.nearbyRequest(requestId),
    /** @returns {Promise<NearbyRequest>} */
    queryFn: ({ signal }) =>
      api.get(`/provider/requests/${encodeURIComponent(requestId)}`, { signal })
  });
}

function cacheProvider(provider) {
  refreshQueries(queryKeys.nearbyRequests);
  return replaceQueryData(queryKeys.provider, provider);
}

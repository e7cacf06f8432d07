import { useMutation, useQuery } from "@tanstack/react-query";

import { api } from "@/api/client";
import { refreshQueries, replaceQueryData } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";

const NEARBY_REFETCH_INTERVAL_MS = 60_000;

// Stands for the profile of a user who has not yet chosen a service, and so has none on the server.
const EMPTY_PROVIDER = {
  status: "unverified",
  services: [],
  eligibleServices: [],
  radiusKm: 10,
  online: false,
  positionTimedOut: false,
  tripCount: 0,
  vehicle: null,
  checklist: []
};

export function useProvider({ enabled = true } = {}) {
  return useQuery({
    queryKey: queryKeys.provider,
    queryFn: fetchProvider,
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

/** @returns {Promise<import("./schema").RequestDetail[]>} */
export async function fetchNearbyRequests({ signal } = {}) {
  return (await api.get("/provider/requests", { signal })).items;
}

export function useNearbyRequests({ enabled }) {
  return useQuery({
    queryKey: queryKeys.nearbyRequests,
    queryFn: fetchNearbyRequests,
    enabled,
    // Events cover new and closed requests, but not those that the provider drives toward.
    refetchInterval: NEARBY_REFETCH_INTERVAL_MS
  });
}

/** @returns {Promise<import("./schema").ProviderDetail>} */
async function fetchProvider({ signal }) {
  try {
    return await api.get("/provider", { signal });
  } catch (error) {
    if (error.code === "role_required") return EMPTY_PROVIDER;
    throw error;
  }
}

function cacheProvider(provider) {
  refreshQueries(queryKeys.nearbyRequests);
  return replaceQueryData(queryKeys.provider, provider);
}

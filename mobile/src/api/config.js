import { useQuery } from "@tanstack/react-query";

import { api } from "@/api/client";
import { queryKeys } from "@/api/query-keys";

const DEFAULT_EMERGENCY_NUMBER = "911";
const CONFIG_STALE_TIME_MS = 60 * 60 * 1000;

/** The region's settings. */
export function useConfig() {
  return useQuery({
    queryKey: queryKeys.config,
    /** @returns {Promise<import("./schema").RegionConfig>} */
    queryFn: ({ signal }) => api.get("/config", { signal }),
    staleTime: CONFIG_STALE_TIME_MS
  });
}

/** The region's emergency number, or the bundled one while no settings are loaded or cached. */
export function useEmergencyNumber() {
  return useConfig().data?.emergencyNumber ?? DEFAULT_EMERGENCY_NUMBER;
}

import { useQuery } from "@tanstack/react-query";

import { api } from "@/api/client";
import { queryKeys } from "@/api/query-keys";

const DEFAULT_EMERGENCY_NUMBER = "911";
const CONFIG_STALE_TIME_MS = 60 * 60 * 1000;

/** The region's settings. */
export function useConfig({ enabled = true } = {}) {
  return useQuery({
    queryKey: queryKeys.config,
    /** @returns {Promise<import("./schema").RegionConfig>} */
    queryFn: ({ signal }) => api.get("/config", { signal }),
    staleTime: CONFIG_STALE_TIME_MS,
    enabled
  });
}

/** The region's emergency number, or the bundled one while no settings are loaded or cached. */
export function useEmergencyNumber() {
  // A fetch from here would reset the failed query whose error screen shows the number.
  return useConfig({ enabled: false }).data?.emergencyNumber ?? DEFAULT_EMERGENCY_NUMBER;
}

import { useQuery } from "@tanstack/react-query";

import { api } from "@/api/client";
import { queryKeys } from "@/api/query-keys";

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

import { useQuery } from "@tanstack/react-query";

import { api } from "@/api/client";
import { queryKeys } from "@/api/query-keys";

/** @import { RegionConfig } from "@trato/mobile/src/api/schema" */

/** The region's settings. The root layout loads them before it renders any screen. */
export function useConfig() {
  return useQuery({
    queryKey: queryKeys.config,
    /** @returns {Promise<RegionConfig>} */
    queryFn: () => api.get("/config"),
    staleTime: Infinity
  });
}

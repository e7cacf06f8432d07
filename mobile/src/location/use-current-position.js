import { useQuery } from "@tanstack/react-query";

import { useAdapters } from "@/adapters";
import { queryKeys } from "@/api/query-keys";
import { useLocationPermission } from "@/location/use-location-permission";

/** A query for the device's position. It never prompts, and is disabled without permission. */
export function useCurrentPosition({ refetchInterval } = {}) {
  const { location } = useAdapters();
  const { status } = useLocationPermission();
  return useQuery({
    queryKey: queryKeys.currentPosition,
    queryFn: () => location.getCurrentPosition(),
    enabled: status === "granted",
    networkMode: "always",
    refetchInterval
  });
}

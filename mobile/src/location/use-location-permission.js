import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";

import { useAdapters } from "@/adapters";
import { replaceQueryData } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";

/**
 * The foreground location permission. `status` is undefined until it has been read, and it is read
 * again on each return to the foreground, because the user can change it in the system settings.
 */
export function useLocationPermission() {
  const { location } = useAdapters();
  const { data: status } = useQuery({
    queryKey: queryKeys.locationPermission,
    queryFn: () => location.getPermission(),
    networkMode: "always",
    refetchOnWindowFocus: "always"
  });

  const requestPermission = useCallback(async () => {
    const newStatus = await location.requestPermission();
    await replaceQueryData(queryKeys.locationPermission, newStatus);
    return newStatus;
  }, [location]);

  return { status, requestPermission };
}

import { useAdapters } from "@/adapters";
import { queryKeys } from "@/api/query-keys";
import { usePermission } from "@/components/use-permission";

/** The foreground location permission. */
export function useLocationPermission() {
  return usePermission(queryKeys.locationPermission, useAdapters().location);
}

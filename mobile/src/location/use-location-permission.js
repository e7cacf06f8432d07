import { useEffect } from "react";
import { AppState, Platform } from "react-native";

import { useAdapters } from "@/adapters";
import { refreshQueries } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { usePermission } from "@/components/permissions/use-permission";

/** The foreground location permission. Its `status` is a `LocationStatus`. */
export function useLocationPermission() {
  return usePermission(queryKeys.locationPermission, useAdapters().location);
}

/** Android's quick settings switch location services while the app stays in the foreground. */
export function useQuickSettingsRefresh() {
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = AppState.addEventListener("focus", () =>
      refreshQueries(queryKeys.locationPermission)
    );
    return () => subscription.remove();
  }, []);
}

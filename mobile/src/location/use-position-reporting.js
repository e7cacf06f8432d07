import { useEffect } from "react";

import { useAdapters } from "@/adapters";
import { useMe } from "@/api/account";
import { useActiveProviderJob } from "@/api/jobs";
import { useProvider } from "@/api/provider";
import { startPositionReporting } from "@/location/position-reporter";
import { useLocationPermission } from "@/location/use-location-permission";

/** Reports the position of a provider who is online or in an active job, on whichever screen. */
export function usePositionReporting() {
  const { location } = useAdapters();
  const { status: permissionStatus } = useLocationPermission();
  const { data: me } = useMe();
  const { data: provider } = useProvider({ enabled: me?.roles.includes("provider") ?? false });
  const jobId = useActiveProviderJob()?.id;

  const shouldReport = permissionStatus === "granted" && Boolean(jobId || provider?.online);

  useEffect(() => {
    if (!shouldReport) return;
    return startPositionReporting(location, {
      trackingMode: jobId ? "job" : "availability",
      jobId
    });
  }, [location, shouldReport, jobId]);
}

import { useEffect } from "react";

import { useAdapters } from "@/adapters";
import { startPositionReporting } from "@/location/position-reporter";
import { useLocationPermission } from "@/location/use-location-permission";

/**
 * Reports a customer's position after they have shared `job`. A provider's is always reported.
 *
 * @param {import("@/api/schema").JobDetail} [job]
 */
export function useLocationSharing(job) {
  const { location } = useAdapters();
  const { status } = useLocationPermission();
  const shouldReport = status === "granted" && job?.role === "customer" && job.sharesLocation;

  useEffect(() => {
    // With a `jobId`, these points would move the provider's marker.
    if (shouldReport) return startPositionReporting(location, { trackingMode: "job" });
  }, [location, shouldReport]);
}

import { getServerTime } from "@/api/server-clock";
import { useProviderPosition } from "@/api/track-points";
import { hasJobStarted } from "@/components/job/job-route";
import { useCurrentPosition } from "@/location/use-current-position";

export const POSITION_REFETCH_INTERVAL_MS = 20_000;
// An older position could send help to the wrong address.
const MAX_POSITION_AGE_MS = 60_000;

/** Returns a function that gives the user's recent position at once, or null without one. */
export function useEmergencyPosition(job) {
  const { data: devicePosition, dataUpdatedAt } = useCurrentPosition({
    refetchInterval: POSITION_REFETCH_INTERVAL_MS
  });
  const vehiclePosition = useProviderPosition(job);
  const isInVehicle =
    job.role === "provider" || (job.request.service === "ride" && hasJobStarted(job));

  return function getRecentPosition() {
    if (devicePosition && Date.now() - dataUpdatedAt < MAX_POSITION_AGE_MS) return devicePosition;
    if (!isInVehicle || !vehiclePosition) return null;
    const { lat, lng, at } = vehiclePosition;
    return getServerTime() - Date.parse(at) < MAX_POSITION_AGE_MS ? { lat, lng } : null;
  };
}

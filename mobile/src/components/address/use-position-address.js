import { useMemo } from "react";

import { useNearestAddress } from "@/api/addresses";
import { formatCoordinates } from "@/i18n/formats";

/**
 * Returns `position` labelled with its nearest address, or with its coordinates if the lookup
 * fails. It returns null without a `position` and during the lookup.
 */
export function usePositionAddress(position) {
  const { data: nearestAddress, isPending } = useNearestAddress(position);

  return useMemo(() => {
    if (!position || isPending) return null;
    const { lat, lng } = position;
    return { lat, lng, label: nearestAddress?.label ?? formatCoordinates(position) };
  }, [position, isPending, nearestAddress]);
}

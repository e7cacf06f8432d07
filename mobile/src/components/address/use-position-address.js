import { useMemo } from "react";

import { useNearestAddress } from "@/api/addresses";

/**
 * Returns `position` labelled with its nearest address, or with its coordinates if the lookup
 * fails. It returns null without a `position` and during the lookup.
 */
export function usePositionAddress(position) {
  const { data: nearestAddress, isPending } = useNearestAddress(position);

  return useMemo(() => {
    if (!position || isPending) return null;
    const { lat, lng } = position;
    return { lat, lng, label: nearestAddress?.label ?? `${lat.toFixed(5)}, ${lng.toFixed(5)}` };
  }, [position, isPending, nearestAddress]);
}

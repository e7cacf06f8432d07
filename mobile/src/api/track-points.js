import { skipToken, useQuery } from "@tanstack/react-query";

import { api } from "@/api/client";
import { queryClient } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";

/** @typedef {import("./schema").Position} TrackPoint */

/**
 * @param {TrackPoint[]} points
 * @returns {Promise<import("./schema").TrackPointReceipt>}
 */
export function postTrackPoints(points) {
  return api.post("/track-points", { points });
}

/**
 * The provider's newest known position in `job`, or null. Points have a cache entry of their own,
 * so a new one re-renders only the components that call this hook.
 */
export function useProviderPosition(job) {
  const { data: point } = useQuery({ queryKey: queryKeys.trackPoint(job.id), queryFn: skipToken });
  return selectNewestPoint(job.providerPosition, point);
}

export function cacheTrackPoint(jobId, point) {
  queryClient.setQueryData(queryKeys.trackPoint(jobId), (cachedPoint) =>
    selectNewestPoint(cachedPoint, point)
  );
}

function selectNewestPoint(first, second) {
  if (!first || !second) return first ?? second ?? null;
  return Date.parse(first.at) > Date.parse(second.at) ? first : second;
}

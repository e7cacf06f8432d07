import { refreshRequestQueries } from "@/api/offers";
import { queryClient, refreshQueries } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { cacheTrackPoint } from "@/api/track-points";

// Stored events carry ids, so their handlers refetch. Transient events carry the data itself.
const EVENT_HANDLERS = {
  "offer.new": ({ requestId }) => refreshRequestQueries(requestId),
  "offer.update": refreshNegotiation,
  "request.update": refreshNegotiation,
  "job.status": ({ jobId }) =>
    refreshQueries(queryKeys.job(jobId), queryKeys.jobLists, queryKeys.nearbyRequests),
  "chat.message": ({ threadId }) =>
    refreshQueries(queryKeys.messages(threadId), queryKeys.unreadCounts),
  "pin.locked": ({ jobId }) => refreshQueries(queryKeys.job(jobId)),
  "provider.update": () => refreshQueries(queryKeys.provider, queryKeys.nearbyRequests),
  "track.point": ({ jobId, ...point }) => cacheTrackPoint(jobId, point),
  "request.new": upsertNearbyRequest,
  "request.closed": ({ requestId }) => removeNearbyRequest(requestId)
};

/** Updates the query cache for one event. Types from a newer server are ignored. */
export function applyEvent({ type, data }) {
  EVENT_HANDLERS[type]?.(data);
}

function refreshNegotiation({ requestId }) {
  refreshRequestQueries(requestId);
  // The thread of an offer becomes read-only when the offer or its request closes.
  refreshQueries(queryKeys.threads);
}

/** @param {import("@/api/schema").RequestDetail} request */
function upsertNearbyRequest(request) {
  updateNearbyRequests((requests) =>
    // A new request is appended, so that no card moves under the provider's finger.
    requests.some(({ id }) => id === request.id)
      ? requests.map((cached) => (cached.id === request.id ? request : cached))
      : [...requests, request]
  );
  refreshQueries(queryKeys.request(request.id));
}

function removeNearbyRequest(requestId) {
  updateNearbyRequests((requests) => requests.filter(({ id }) => id !== requestId));
  refreshQueries(queryKeys.request(requestId));
}

function updateNearbyRequests(update) {
  const queryKey = queryKeys.nearbyRequests;
  const state = queryClient.getQueryState(queryKey);
  queryClient.setQueryData(queryKey, (requests) => requests && update(requests));
  // A response in flight may predate the event, and `setQueryData` clears an invalidation.
  if (state?.fetchStatus === "fetching" || state?.isInvalidated) refreshQueries(queryKey);
}

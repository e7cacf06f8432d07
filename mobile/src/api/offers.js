import { useMutation, useQuery } from "@tanstack/react-query";

import { api } from "@/api/client";
import { cacheJob } from "@/api/jobs";
import { refreshQueries } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { getRequestPath } from "@/api/requests";
import { useIdempotentBody } from "@/api/use-idempotent-body";

/** @returns {Promise<import("./schema").OfferDetail[]>} */
export async function fetchOffers(requestId, { signal } = {}) {
  return (await api.get(`${getRequestPath(requestId)}/offers`, { signal })).items;
}

export function useOffers(requestId) {
  return useQuery({
    queryKey: queryKeys.offers(requestId),
    queryFn: ({ signal }) => fetchOffers(requestId, { signal })
  });
}

export function useProviderCredentials(offerId) {
  return useQuery({
    queryKey: queryKeys.providerCredentials(offerId),
    /** @returns {Promise<import("./schema").ProviderCredentials>} */
    queryFn: ({ signal }) => api.get(`/offers/${encodeURIComponent(offerId)}/provider`, { signal })
  });
}

/** Takes an offer id and resolves to the new job. */
export function useAcceptOffer(requestId) {
  return useMutation({
    mutationFn: (offerId) => api.post(`/offers/${offerId}/accept`),
    onSuccess: cacheJob,
    onSettled: () => {
      refreshRequestQueries(requestId);
    }
  });
}

export function useRejectOffer(requestId) {
  return useMutation({
    mutationFn: (offerId) => api.post(`/offers/${offerId}/reject`),
    onSettled: (_offer, error) => refreshAfterResponse(requestId, error)
  });
}

/**
 * Takes a price. A retry never creates twice: at the same price it reuses the offer id, and at
 * another price the server refuses it while the first offer is pending.
 */
export function useCreateOffer(requestId) {
  const { buildBody, resetId } = useIdempotentBody();
  return useMutation({
    /** @returns {Promise<import("./schema").OfferDetail>} */
    mutationFn: (price) => api.post(`${getRequestPath(requestId)}/offers`, buildBody({ price })),
    onSuccess: resetId,
    onSettled: (_offer, error) => refreshAfterResponse(requestId, error)
  });
}

export function useWithdrawOffer(requestId) {
  return useMutation({
    mutationFn: (offerId) => api.post(`/offers/${offerId}/withdraw`),
    onSettled: (_offer, error) => refreshAfterResponse(requestId, error)
  });
}

/** Refetches whichever views of a request and its offers are on screen, in either role. */
export function refreshRequestQueries(requestId) {
  return refreshQueries(
    queryKeys.request(requestId),
    queryKeys.requestLists,
    queryKeys.offers(requestId),
    queryKeys.nearbyRequests
  );
}

/** After a connection failure a refetch would only delay the error message. */
async function refreshAfterResponse(requestId, error) {
  if (!error?.isTransient) await refreshRequestQueries(requestId);
}

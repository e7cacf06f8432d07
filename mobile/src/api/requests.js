import { useMutation, useQuery } from "@tanstack/react-query";

import { api } from "@/api/client";
import { refreshQueries, replaceQueryData } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";

/** @typedef {import("./schema").RequestDetail} RequestDetail */

export function useOpenRequests() {
  return useQuery({
    queryKey: queryKeys.openRequests,
    /** @returns {Promise<RequestDetail[]>} */
    queryFn: async ({ signal }) =>
      (await api.get("/requests", { params: { status: "open" }, signal })).items
  });
}

export function useRequest(requestId) {
  return useQuery({
    queryKey: queryKeys.request(requestId),
    /** @returns {Promise<RequestDetail>} */
    queryFn: ({ signal }) => api.get(getRequestPath(requestId), { signal })
  });
}

export function useCreateRequest() {
  return useMutation({
    /** @param {import("./schema").RequestCreate} input */
    mutationFn: (input) => api.post("/requests", input),
    onSuccess: (request) => {
      refreshQueries(queryKeys.recentAddresses);
      return cacheRequest(request);
    }
  });
}

export function useRaisePrice(requestId) {
  return useMutation({
    mutationFn: (offeredPrice) => api.patch(getRequestPath(requestId), { offeredPrice }),
    onSuccess: cacheRequest
  });
}

export function useCancelRequest(requestId) {
  return useMutation({
    mutationFn: () => api.post(`${getRequestPath(requestId)}/cancel`),
    onSuccess: cacheRequest
  });
}

/** `requestId` can come from a deep link, so it is encoded. */
export function getRequestPath(requestId) {
  return `/requests/${encodeURIComponent(requestId)}`;
}

function cacheRequest(request) {
  refreshQueries(queryKeys.requestLists);
  return replaceQueryData(queryKeys.request(request.id), request);
}

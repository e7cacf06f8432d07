import { useInfiniteQuery, useMutation } from "@tanstack/react-query";

import { api } from "@/api/client";
import { buildPagedQueryOptions } from "@/api/paging";
import { refreshQueries } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";

export function useBlockedUsers() {
  return useInfiniteQuery(
    buildPagedQueryOptions({ queryKey: queryKeys.blockedUsers, url: "/me/blocked-users" })
  );
}

export function useBlockUser() {
  return useMutation({
    mutationFn: (userId) => api.post("/me/blocked-users", { userId }),
    onSuccess: refreshBlockQueries
  });
}

export function useUnblockUser() {
  return useMutation({
    mutationFn: (userId) => api.delete(`/me/blocked-users/${userId}`),
    onSuccess: refreshBlockQueries
  });
}

function refreshBlockQueries() {
  refreshQueries(queryKeys.threads, queryKeys.nearbyRequests);
  return refreshQueries(queryKeys.blockedUsers);
}

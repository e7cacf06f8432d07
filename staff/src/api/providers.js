import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import { useDebouncedValue } from "@trato/mobile/src/api/use-debounced-value";

import { api } from "@/api/client";
import { LIST_REFRESH_INTERVAL_MS } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { usePagedQuery } from "@/api/use-paged-query";

/** @import { StaffProviderDetail, StaffProviderSummary } from "@trato/mobile/src/api/schema" */
/** @import { PagedQuery } from "@/api/use-paged-query" */

const SEARCH_DEBOUNCE_MS = 250;

/** @returns {PagedQuery<StaffProviderSummary>} */
export function useProviders({ searchText, status }) {
  const query = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
  return usePagedQuery(
    "/staff/providers",
    { query, status },
    { placeholderData: keepPreviousData }
  );
}

export function useProvider(providerId) {
  return useQuery({
    queryKey: queryKeys.provider(providerId),
    /** @returns {Promise<StaffProviderDetail>} */
    queryFn: ({ signal }) =>
      api.get(`/staff/providers/${encodeURIComponent(providerId)}`, { signal }),
    refetchInterval: LIST_REFRESH_INTERVAL_MS,
    // A review selects its first document on mount, so it must not start from a cached checklist.
    gcTime: 0
  });
}

/** @param {"suspend" | "reinstate"} action */
export function useChangeSuspension(providerId, action) {
  return useMutation({
    /** @returns {Promise<StaffProviderDetail>} */
    mutationFn: (reason) => api.post(`/staff/providers/${providerId}/${action}`, { reason })
  });
}

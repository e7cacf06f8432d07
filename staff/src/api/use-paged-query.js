import { useInfiniteQuery } from "@tanstack/react-query";

import { api } from "@/api/client";
import { LIST_REFRESH_INTERVAL_MS } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";

/**
 * @template Item
 * @typedef {import("@tanstack/react-query").UseInfiniteQueryResult<Item[]>} PagedQuery
 */

function flattenPages({ pages }) {
  return pages.flatMap((page) => page.items);
}

/** Reads a cursor-paged list and keeps it current. `data` holds the items of all loaded pages. */
export function usePagedQuery(url, params = {}, options = {}) {
  return useInfiniteQuery({
    queryKey: queryKeys.list(url, params),
    queryFn: ({ pageParam, signal }) =>
      api.get(url, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    refetchInterval: LIST_REFRESH_INTERVAL_MS,
    ...options
  });
}

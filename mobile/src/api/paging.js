import { infiniteQueryOptions } from "@tanstack/react-query";

import { api } from "@/api/client";

/** The options of an infinite query over the list at `url`. Its `data` is the loaded items. */
export function buildPagedQueryOptions({ queryKey, url, params }) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      api.get(url, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: listPageItems
  });
}

/** Fetches the next page of `query`, if it has one, without cancelling a refetch in flight. */
export function loadNextPage(query) {
  if (query.hasNextPage) query.fetchNextPage({ cancelRefetch: false });
}

function listPageItems({ pages }) {
  return pages.flatMap((page) => page.items);
}

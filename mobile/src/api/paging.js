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

function listPageItems({ pages }) {
  return pages.flatMap((page) => page.items);
}

import { skipToken, useQuery } from "@tanstack/react-query";

import { api } from "@/api/client";
import { queryKeys } from "@/api/query-keys";

/** Downloads `url` as a Blob, because an <img> element cannot send the bearer token. */
export function useFile(url) {
  return useQuery({
    queryKey: queryKeys.file(url),
    queryFn: url ? () => api.get(url, { responseType: "blob" }) : skipToken,
    staleTime: Infinity
  });
}

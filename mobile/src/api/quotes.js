import { useQuery } from "@tanstack/react-query";

import { api } from "@/api/client";
import { queryKeys } from "@/api/query-keys";

/**
 * The reference price and price bounds of a route. Disabled until both ends are set.
 *
 * @param {import("./schema").QuoteInput} input
 */
export function useQuote(input) {
  return useQuery({
    queryKey: queryKeys.quote(input),
    /** @returns {Promise<import("./schema").Quote>} */
    queryFn: () => api.post("/quotes", input),
    enabled: Boolean(input.pickup && input.dropoff)
  });
}

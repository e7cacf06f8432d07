import { useQuery } from "@tanstack/react-query";

import { api } from "@/api/client";
import { queryKeys } from "@/api/query-keys";

/** `data` is null for a user who has no provider profile yet. */
export function useEarnings() {
  return useQuery({ queryKey: queryKeys.earnings, queryFn: fetchEarnings });
}

/** @returns {Promise<import("./schema").Earnings | null>} */
async function fetchEarnings({ signal }) {
  try {
    return await api.get("/provider/earnings", { signal });
  } catch (error) {
    if (error.code === "role_required") return null;
    throw error;
  }
}

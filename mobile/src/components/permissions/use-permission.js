import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";

import { replaceQueryData } from "@/api/query-client";

/**
 * The system permission of `adapter`. `status` is undefined until it has been read, and it is read
 * again on each return to the foreground, because the user can change it in the system settings.
 */
export function usePermission(queryKey, adapter) {
  const { data: status } = useQuery({
    queryKey,
    queryFn: () => adapter.getPermission(),
    networkMode: "always",
    refetchOnWindowFocus: "always"
  });

  const requestPermission = useCallback(async () => {
    const newStatus = await adapter.requestPermission();
    await replaceQueryData(queryKey, newStatus);
    return newStatus;
  }, [adapter, queryKey]);

  return { status, requestPermission };
}

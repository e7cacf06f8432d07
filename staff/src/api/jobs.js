import { useMutation, useQuery } from "@tanstack/react-query";

import { api } from "@/api/client";
import { LIVE_REFRESH_INTERVAL_MS } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { usePagedQuery } from "@/api/use-paged-query";

/** @import { MessageDetail, StaffJob, StaffJobDetail } from "@trato/mobile/src/api/schema" */
/** @import { PagedQuery } from "@/api/use-paged-query" */

/** @returns {PagedQuery<StaffJob>} */
export function useOpenJobs() {
  return usePagedQuery("/staff/jobs");
}

export function useJob(jobId) {
  return useQuery({
    queryKey: queryKeys.job(jobId),
    /** @returns {Promise<StaffJobDetail>} */
    queryFn: ({ signal }) => api.get(`/staff/jobs/${encodeURIComponent(jobId)}`, { signal }),
    refetchInterval: ({ state }) => state.data?.closedAt === null && LIVE_REFRESH_INTERVAL_MS
  });
}

/** @returns {PagedQuery<MessageDetail>} Newest first. */
export function useJobMessages(jobId) {
  const options = { refetchInterval: LIVE_REFRESH_INTERVAL_MS };
  return usePagedQuery(`/staff/jobs/${jobId}/messages`, {}, options);
}

export function useCloseJob(jobId) {
  return useMutation({
    /** @returns {Promise<StaffJobDetail>} */
    mutationFn: (reason) => api.post(`/staff/jobs/${jobId}/close`, { reason })
  });
}

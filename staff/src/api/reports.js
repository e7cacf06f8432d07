import { useMutation } from "@tanstack/react-query";

import { api } from "@/api/client";
import { usePagedQuery } from "@/api/use-paged-query";

/** @import { StaffReport } from "@trato/mobile/src/api/schema" */
/** @import { PagedQuery } from "@/api/use-paged-query" */

/** @returns {PagedQuery<StaffReport>} */
export function useReports(status) {
  return usePagedQuery("/staff/reports", { status });
}

export function useResolveReport(reportId) {
  return useMutation({
    /** @returns {Promise<StaffReport>} */
    mutationFn: (note) => api.post(`/staff/reports/${reportId}/resolve`, { note })
  });
}

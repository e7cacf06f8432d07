import { useMutation } from "@tanstack/react-query";

import { api } from "@/api/client";
import { useIdempotentBody } from "@/api/use-idempotent-body";

export function useCreateReport(jobId) {
  const { buildBody } = useIdempotentBody();
  return useMutation({
    mutationFn: ({ category, description }) =>
      api.post(`/jobs/${jobId}/reports`, buildBody({ category, description }))
  });
}

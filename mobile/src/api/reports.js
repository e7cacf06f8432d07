import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useRef } from "react";

import { api } from "@/api/client";

/** Takes `{category, description}`. A retry of the same report reuses its id. */
export function useCreateReport(jobId) {
  const report = useRef(null);
  return useMutation({
    mutationFn: ({ category, description }) => {
      if (report.current?.category !== category || report.current.description !== description) {
        report.current = { id: randomUUID(), category, description };
      }
      return api.post(`/jobs/${jobId}/reports`, report.current);
    }
  });
}

import { useMutation, useQuery } from "@tanstack/react-query";

import { api } from "@/api/client";
import { refreshQueries, replaceQueryData } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { saveJobPin } from "@/state/job-pin-store";

/** @typedef {import("./schema").JobDetail} JobDetail */

/**
 * The jobs that are neither completed nor cancelled, in which the user has `role`.
 *
 * @param {"customer" | "provider"} role
 */
export function useOpenJobs(role) {
  return useQuery({
    queryKey: queryKeys.openJobs,
    /** @returns {Promise<import("./schema").JobSummary[]>} */
    queryFn: async ({ signal }) =>
      (await api.get("/jobs", { params: { state: "open" }, signal })).items,
    select: (jobs) => jobs.filter((job) => job.role === role)
  });
}

/** The job that the user is carrying out as a provider, or undefined. There is at most one. */
export function useActiveProviderJob() {
  return useOpenJobs("provider").data?.find((job) => job.isActive);
}

export function useJob(jobId) {
  return useQuery({
    queryKey: queryKeys.job(jobId),
    /** @returns {Promise<JobDetail>} */
    queryFn: ({ signal }) => api.get(`/jobs/${encodeURIComponent(jobId)}`, { signal })
  });
}

/**
 * A mutation whose variables are the body of `POST /jobs/{jobId}/{action}`.
 *
 * @param {string} jobId
 * @param {"arrive" | "start" | "pick-up" | "complete" | "cancel" | "regenerate-pin"} action
 */
export function useJobAction(jobId, action) {
  return useMutation({
    /** @returns {Promise<JobDetail>} */
    mutationFn: (body = {}) => api.post(`/jobs/${jobId}/${action}`, body),
    onSuccess: cacheJob,
    // A refusal means that the cached job is outdated, or that it counted a PIN attempt.
    onError: (error) => (error.isTransient ? undefined : refreshQueries(queryKeys.job(jobId)))
  });
}

export function useRateJob(jobId) {
  return useMutation({
    /** @param {import("./schema").RatingCreate} rating */
    mutationFn: (rating) => api.post(`/jobs/${jobId}/ratings`, rating),
    onSettled: () => {
      refreshQueries(queryKeys.job(jobId), queryKeys.jobLists, queryKeys.me);
    }
  });
}

/** Caches a job from a response. Its `pin` goes to the secure store, never to the query cache. */
export async function cacheJob({ pin, ...job }) {
  if (pin) await saveJobPin({ jobId: job.id, pin, pinVersion: job.pinVersion });
  await replaceQueryData(queryKeys.job(job.id), job);
  refreshQueries(queryKeys.jobLists);
}

import { useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";

import { api } from "@/api/client";
import { buildPagedQueryOptions } from "@/api/paging";
import { refreshQueries, replaceQueryData } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { saveJobPin } from "@/state/job-pin-store";

/** @typedef {import("./schema").JobDetail} JobDetail */

const MAX_PAGE_SIZE = 100;

/** @returns {Promise<import("./schema").JobSummary[]>} */
export async function fetchOpenJobs({ signal } = {}) {
  const params = { state: "open", limit: MAX_PAGE_SIZE };
  return (await api.get("/jobs", { params, signal })).items;
}

/** @returns {Promise<JobDetail>} */
export function fetchJob(jobId, { signal } = {}) {
  return api.get(`/jobs/${encodeURIComponent(jobId)}`, { signal });
}

/**
 * The jobs that are neither completed nor cancelled, in which the user has `role`. Active jobs come
 * first, then upcoming ones by their scheduled time.
 *
 * @param {"customer" | "provider"} role
 */
export function useOpenJobs(role) {
  return useQuery({
    queryKey: queryKeys.openJobs,
    queryFn: fetchOpenJobs,
    select: (jobs) => jobs.filter((job) => job.role === role).sort(compareUrgency)
  });
}

function compareUrgency(first, second) {
  const getDueTime = (job) => (job.isActive ? 0 : Date.parse(job.request.scheduledAt));
  return getDueTime(first) - getDueTime(second);
}

/** The closed jobs in which the user had `role`, newest first. `data` joins the loaded pages. */
export function useJobHistory(role) {
  return useInfiniteQuery(
    buildPagedQueryOptions({
      queryKey: queryKeys.jobHistory(role),
      url: "/jobs",
      params: { state: "closed", role }
    })
  );
}

/** The job that the user is carrying out as a provider, or undefined. There is at most one. */
export function useActiveProviderJob() {
  return useOpenJobs("provider").data?.find((job) => job.isActive);
}

export function buildJobQueryOptions(jobId) {
  return { queryKey: queryKeys.job(jobId), queryFn: ({ signal }) => fetchJob(jobId, { signal }) };
}

export function useJob(jobId) {
  return useQuery(buildJobQueryOptions(jobId));
}

/**
 * A mutation whose variables are the body of `POST /jobs/{jobId}/{action}`.
 *
 * @param {string} jobId
 * @param {string} action "pick-up" and "complete" go through the outbox instead.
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

/**
 * Sends a step from the outbox. A 409 means that the job has moved on, for example because the
 * other party ended it, so the step is obsolete and counts as done.
 *
 * @param {string} jobId
 * @param {"pick-up" | "complete"} action
 */
export async function postJobStep(jobId, action, body = {}) {
  try {
    await cacheJob(await api.post(`/jobs/${jobId}/${action}`, body));
  } catch (error) {
    if (error.status !== 409) throw error;
    await refreshQueries(queryKeys.job(jobId), queryKeys.jobLists);
  }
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

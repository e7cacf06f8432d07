import { useJob } from "@/api/jobs";

import { enqueueWrite } from "./outbox";
import { useOutboxEntries } from "./outbox-store";

export function markPickedUp(jobId) {
  return enqueueWrite("jobPickUp", { jobId });
}

/**
 * @param {string} jobId
 * @param {{ photoUri?: string | null, outcome?: string, reason?: string }} completion
 *   The local proof photo, or the `outcome` and `reason` of a failure.
 */
export function completeJob(jobId, completion) {
  return enqueueWrite("jobCompletion", { ...completion, jobId });
}

/** The job's unsent steps. `isWaiting` means that an attempt to send one has failed transiently. */
export function useJobProgress(jobId) {
  const entries = useOutboxEntries(({ payload }) => payload.jobId === jobId);
  const pickUpEntry = entries.find(({ kind }) => kind === "jobPickUp");
  const completionEntry = entries.find(({ kind }) => kind === "jobCompletion");
  const stepEntries = [pickUpEntry, completionEntry].filter(Boolean);
  return {
    pickUpEntry,
    completionEntry,
    failedEntry: stepEntries.find(({ error }) => error),
    isWaiting: stepEntries.some(({ failureCount }) => failureCount > 0)
  };
}

/** The loaded job with its unsent pick-up applied, so that the provider can continue offline. */
export function useOptimisticJob(jobId) {
  // A job from props would arrive one render after the entry's removal, and undo the pick-up.
  const { data: job } = useJob(jobId);
  const { pickUpEntry } = useJobProgress(jobId);
  if (!pickUpEntry || pickUpEntry.error || job?.status !== "started") return job;
  return {
    ...job,
    status: "picked_up",
    allowedActions: job.allowedActions.map((action) => (action === "pick_up" ? "complete" : action))
  };
}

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

/** Returns `job` with its unsent pick-up applied, so that the provider can continue offline. */
export function useOptimisticJob(job) {
  const { pickUpEntry } = useJobProgress(job.id);
  if (!pickUpEntry || pickUpEntry.error || job.status !== "started") return job;
  return {
    ...job,
    status: "picked_up",
    allowedActions: job.allowedActions.map((action) => (action === "pick_up" ? "complete" : action))
  };
}

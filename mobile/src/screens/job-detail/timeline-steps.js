import { isJobClosed } from "@/components/job/job-phase";
import { isShipment } from "@/components/request/services";

const RIDE_STATUSES = ["assigned", "arrived", "started", "completed"];
const SHIPMENT_STATUSES = ["assigned", "arrived", "started", "picked_up", "completed"];

/**
 * Lists the phases that `job` has reached, then those still ahead of an open job, whose `at` is
 * null. A failed job ends with its outcome in place of "completed".
 *
 * @returns {{ phase: string, at: string | null }[]}
 */
export function listTimelineSteps(job) {
  const reachedSteps = job.timeline.map(({ status, at }) => ({
    phase: status === "completed" ? (job.outcome ?? status) : status,
    at
  }));
  if (isJobClosed(job)) return reachedSteps;

  const statuses = isShipment(job.request) ? SHIPMENT_STATUSES : RIDE_STATUSES;
  const pendingStatuses = statuses.slice(statuses.indexOf(job.status) + 1);
  return [...reachedSteps, ...pendingStatuses.map((phase) => ({ phase, at: null }))];
}

import { getServerTime } from "@/api/server-clock";
import { enqueueWrite } from "@/outbox/outbox";

import { useEmergencyPosition } from "./use-emergency-position";

/** Returns a function that queues a safety event of `job` and returns it, without waiting. */
export function useSafetyLog(job) {
  const getRecentPosition = useEmergencyPosition(job);

  /** @param {"share" | "call"} kind */
  return function logSafetyEvent(kind) {
    const at = new Date(getServerTime()).toISOString();
    const event = { jobId: job.id, kind, position: getRecentPosition(), at };
    enqueueWrite("safetyEvent", event);
    return event;
  };
}

import { api } from "@/api/client";
import { replaceQueryData } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";

/** @param {import("./schema").SafetyEventCreate} event */
export async function postSafetyEvent(event) {
  await api.post("/safety-events", event);
  if (event.kind !== "share") return;
  // Tracking starts from the outbox entry, and must not stop between its removal and a refetch.
  await replaceQueryData(
    queryKeys.job(event.jobId),
    (job) => job && { ...job, sharesLocation: job.isActive }
  );
}

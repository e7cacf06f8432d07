import { api } from "@/api/client";
import { refreshQueries } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";

/** @param {import("./schema").SafetyEventCreate} event */
export async function postSafetyEvent(event) {
  await api.post("/safety-events", event);
  // A share sets the job's `sharesLocation`.
  if (event.kind === "share") refreshQueries(queryKeys.job(event.jobId));
}

/** @import { StaffJob, StaffUser } from "@trato/mobile/src/api/schema" */

/**
 * @param {StaffJob} job
 * @param {string} userId The id of the job's customer or provider.
 * @returns {{role: "customer" | "provider", user: StaffUser}}
 */
export function getParty(job, userId) {
  const role = job.customer.id === userId ? "customer" : "provider";
  return { role, user: job[role] };
}

import { useQueries } from "@tanstack/react-query";

import { useMe } from "@/api/account";
import { buildJobQueryOptions, useActiveProviderJob, useOpenJobs } from "@/api/jobs";
import { useProvider } from "@/api/provider";
import { useOutboxEntries } from "@/outbox/outbox-store";

/**
 * What the user's position is needed for. `mode` is undefined while the answer depends on data
 * that has not loaded, so that a start without a connection stops no running updates.
 *
 * @returns {import("./tracking").TrackingTarget}
 */
export function useTrackingTarget() {
  const isProvider = useMe().data?.roles.includes("provider");
  const { data: provider } = useProvider({ enabled: isProvider === true });
  const isOnline = isProvider && provider?.online;
  const providerJob = useActiveProviderJob();
  const isSharing = useIsSharingAsCustomer();

  if (providerJob) return { mode: "job", jobId: providerJob.id };
  if (isSharing) return { mode: "job" };
  if (isOnline) return { mode: "availability" };
  return isSharing === undefined || isOnline === undefined ? {} : { mode: "none" };
}

/** @param {import("@/outbox/outbox-store").OutboxEntry} entry */
export function isQueuedShare({ kind, payload, error }) {
  return kind === "safetyEvent" && payload.kind === "share" && !error;
}

function useIsSharingAsCustomer() {
  const { data: openJobs } = useOpenJobs("customer");
  const activeJobIds = (openJobs ?? []).filter((job) => job.isActive).map((job) => job.id);
  const queuedShares = useOutboxEntries(isQueuedShare);
  const jobQueries = useQueries({ queries: activeJobIds.map(buildJobQueryOptions) });
  const activeJobs = jobQueries.map((query) => query.data);

  // A share opens WhatsApp before the server answers, and Android starts updates only in the
  // foreground. They therefore start as soon as the share is queued.
  if (queuedShares.some(({ payload }) => activeJobIds.includes(payload.jobId))) return true;
  if (!openJobs || activeJobs.includes(undefined)) return undefined;
  return activeJobs.some((job) => job.sharesLocation);
}

import { useEffect } from "react";

import { useAdapters } from "@/adapters";
import { startCachePersistence } from "@/api/cache-persistence";
import { useJob, useOpenJobs } from "@/api/jobs";
import { useMessages, useThread } from "@/api/threads";
import { useLocationSharing } from "@/location/use-location-sharing";
import { usePositionReporting } from "@/location/use-position-reporting";
import { configureOutbox } from "@/outbox/outbox";
import { startOutboxRetries } from "@/outbox/retries";
import { startRealtime } from "@/realtime/connection";

/**
 * The work that runs on every screen while a user is signed in. It is a leaf of the component
 * tree, so that the queries it observes re-render no screen.
 */
export function SessionServices({ token }) {
  const { uploadFile } = useAdapters();
  const { data: customerJobs = [] } = useOpenJobs("customer");
  const { data: providerJobs = [] } = useOpenJobs("provider");

  useEffect(() => startRealtime(token), [token]);
  useEffect(() => {
    configureOutbox(uploadFile);
    return startOutboxRetries();
  }, [uploadFile]);
  useEffect(() => startCachePersistence(), []);
  usePositionReporting();

  const activeJobs = [...customerJobs, ...providerJobs].filter((job) => job.isActive);
  return activeJobs.map(({ id, threadId }) => (
    <ActiveJobServices key={id} jobId={id} threadId={threadId} />
  ));
}

/** Observes a job and its chat, which keeps them current and in the persisted cache. */
function ActiveJobServices({ jobId, threadId }) {
  const { data: job } = useJob(jobId);
  useThread(threadId);
  useMessages(threadId);
  useLocationSharing(job);
  return null;
}

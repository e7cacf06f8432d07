import { useEffect } from "react";

import { startCachePersistence } from "@/api/cache-persistence";
import { useJob, useOpenJobs } from "@/api/jobs";
import { useMessages, useThread } from "@/api/threads";
import { useLocationTracking } from "@/location/use-location-tracking";
import { syncReminders } from "@/notifications/reminders";
import { useNotificationPermission } from "@/notifications/use-notification-permission";
import { startOutboxRetries } from "@/outbox/retries";
import { startRealtime } from "@/realtime/connection";

/**
 * The work that runs on every screen while a user is signed in. It is a leaf of the component
 * tree, so that the queries it observes re-render no screen.
 */
export function SessionServices({ token }) {
  const { data: customerJobs } = useOpenJobs("customer");
  const { data: providerJobs } = useOpenJobs("provider");
  const canNotify = useNotificationPermission().status === "granted";

  useEffect(() => startRealtime(token), [token]);
  useEffect(() => startOutboxRetries(), []);
  useEffect(() => startCachePersistence(), []);
  useLocationTracking();
  useEffect(() => {
    if (canNotify && customerJobs && providerJobs)
      syncReminders([...customerJobs, ...providerJobs]);
  }, [customerJobs, providerJobs, canNotify]);

  if (!customerJobs || !providerJobs) return null;
  const activeJobs = [...customerJobs, ...providerJobs].filter((job) => job.isActive);
  return activeJobs.map(({ id, threadId }) => (
    <ActiveJobServices key={id} jobId={id} threadId={threadId} />
  ));
}

/** Observes a job and its chat, which keeps them current and in the persisted cache. */
function ActiveJobServices({ jobId, threadId }) {
  useJob(jobId);
  useThread(threadId);
  useMessages(threadId);
  return null;
}

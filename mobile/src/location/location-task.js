import { onlineManager } from "@tanstack/react-query";

import { refreshQueries } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { cacheTrackPoint } from "@/api/track-points";
import { translateNotification } from "@/notifications/notification-text";
import { showNotification } from "@/notifications/notifications";
import { flushOutbox } from "@/outbox/outbox";
import { listQueuedEntries } from "@/outbox/outbox-store";
import { sendSocketMessage } from "@/realtime/connection";
import { pollEvents, pollNearbyRequests } from "@/realtime/polling";
import { isAppInBackground } from "@/state/app-state";
import { isSessionMissing, isSignedIn, restoreAuth, useAuthStore } from "@/state/auth-store";

import { bufferPoints, flushPointBuffer, isPointBufferEmpty } from "./point-buffer";
import { getTrackingTarget, samplePoints, setTrackingMode, stopTracking } from "./tracking";
import { isQueuedShare } from "./use-tracking-target";

/**
 * Handles one delivery of fixes. The system can start the process for this call alone, so it needs
 * neither React nor the socket, and it awaits all of its work.
 *
 * @param {import("@/adapters").Fix[]} fixes
 */
export async function runLocationTask(fixes) {
  const points = samplePoints(fixes);
  if (points.length === 0) return;

  const { jobId } = getTrackingTarget();
  if (jobId) cacheTrackPoint(jobId, points.at(-1));
  if (sendOverSocket(points)) return;

  await bufferPoints(points);
  await restoreAuth();
  if (isSignedIn()) await syncWithServer();
  else if (await isSessionMissing()) await stopTracking();
}

/** Returns false if `points` must go over HTTP, which confirms that they were stored. */
function sendOverSocket(points) {
  // In the background the system can cut the socket without closing it.
  if (isAppInBackground() || !onlineManager.isOnline() || !isPointBufferEmpty()) return false;
  return points.every((point) => sendSocketMessage({ type: "track.point", data: point }));
}

async function syncWithServer() {
  // The server needs a customer's points only after it has received their share.
  const hasQueuedShare = listQueuedEntries().some(isQueuedShare);
  const receipt = await flushPointBuffer();
  if (!receipt) return;

  const mode = hasQueuedShare && receipt.trackingMode === "none" ? "job" : receipt.trackingMode;
  // The next position repeats whatever fails here.
  await Promise.allSettled([
    applyTrackingMode(mode),
    pollEvents(),
    mode === "availability" && pollNearbyRequests(),
    flushOutbox()
  ]);
  // This comes last, because the system suspends the app once the updates stop.
  if (getTrackingTarget().mode === "none") await stopTracking();
}

async function applyTrackingMode(mode) {
  const previousMode = getTrackingTarget().mode;
  if (mode === previousMode) return;
  refreshQueries(queryKeys.live);
  // In the foreground, `useLocationTracking` derives the mode from those queries.
  if (!isAppInBackground()) return;

  setTrackingMode(mode);
  if (previousMode === "availability" && mode === "none") {
    const { userId } = useAuthStore.getState();
    const text = translateNotification("offline");
    await showNotification(userId, { channel: "requests", path: "/", ...text });
  }
}

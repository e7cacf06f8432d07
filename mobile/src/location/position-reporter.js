import { refreshQueries } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { getServerTime } from "@/api/server-clock";
import { cacheTrackPoint, postTrackPoints } from "@/api/track-points";
import { sendSocketMessage } from "@/realtime/connection";

const REPORT_INTERVALS_MS = { job: 5000, availability: 30_000 };
// A fix that arrives slightly early must not postpone the report by a whole interval.
const INTERVAL_TOLERANCE_MS = 500;

/**
 * Reports the device's position at the interval of `trackingMode`. Returns a stop function.
 *
 * @param {import("@/adapters").LocationAdapter} location
 * @param {{ trackingMode: "job" | "availability", jobId?: string }} options
 */
export function startPositionReporting(location, { trackingMode, jobId }) {
  const intervalMs = REPORT_INTERVALS_MS[trackingMode];
  let lastReportTime = -Infinity;
  let subscription;
  let retryTimer;
  let isStopped = false;

  function handlePosition({ lat, lng }) {
    // iOS ignores the requested interval, so positions are throttled here.
    const elapsedMs = performance.now() - lastReportTime;
    if (isStopped || elapsedMs < intervalMs - INTERVAL_TOLERANCE_MS) return;
    lastReportTime = performance.now();

    const point = { lat, lng, at: new Date(getServerTime()).toISOString() };
    if (jobId) cacheTrackPoint(jobId, point);
    reportPoint(point, trackingMode);
  }

  async function startWatching() {
    try {
      subscription = await location.watchPosition({ intervalMs }, handlePosition);
      if (isStopped) subscription.remove();
    } catch {
      // Watching fails while location services are off, and the user can turn them on at any time.
      if (!isStopped) retryTimer = setTimeout(startWatching, intervalMs);
    }
  }

  startWatching();

  return function stopPositionReporting() {
    isStopped = true;
    clearTimeout(retryTimer);
    subscription?.remove();
  };
}

async function reportPoint(point, trackingMode) {
  if (sendSocketMessage({ type: "track.point", data: point })) return;
  try {
    const response = await postTrackPoints([point]);
    // Without the socket, only this response reveals that a job has started or closed.
    if (response.trackingMode !== trackingMode) refreshQueries(queryKeys.live);
  } catch {
    // The next point supersedes this one.
  }
}

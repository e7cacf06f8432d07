import { getServerTime } from "@/api/server-clock";
import { isAppInBackground } from "@/state/app-state";
import { subscribeToSignOut } from "@/state/auth-store";

import { clearPointBuffer, restorePointBuffer } from "./point-buffer";

const REPORT_INTERVALS_MS = { foregroundJob: 5000, backgroundJob: 15_000, availability: 30_000 };
// Android cannot change this interval in the background, where an offer can be accepted. An idle
// provider therefore receives fixes at the interval of a job in the background.
const FIX_INTERVALS_MS = {
  job: REPORT_INTERVALS_MS.foregroundJob,
  availability: REPORT_INTERVALS_MS.backgroundJob
};
// A fix that arrives slightly early must not postpone the report by a whole interval.
const INTERVAL_TOLERANCE_MS = 500;

/**
 * @typedef {object} TrackingTarget
 * @property {import("@/api/schema").TrackingMode} [mode] Unknown when the process starts.
 * @property {string} [jobId] The job whose provider marker follows this device.
 */

let location;
/** @type {TrackingTarget} */
let target;
let lastSampleTimestamp;

subscribeToSignOut(() => location && stopTracking());

/**
 * Sets the adapter for code that runs outside React. Call it when the process starts.
 *
 * @param {import("@/adapters").LocationAdapter} adapter
 */
export function configureTracking(adapter) {
  location = adapter;
  target = {};
  lastSampleTimestamp = -Infinity;
  restorePointBuffer();
}

export function getTrackingTarget() {
  return target;
}

/** Changes the report interval of running updates. */
export function setTrackingMode(mode) {
  if (mode !== target.mode) target = { mode };
}

/**
 * Starts location updates, or changes their interval. Android rejects this in the background.
 *
 * @param {TrackingTarget} newTarget
 */
export function startTracking(newTarget) {
  target = newTarget;
  lastSampleTimestamp = -Infinity;
  return location.startUpdates({ intervalMs: FIX_INTERVALS_MS[newTarget.mode] });
}

export async function stopTracking() {
  target = { mode: "none" };
  await Promise.all([clearPointBuffer(), location.stopUpdates()]);
}

/**
 * Converts the fixes that are due to track points. iOS ignores the requested interval, and both
 * systems can deliver several fixes at once.
 *
 * @param {import("@/adapters").Fix[]} fixes
 */
export function samplePoints(fixes) {
  // The newest fix is taken to be current, since its timestamp can come from a wrong clock.
  const clockOffsetMs = getServerTime() - fixes.at(-1).timestamp;
  const minElapsedMs = getReportIntervalMs() - INTERVAL_TOLERANCE_MS;
  const points = [];
  for (const { lat, lng, timestamp } of fixes) {
    // The difference is negative after the clock is set back.
    if (Math.abs(timestamp - lastSampleTimestamp) < minElapsedMs) continue;
    lastSampleTimestamp = timestamp;
    points.push({ lat, lng, at: new Date(timestamp + clockOffsetMs).toISOString() });
  }
  return points;
}

function getReportIntervalMs() {
  if (target.mode === "availability") return REPORT_INTERVALS_MS.availability;
  return isAppInBackground()
    ? REPORT_INTERVALS_MS.backgroundJob
    : REPORT_INTERVALS_MS.foregroundJob;
}

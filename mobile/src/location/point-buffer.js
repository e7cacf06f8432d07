import { postTrackPoints } from "@/api/track-points";
import { readStoredValue, writeStoredValue } from "@/state/json-storage";

// The key has no user id, because the id is unknown while the secure store is unavailable.
const STORAGE_KEY = "trackPoints";
// The server's limit for one call, and about two hours of a job in the background.
export const MAX_POINT_COUNT = 500;

/** The points that the server has not confirmed, oldest first. */
let bufferedPoints = [];
let restoration;

/** Starts to load the points that an earlier process left unsent. */
export function restorePointBuffer() {
  restoration = readStoredValue(STORAGE_KEY).then((storedPoints) => {
    bufferedPoints = storedPoints ?? [];
  });
}

export function isPointBufferEmpty() {
  return bufferedPoints.length === 0;
}

/** Appends `newPoints`. A full buffer drops its oldest points. */
export function bufferPoints(newPoints) {
  return updatePoints((points) => [...points, ...newPoints].slice(-MAX_POINT_COUNT));
}

export function clearPointBuffer() {
  return updatePoints(() => []);
}

/**
 * Posts the whole buffer in one call, so that the newest point waits for no older one.
 *
 * @returns {Promise<import("@/api/schema").TrackPointReceipt | null>} Null if nothing was stored.
 */
export async function flushPointBuffer() {
  await restoration;
  if (isPointBufferEmpty()) return null;

  const sentPoints = new Set(bufferedPoints);
  let receipt = null;
  try {
    receipt = await postTrackPoints(bufferedPoints);
  } catch (error) {
    // A batch that is refused for any other reason is dropped, or it would block all later points.
    if (error.canRetryLater) return null;
  }
  await updatePoints((points) => points.filter((point) => !sentPoints.has(point)));
  return receipt;
}

async function updatePoints(update) {
  await restoration;
  bufferedPoints = update(bufferedPoints);
  await writeStoredValue(STORAGE_KEY, isPointBufferEmpty() ? null : bufferedPoints);
}

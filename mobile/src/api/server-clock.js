// The Date header is truncated to whole seconds, so a smaller change in the offset is noise.
const OFFSET_TOLERANCE_MS = 2500;

let offsetMs = 0;

/** Updates the offset between the device clock and the server's from a `Date` header. */
export function syncServerClock(dateHeader) {
  if (!dateHeader) return;
  const measuredOffsetMs = Date.parse(dateHeader) - Date.now();
  if (Math.abs(measuredOffsetMs - offsetMs) > OFFSET_TOLERANCE_MS) offsetMs = measuredOffsetMs;
}

/** Returns the server's time in epoch milliseconds, however the device clock is set. */
export function getServerTime() {
  return Date.now() + offsetMs;
}

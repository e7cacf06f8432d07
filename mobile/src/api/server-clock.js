import { createStore } from "zustand";

import { subscribeToSessionStart } from "@/state/auth-store";
import { readStoredValue, writeStoredValue } from "@/state/json-storage";

const STORAGE_KEY = "serverClockOffsetMs";
// The Date header is truncated to whole seconds, so a smaller change in the offset is noise.
const OFFSET_TOLERANCE_MS = 2500;

/** `isMeasured` is false until a response arrives, while `offsetMs` is that of an earlier run. */
export const serverClockStore = createStore(() => ({ offsetMs: 0, isMeasured: false }));

subscribeToSessionStart(restoreOffset);

/** Updates the offset between the device clock and the server's from a `Date` header. */
export function syncServerClock(dateHeader) {
  if (!dateHeader) return;
  const previous = serverClockStore.getState();
  const measuredOffsetMs = Date.parse(dateHeader) - Date.now();
  const hasChanged = Math.abs(measuredOffsetMs - previous.offsetMs) > OFFSET_TOLERANCE_MS;
  if (previous.isMeasured && !hasChanged) return;

  const offsetMs = hasChanged ? measuredOffsetMs : previous.offsetMs;
  serverClockStore.setState({ offsetMs, isMeasured: true });
  writeStoredValue(STORAGE_KEY, offsetMs);
}

/** Returns the server's time in epoch milliseconds, however the device clock is set. */
export function getServerTime() {
  return Date.now() + serverClockStore.getState().offsetMs;
}

async function restoreOffset() {
  const offsetMs = (await readStoredValue(STORAGE_KEY)) ?? 0;
  if (!serverClockStore.getState().isMeasured) serverClockStore.setState({ offsetMs });
}

import { useEffect } from "react";

import { useIsAppInBackground } from "@/state/app-state";

import { startTracking, stopTracking } from "./tracking";
import { useLocationPermission, useQuickSettingsRefresh } from "./use-location-permission";
import { useTrackingTarget } from "./use-tracking-target";

const START_RETRY_DELAY_MS = 5000;

/** Starts and stops location updates in the foreground. In the background the task stops them. */
export function useLocationTracking() {
  const { status } = useLocationPermission();
  const { mode, jobId } = useTrackingTarget();
  const isBackground = useIsAppInBackground();
  useQuickSettingsRefresh();

  useEffect(() => {
    if (isBackground || !mode) return;
    // With location services off, running updates are kept, so that they resume by themselves.
    if (mode === "none" || status === "denied" || status === "approximate") stopTracking();
    else if (status === "granted") return startTrackingWithRetries({ mode, jobId });
  }, [isBackground, status, mode, jobId]);
}

/**
 * Returns a function that cancels the retries but not the updates: Android unmounts the React tree
 * when it destroys the activity, and a job outlives that.
 */
function startTrackingWithRetries(target) {
  async function attemptStart() {
    try {
      await startTracking(target);
      clearInterval(retryTimer);
    } catch {
      // Location services were just turned off, or a system dialog covers the activity.
    }
  }

  const retryTimer = setInterval(attemptStart, START_RETRY_DELAY_MS);
  attemptStart();
  return () => clearInterval(retryTimer);
}

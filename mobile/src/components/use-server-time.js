import { useSyncExternalStore } from "react";

import { getServerTime } from "@/api/server-clock";

const MS_PER_SECOND = 1000;

function subscribeToClock(onTick) {
  const timer = setInterval(onTick, MS_PER_SECOND);
  return () => clearInterval(timer);
}

/** The seconds left until `timestamp` by the server's clock. It is 0 for null or a past time. */
export function useSecondsUntil(timestamp) {
  return useSyncExternalStore(subscribeToClock, () => {
    if (!timestamp) return 0;
    return Math.max(0, Math.ceil((Date.parse(timestamp) - getServerTime()) / MS_PER_SECOND));
  });
}

/** The seconds elapsed since `timestamp` by the server's clock. It is 0 for null. */
export function useSecondsSince(timestamp) {
  return useSyncExternalStore(subscribeToClock, () => {
    if (!timestamp) return 0;
    return Math.max(0, Math.floor((getServerTime() - Date.parse(timestamp)) / MS_PER_SECOND));
  });
}

import { focusManager } from "@tanstack/react-query";

import { calculateReconnectDelay } from "@/realtime/socket";

import { flushOutbox } from "./outbox";
import { listQueuedEntries, useOutboxStore } from "./outbox-store";

/**
 * Flushes the outbox now, on each return to the foreground, and with backoff after a transient
 * failure. Returns a stop function.
 */
export function startOutboxRetries() {
  let retryTimer;

  function scheduleRetry() {
    clearTimeout(retryTimer);
    const failureCounts = listQueuedEntries()
      .map((entry) => entry.failureCount)
      .filter((failureCount) => failureCount > 0);
    if (failureCounts.length === 0) return;
    retryTimer = setTimeout(flushOutbox, calculateReconnectDelay(Math.min(...failureCounts)));
  }

  const unsubscribeFromStore = useOutboxStore.subscribe(scheduleRetry);
  const unsubscribeFromFocus = focusManager.subscribe((isForeground) => {
    if (isForeground) flushOutbox();
  });
  flushOutbox();

  return function stopOutboxRetries() {
    unsubscribeFromStore();
    unsubscribeFromFocus();
    clearTimeout(retryTimer);
  };
}

/**
 * Applies a user's stored events once each and in id order, and fetches those that are missing.
 * It depends on neither React nor the socket.
 *
 * @param {object} options
 * @param {(since: number) => Promise<import("@/api/schema").EventPage>} options.fetchEvents
 * @param {(event: { id: number, type: string, data: object }) => void} options.onEvent
 * @param {(eventId: number) => void} options.onResync
 *   Called when the events up to `eventId` cannot be replayed.
 * @param {number | null} [options.initialEventId] The id of the last event already applied.
 */
export function createEventReplay({ fetchEvents, onEvent, onResync, initialEventId = null }) {
  let appliedEventId = initialEventId;
  let announcedEventId = 0;
  let activeReplay = null;
  let isStopped = false;

  function resyncAt(eventId) {
    appliedEventId = eventId;
    announcedEventId = eventId;
    onResync(eventId);
  }

  function applyIfNext(event) {
    if (appliedEventId === null || event.id !== appliedEventId + 1) return;
    appliedEventId = event.id;
    onEvent(event);
  }

  async function replayPages() {
    let hasMore = true;
    while (hasMore) {
      const announcedBeforeFetch = announcedEventId;
      const page = await fetchEvents(appliedEventId ?? 0);
      if (isStopped) return;
      if (page.resyncRequired || appliedEventId === null) return resyncAt(page.latestEventId);
      page.items.forEach(applyIfNext);
      const hasNewGap = announcedEventId > Math.max(announcedBeforeFetch, appliedEventId);
      hasMore = page.nextCursor !== null || hasNewGap;
    }
  }

  /** Concurrent calls share one run. Rejects if a fetch fails. */
  function replayMissedEvents() {
    activeReplay ??= replayPages().finally(() => {
      activeReplay = null;
    });
    return activeReplay;
  }

  /** Handles the server's statement that the user's events reach `eventId`. */
  async function receiveLatestEventId(eventId) {
    // Data fetched before the subscription began may already be outdated.
    if (appliedEventId === null) return resyncAt(eventId);
    if (eventId <= appliedEventId) return;
    announcedEventId = Math.max(announcedEventId, eventId);
    try {
      await replayMissedEvents();
    } catch {
      // The gap remains, so the next heartbeat repeats the fetch.
    }
  }

  return {
    receiveEvent(event) {
      applyIfNext(event);
      return receiveLatestEventId(event.id);
    },
    receiveLatestEventId,
    replayMissedEvents,
    /** Discards the result of a fetch in flight. */
    stop() {
      isStopped = true;
    }
  };
}

import { fetchEvents } from "@/api/events";
import { fetchOpenJobs } from "@/api/jobs";
import { fetchNearbyRequests } from "@/api/provider";
import { replaceQueryData } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { syncReminders } from "@/notifications/reminders";
import { notifyOfNewRequests } from "@/notifications/request-notifications";
import { createEventReplay } from "@/realtime/event-replay";
import { handleResync, handleStoredEvent } from "@/realtime/handle-event";
import { getEventCursor } from "@/state/seen-events-store";

/** Handles the stored events after the persisted cursor, without the socket. */
export async function pollEvents() {
  const events = [];
  const replay = createEventReplay({
    fetchEvents,
    initialEventId: getEventCursor(),
    onEvent: (event) => events.push(event),
    onResync: handleResync
  });
  await replay.replayMissedEvents();

  for (const event of events) await handleStoredEvent(event);
  if (events.some(({ type }) => type === "job.status")) await syncReminders(await fetchOpenJobs());
}

/** Notifies of new nearby requests, without the socket. Their events are not stored. */
export async function pollNearbyRequests() {
  const requests = await fetchNearbyRequests();
  await notifyOfNewRequests(requests);
  await replaceQueryData(queryKeys.nearbyRequests, requests);
}

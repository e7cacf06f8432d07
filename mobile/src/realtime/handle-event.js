import { refreshQueries } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { notifyOfEvent } from "@/notifications/event-notifications";
import {
  cancelRequestNotification,
  notifyOfNewRequests
} from "@/notifications/request-notifications";
import { applyEvent } from "@/realtime/apply-event";
import { getEventCursor, setEventCursor } from "@/state/seen-events-store";

/** Updates the cache and notifies. The socket and the location task can both deliver `event`. */
export async function handleStoredEvent(event) {
  applyEvent(event);
  if (event.id <= getEventCursor()) return;
  await Promise.all([setEventCursor(event.id), notifyOfEvent(event)]);
}

export async function handleTransientEvent(event) {
  applyEvent(event);
  if (event.type === "request.new") await notifyOfNewRequests([event.data]);
  if (event.type === "request.closed") await cancelRequestNotification(event.data.requestId);
}

/** Skips the events up to `eventId`, and refetches whatever they may have changed. */
export function handleResync(eventId) {
  setEventCursor(eventId);
  refreshQueries(queryKeys.live);
}

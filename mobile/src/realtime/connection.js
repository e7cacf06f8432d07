import { focusManager } from "@tanstack/react-query";

import { getBaseUrl } from "@/api/base-url";
import { fetchEvents } from "@/api/events";
import { refreshQueries } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { flushPointBuffer } from "@/location/point-buffer";
import { flushOutbox } from "@/outbox/outbox";
import { createEventReplay } from "@/realtime/event-replay";
import { handleResync, handleStoredEvent, handleTransientEvent } from "@/realtime/handle-event";
import { openSocket } from "@/realtime/socket";
import { isAppInBackground } from "@/state/app-state";
import { handleRejectedToken } from "@/state/auth-store";
import { getEventCursor } from "@/state/seen-events-store";

let currentSocket = null;

/** Opens the app's one socket and handles its events. Returns a stop function. */
export function startRealtime(token) {
  const replay = createEventReplay({
    fetchEvents,
    // A user who opens the app sees the current state, and needs no notification of past events.
    initialEventId: isAppInBackground() ? getEventCursor() : null,
    onEvent: handleStoredEvent,
    onResync: handleResync
  });

  // Each connection starts with a heartbeat, which is the first sign that the server is reachable.
  function handleHeartbeat({ latestEventId }) {
    replay.receiveLatestEventId(latestEventId);
    flushPointBuffer();
    flushOutbox();
  }

  function handleMessage(message) {
    if (message.type === "heartbeat") handleHeartbeat(message.data);
    else if (message.id) replay.receiveEvent(message);
    else handleTransientEvent(message);
  }

  const socket = openSocket({
    url: `${getBaseUrl().replace(/^http/, "ws")}/ws`,
    token,
    onMessage: handleMessage,
    // The events of the nearby list are transient, so replay does not cover them.
    onReconnect: () => refreshQueries(queryKeys.nearbyRequests),
    onUnauthorized: () => handleRejectedToken(token)
  });
  currentSocket = socket;
  const unsubscribeFromFocus = focusManager.subscribe((isForeground) => {
    if (isForeground) socket.reconnectNow();
  });

  return function stopRealtime() {
    unsubscribeFromFocus();
    replay.stop();
    socket.close();
  };
}

/** Returns false if `message` was not sent because the socket is not connected. */
export function sendSocketMessage(message) {
  return currentSocket?.send(message) ?? false;
}

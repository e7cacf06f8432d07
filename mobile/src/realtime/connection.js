import { focusManager } from "@tanstack/react-query";

import { getBaseUrl } from "@/api/base-url";
import { fetchEvents } from "@/api/events";
import { refreshQueries } from "@/api/query-client";
import { queryKeys } from "@/api/query-keys";
import { flushOutbox } from "@/outbox/outbox";
import { applyEvent } from "@/realtime/apply-event";
import { createEventReplay } from "@/realtime/event-replay";
import { openSocket } from "@/realtime/socket";
import { handleRejectedToken } from "@/state/auth-store";

let currentSocket = null;

/** Opens the app's one socket and feeds its events to the query cache. Returns a stop function. */
export function startRealtime(token) {
  const replay = createEventReplay({
    fetchEvents,
    onEvent: applyEvent,
    onResync: () => refreshQueries(queryKeys.live)
  });

  // Each connection starts with a heartbeat, which is the first sign that the server is reachable.
  function handleHeartbeat({ latestEventId }) {
    replay.receiveLatestEventId(latestEventId);
    flushOutbox();
  }

  function handleMessage(message) {
    if (message.type === "heartbeat") handleHeartbeat(message.data);
    else if (message.id) replay.receiveEvent(message);
    else applyEvent(message);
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

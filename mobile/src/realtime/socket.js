import { setServerReachable, useConnectionStore } from "@/api/connection-status";

export const RECONNECT_BASE_DELAY_MS = 1000;
export const RECONNECT_MAX_DELAY_MS = 30_000;
export const CONNECT_TIMEOUT_MS = 10_000;
// The server sends a heartbeat every 20 s, so this tolerates one late heartbeat.
export const HEARTBEAT_TIMEOUT_MS = 45_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;
// A single dropped connection is routine, and is not reported to the user.
const UNREACHABLE_FAILURE_COUNT = 2;

/** Exponential backoff. The jitter spreads out the reconnections after a server restart. */
export function calculateReconnectDelay(failureCount) {
  const maxDelayMs = Math.min(RECONNECT_BASE_DELAY_MS * 2 ** failureCount, RECONNECT_MAX_DELAY_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}

/**
 * Opens an authenticated WebSocket, and reopens it whenever it closes, its heartbeat stops or the
 * phone changes network. It reports whether the server is reachable to the connection store.
 *
 * @param {object} options
 * @param {string} options.url
 * @param {string} options.token
 * @param {(message: { id?: number, type: string, data: object }) => void} options.onMessage
 * @param {() => void} options.onReconnect Called when a connection after the first authenticates.
 * @param {() => void} options.onUnauthorized Called when the server rejects `token`.
 */
export function openSocket({ url, token, onMessage, onReconnect, onUnauthorized }) {
  let webSocket = null;
  let isAuthenticated = false;
  let hasEverAuthenticated = false;
  let failureCount = 0;
  // Holds the liveness timeout while a WebSocket exists, and the reconnect delay otherwise.
  let timer;

  function restartTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function openConnection() {
    webSocket = new WebSocket(url);
    webSocket.onopen = () => webSocket.send(JSON.stringify({ type: "auth", token }));
    webSocket.onmessage = handleMessage;
    webSocket.onclose = handleClose;
    restartTimer(scheduleReconnect, CONNECT_TIMEOUT_MS);
  }

  function closeConnection() {
    clearTimeout(timer);
    isAuthenticated = false;
    if (!webSocket) return;
    // A dead connection can take minutes to report its close, so its handlers are detached.
    Object.assign(webSocket, { onopen: null, onmessage: null, onclose: null });
    webSocket.close();
    webSocket = null;
  }

  function scheduleReconnect() {
    closeConnection();
    restartTimer(openConnection, calculateReconnectDelay(failureCount));
    failureCount += 1;
    if (failureCount >= UNREACHABLE_FAILURE_COUNT) setServerReachable(false);
  }

  /** Skips the remaining reconnect delay. */
  function reconnectNow() {
    if (!webSocket) openConnection();
  }

  function handleConnectionChange(state, previousState) {
    if (previousState.networkType && state.networkType !== previousState.networkType) {
      // A connection over the previous network is dead, although it has not closed yet.
      closeConnection();
      failureCount = 0;
      openConnection();
    } else if (state.isServerReachable && !previousState.isServerReachable) {
      reconnectNow();
    }
  }

  function handleMessage({ data }) {
    restartTimer(scheduleReconnect, HEARTBEAT_TIMEOUT_MS);
    if (!isAuthenticated && hasEverAuthenticated) onReconnect();
    isAuthenticated = true;
    hasEverAuthenticated = true;
    failureCount = 0;
    setServerReachable(true);
    onMessage(JSON.parse(data));
  }

  function handleClose({ code }) {
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      closeConnection();
      onUnauthorized();
    } else {
      scheduleReconnect();
    }
  }

  openConnection();
  const unsubscribeFromConnection = useConnectionStore.subscribe(handleConnectionChange);

  return {
    /** Returns false, and sends nothing, while there is no authenticated connection. */
    send(message) {
      if (isAuthenticated) webSocket.send(JSON.stringify(message));
      return isAuthenticated;
    },
    reconnectNow,
    close() {
      unsubscribeFromConnection();
      closeConnection();
      // Without a socket, nothing would clear a reported failure.
      setServerReachable(true);
    }
  };
}

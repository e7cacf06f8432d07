import { isAppInBackground } from "@/state/app-state";
import { subscribeToSessionStart, subscribeToSignOut } from "@/state/auth-store";

let pushGateway;
let currentPath = null;

subscribeToSessionStart((userId) => pushGateway?.register(userId));
subscribeToSignOut(() => pushGateway?.unregister());

/**
 * Sets the gateway for code that runs outside React. Call it before a session starts.
 *
 * @param {import("@/adapters").PushGateway} gateway
 */
export function configureNotifications(gateway) {
  pushGateway = gateway;
}

/** @returns {import("@/adapters").PushGateway} */
export function getPushGateway() {
  return pushGateway;
}

/** Records the path of the top screen, or null while no signed-in screen is mounted. */
export function setCurrentPath(path) {
  currentPath = path;
}

export function isPathVisible(path) {
  return path === currentPath && !isAppInBackground();
}

/**
 * Notifies `userId`, unless the screen at `path` is visible. The path is also the notification's
 * id, so a screen has at most one notification: the newest.
 */
export async function showNotification(userId, { channel, path, title, body }) {
  if (isPathVisible(path)) return;
  await pushGateway.send(userId, { id: path, channel, path, title, body });
}

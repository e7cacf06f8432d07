import { runLocationTask } from "@/location/location-task";
import { configureTracking } from "@/location/tracking";
import { configureNotifications } from "@/notifications/notifications";
import { configureOutbox } from "@/outbox/outbox";
import { configureSecureStorage } from "@/state/secure-storage";

/**
 * Passes the adapters to the code that runs outside React, and defines the location task. An entry
 * point calls it at module scope, because the system can start the process without a screen.
 *
 * @param {import("@/adapters").Adapters} adapters
 */
export function registerBackgroundServices(adapters) {
  configureSecureStorage(adapters.secureStore);
  configureOutbox(adapters.uploadFile, adapters.photoStore);
  configureNotifications(adapters.pushGateway);
  configureTracking(adapters.location);
  adapters.location.defineTask(runLocationTask);
}

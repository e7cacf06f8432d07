import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";

import { i18n } from "@/i18n";

const TASK_NAME = "location-updates";
const LAST_KNOWN_POSITION_LIMITS = { maxAge: 15_000, requiredAccuracy: 50 };

let previousCommand = Promise.resolve();

/** @type {import("@/adapters").LocationAdapter} */
export const location = {
  async getPermission() {
    return resolveStatus(await Location.getForegroundPermissionsAsync());
  },

  async requestPermission() {
    return resolveStatus(await Location.requestForegroundPermissionsAsync());
  },

  async getCurrentPosition() {
    // A new fix can take several seconds, so a recent and accurate one is preferred.
    const fix =
      (await Location.getLastKnownPositionAsync(LAST_KNOWN_POSITION_LIMITS)) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }));
    return getPosition(fix);
  },

  defineTask(onFixes) {
    TaskManager.defineTask(TASK_NAME, async ({ data, error }) => {
      // iOS reports an error while it has no fix, as in a tunnel, and then continues.
      if (error) return;
      await onFixes(
        data.locations.map((fix) => ({ ...getPosition(fix), timestamp: fix.timestamp }))
      );
    });
  },

  // Updates that start in the foreground continue in the background with the foreground permission.
  startUpdates({ intervalMs }) {
    return enqueueCommand(() =>
      Location.startLocationUpdatesAsync(TASK_NAME, {
        accuracy: Location.Accuracy.High,
        timeInterval: intervalMs,
        // With these two, a parked provider keeps reporting, and so stays online.
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        activityType: Location.ActivityType.AutomotiveNavigation,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: i18n.t("notifications:tracking.title"),
          notificationBody: i18n.t("notifications:tracking.body")
        }
      })
    );
  },

  stopUpdates() {
    return enqueueCommand(async () => {
      // Stopping a task that is not registered rejects.
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    });
  }
};

/** Runs commands in call order. A stop takes two native calls, and must not undo a later start. */
function enqueueCommand(command) {
  previousCommand = previousCommand.then(command, command);
  return previousCommand;
}

/** @returns {Promise<import("@/adapters").LocationStatus>} */
async function resolveStatus({ granted, canAskAgain, android, ios }) {
  // This comes first, because iOS reports "denied" while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) return "servicesOff";
  if (android?.accuracy === "coarse" || (granted && ios?.accuracy === "reduced")) {
    return "approximate";
  }
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

function getPosition({ coords }) {
  return { lat: coords.latitude, lng: coords.longitude };
}

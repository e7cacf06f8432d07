import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";

import { location } from "@/device/location";

jest.mock("expo-location");
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

const FIX = { coords: { latitude: -34.9, longitude: -56.2 } };
const POSITION = { lat: -34.9, lng: -56.2 };

it("uses a recent fix without waiting for a new one", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(FIX);

  expect(await location.getCurrentPosition()).toEqual(POSITION);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it("requests a new fix when there is no recent one", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(FIX);

  expect(await location.getCurrentPosition()).toEqual(POSITION);
});

it.each([
  [{ granted: true, android: { accuracy: "fine" } }, "granted"],
  [{ granted: true, ios: { accuracy: "full" } }, "granted"],
  [{ granted: true, android: { accuracy: "coarse" } }, "approximate"],
  [{ granted: true, ios: { accuracy: "reduced" } }, "approximate"],
  [{ granted: false, canAskAgain: true, ios: { accuracy: "reduced" } }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"]
])("maps the permission %j to %s", async (permission, expectedStatus) => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await location.getPermission()).toBe(expectedStatus);
});

it("reports that location services are off", async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await location.getPermission()).toBe("servicesOff");
});

describe("startUpdates", () => {
  async function getStartOptions() {
    await location.startUpdates({ intervalMs: 15_000 });
    return Location.startLocationUpdatesAsync.mock.lastCall[1];
  }

  it("updates by time and without pauses, so that a parked provider keeps reporting", async () => {
    expect(await getStartOptions()).toMatchObject({
      timeInterval: 15_000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false
    });
  });

  it("starts a foreground service", async () => {
    const { foregroundService } = await getStartOptions();

    expect(foregroundService.notificationTitle).toBe("Trato is sharing your location");
  });

  it("waits for a stop in progress", async () => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

    await Promise.all([location.stopUpdates(), location.startUpdates({ intervalMs: 5000 })]);

    const [stopOrder] = Location.stopLocationUpdatesAsync.mock.invocationCallOrder;
    const [startOrder] = Location.startLocationUpdatesAsync.mock.invocationCallOrder;
    expect(startOrder).toBeGreaterThan(stopOrder);
  });
});

it("does not stop updates that never started", async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

  await location.stopUpdates();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

describe("the task", () => {
  const onFixes = jest.fn();

  function executeTask(body) {
    location.defineTask(onFixes);
    const [, executor] = TaskManager.defineTask.mock.lastCall;
    return executor(body);
  }

  it("converts each fix", async () => {
    await executeTask({ data: { locations: [{ ...FIX, timestamp: 1000 }] }, error: null });

    expect(onFixes).toHaveBeenCalledWith([{ ...POSITION, timestamp: 1000 }]);
  });

  it("ignores a location error", async () => {
    await executeTask({ data: null, error: { code: 0, message: "Location unknown" } });

    expect(onFixes).not.toHaveBeenCalled();
  });
});

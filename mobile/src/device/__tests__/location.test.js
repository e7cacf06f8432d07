import * as Location from "expo-location";

import { location } from "@/device/location";

jest.mock("expo-location");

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

it("watches by time, so that a parked provider keeps reporting", async () => {
  await location.watchPosition({ intervalMs: 30_000 }, jest.fn());

  const [options] = Location.watchPositionAsync.mock.lastCall;
  expect(options).toMatchObject({ timeInterval: 30_000, distanceInterval: 0 });
});

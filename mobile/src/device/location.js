import * as Location from "expo-location";

const LAST_KNOWN_POSITION_LIMITS = { maxAge: 15_000, requiredAccuracy: 50 };

/** @type {import("@/adapters").LocationAdapter} */
export const location = {
  async getPermission() {
    return (await Location.getForegroundPermissionsAsync()).status;
  },

  async requestPermission() {
    return (await Location.requestForegroundPermissionsAsync()).status;
  },

  async getCurrentPosition() {
    // A new fix can take several seconds, so a recent and accurate one is preferred.
    const fix =
      (await Location.getLastKnownPositionAsync(LAST_KNOWN_POSITION_LIMITS)) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }));
    return convertFix(fix);
  },

  watchPosition({ intervalMs }, onPosition) {
    return Location.watchPositionAsync(
      // With distanceInterval=0 a parked provider keeps reporting, and so stays online.
      { accuracy: Location.Accuracy.High, timeInterval: intervalMs, distanceInterval: 0 },
      (fix) => onPosition(convertFix(fix))
    );
  }
};

function convertFix({ coords }) {
  return { lat: coords.latitude, lng: coords.longitude };
}

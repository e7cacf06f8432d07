import { Linking, Platform } from "react-native";

/** Opens the phone's maps app with `destination`. Android lets the user choose the app. */
export function openNavigation({ lat, lng }) {
  return Linking.openURL(
    Platform.OS === "android"
      ? `geo:${lat},${lng}?q=${lat},${lng}`
      : `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`
  );
}

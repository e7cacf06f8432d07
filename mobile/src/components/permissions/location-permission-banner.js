import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";

import { Banner } from "@/components/banner";
import { useLocationPermission } from "@/location/use-location-permission";

/**
 * Offers a way to make the precise location available, until it is. `message` gives the reason for
 * the permission.
 */
export function LocationPermissionBanner({ message }) {
  const { t } = useTranslation("permissions");
  const { status, requestPermission } = useLocationPermission();
  if (status === undefined || status === "granted") return null;

  const canPrompt = status === "undetermined";
  const needsPermission = canPrompt || status === "denied";
  return (
    <Banner
      icon={MapPinOff}
      message={needsPermission ? message : t(`location.${status}`, { context: Platform.OS })}
      actionLabel={canPrompt ? t("job:allowLocation") : t("common:openSettings")}
      onAction={canPrompt ? requestPermission : () => openLocationSettings(status)}
    />
  );
}

/** iOS has no public link to its Location Services page, so its message names the way there. */
function openLocationSettings(status) {
  return status === "servicesOff" && Platform.OS === "android"
    ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
    : Linking.openSettings();
}

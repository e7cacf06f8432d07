import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { useLocationPermission } from "@/location/use-location-permission";

import { Banner } from "./banner";

/** Shows `message` with a way to grant the location permission, until it is granted. */
export function LocationPermissionBanner({ message }) {
  const { t } = useTranslation();
  const { status, requestPermission } = useLocationPermission();
  if (status === undefined || status === "granted") return null;

  const isDenied = status === "denied";
  return (
    <Banner
      icon={MapPinOff}
      message={message}
      actionLabel={isDenied ? t("openSettings") : t("job:allowLocation")}
      onAction={isDenied ? () => Linking.openSettings() : requestPermission}
    />
  );
}

import { LocationPermissionBanner } from "@/components/permissions/location-permission-banner";
import { NotificationPermissionBanner } from "@/components/permissions/notification-permission-banner";
import { useLocationPermission } from "@/location/use-location-permission";

/** Asks for one missing permission at a time: the location, and then notifications. */
export function ProviderPermissionBanner({ locationMessage }) {
  return useLocationPermission().status === "granted" ? (
    <NotificationPermissionBanner role="provider" />
  ) : (
    <LocationPermissionBanner message={locationMessage} />
  );
}

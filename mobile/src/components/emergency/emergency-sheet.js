import Radio from "lucide-react-native/icons/radio";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/banner";
import { LocationPermissionBanner } from "@/components/permissions/location-permission-banner";
import { Sheet } from "@/components/sheet";
import { useLocationPermission } from "@/location/use-location-permission";
import { retryEntry } from "@/outbox/outbox";
import { useOutboxEntries } from "@/outbox/outbox-store";

import { CallEmergencyButton } from "./call-emergency-button";
import { ShareLocationOptions } from "./share-location-options";

/** Everything here works from cached data, and waits for neither the network nor a position. */
export function EmergencySheet({ job, visible, onClose }) {
  const { t } = useTranslation("emergency");
  const { status: permissionStatus } = useLocationPermission();
  const isSharing = job.role === "customer" && job.sharesLocation && permissionStatus === "granted";
  const failedEntries = useOutboxEntries(
    ({ kind, payload, error }) => kind === "safetyEvent" && payload.jobId === job.id && error
  );

  return (
    <Sheet visible={visible} onClose={onClose} title={t("title")}>
      <CallEmergencyButton isProminent job={job} />
      <ShareLocationOptions job={job} />
      {isSharing && <Banner tone="live" icon={Radio} message={t("share.active")} />}
      <LocationPermissionBanner message={t("share.locationNeeded")} />
      {failedEntries.length > 0 && (
        <Banner
          message={t("logFailed")}
          actionLabel={t("common:retry")}
          onAction={() => Promise.all(failedEntries.map(({ id }) => retryEntry(id)))}
        />
      )}
    </Sheet>
  );
}

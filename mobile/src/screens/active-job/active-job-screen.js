import { Card } from "@/components/card";
import { hasJobStarted } from "@/components/job/job-route";
import { JobScreen } from "@/components/job/job-screen";
import { NotificationPermissionBanner } from "@/components/permissions/notification-permission-banner";
import { VehicleSummary } from "@/components/person/vehicle-summary";
import { RouteSummary } from "@/components/request/route-summary";
import { isShipment } from "@/components/request/services";
import { ProviderLink } from "@/components/trust/provider-link";

import { PinCard } from "./pin-card";
import { TrackingButtons } from "./tracking-buttons";

/** @param {{ job: import("@/api/schema").JobDetail }} props */
export function ActiveJobScreen({ job }) {
  const { provider, vehicle, request } = job;
  return (
    <JobScreen job={job}>
      {!hasJobStarted(job) && <PinCard job={job} />}
      <Card>
        <ProviderLink provider={provider} offerId={job.offerId} />
        <VehicleSummary vehicle={vehicle} />
      </Card>
      <RouteSummary {...request} />
      <NotificationPermissionBanner role="customer" />
      {isShipment(request) && <TrackingButtons job={job} />}
    </JobScreen>
  );
}

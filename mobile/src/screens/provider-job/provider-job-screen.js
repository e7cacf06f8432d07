import { useKeepAwake } from "expo-keep-awake";
import { useTranslation } from "react-i18next";

import { isJobUpcoming, isProviderEnRoute } from "@/components/job/job-phase";
import { hasJobStarted } from "@/components/job/job-route";
import { JobScreen } from "@/components/job/job-screen";
import { ProviderPermissionBanner } from "@/components/job/provider-permission-banner";
import { TimelineButton } from "@/components/job/timeline-button";
import { PersonSummary } from "@/components/person/person-summary";
import { RequestNotes } from "@/components/request/request-notes";
import { RouteSummary } from "@/components/request/route-summary";
import { isShipment } from "@/components/request/services";
import { ShipmentCard } from "@/components/shipment/shipment-card";
import { useOptimisticJob } from "@/outbox/job-progress";

import { NavigationCard } from "./navigation-card";
import { NextAction } from "./next-action";

/** @param {{ job: import("@/api/schema").JobDetail }} props */
export function ProviderJobScreen({ job: loadedJob }) {
  const { t } = useTranslation("providerJob");
  // Sign-out empties the cache before this screen unmounts.
  const job = useOptimisticJob(loadedJob.id) ?? loadedJob;
  const { request } = job;
  // Deactivation rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <JobScreen job={job} footer={<NextAction job={job} />}>
      {isJobUpcoming(job) && <RouteSummary {...request} />}
      {isProviderEnRoute(job) && <NavigationCard job={job} />}
      <ProviderPermissionBanner locationMessage={t("locationNeeded")} />
      <PersonSummary person={job.customer} />
      <RequestNotes notes={request.notes} />
      <ShipmentCard request={request} />
      {isShipment(request) && hasJobStarted(job) && <TimelineButton job={job} />}
    </JobScreen>
  );
}

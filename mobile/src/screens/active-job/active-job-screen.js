import { useTranslation } from "react-i18next";

import { Card } from "@/components/card";
import { hasJobStarted } from "@/components/job/job-route";
import { JobScreen } from "@/components/job/job-screen";
import { PersonSummary } from "@/components/person-summary";
import { RouteSummary } from "@/components/route-summary";
import { VehicleSummary } from "@/components/vehicle-summary";

import { PinCard } from "./pin-card";

/** @param {{ job: import("@/api/schema").JobDetail }} props */
export function ActiveJobScreen({ job }) {
  const { t } = useTranslation("job");
  const { provider, vehicle, request } = job;
  return (
    <JobScreen job={job}>
      {hasJobStarted(job) ? <RouteSummary {...request} /> : <PinCard job={job} />}
      <Card>
        <PersonSummary
          isVerified
          person={provider}
          detail={t("tripCount", { count: provider.tripCount })}
        />
        <VehicleSummary vehicle={vehicle} />
      </Card>
    </JobScreen>
  );
}

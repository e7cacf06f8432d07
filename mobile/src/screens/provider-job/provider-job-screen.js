import { useKeepAwake } from "expo-keep-awake";
import { useTranslation } from "react-i18next";

import { JobScreen } from "@/components/job/job-screen";
import { LocationPermissionBanner } from "@/components/location-permission-banner";
import { PersonSummary } from "@/components/person-summary";
import { RequestNotes } from "@/components/request-notes";

import { NavigationCard } from "./navigation-card";
import { NextAction } from "./next-action";

/** @param {{ job: import("@/api/schema").JobDetail }} props */
export function ProviderJobScreen({ job }) {
  const { t } = useTranslation("providerJob");
  // Deactivation rejects when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <JobScreen job={job} footer={<NextAction job={job} />}>
      <LocationPermissionBanner message={t("locationNeeded")} />
      {job.status !== "arrived" && <NavigationCard job={job} />}
      <PersonSummary person={job.customer} />
      <RequestNotes notes={job.request.notes} />
    </JobScreen>
  );
}

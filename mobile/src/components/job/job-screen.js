import { Redirect } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAdapters } from "@/adapters";
import { useProviderPosition } from "@/api/track-points";
import { ChatButton } from "@/components/chat-button";
import { EmergencyButton } from "@/components/emergency/emergency-button";
import { MapScreen } from "@/components/layout/map-screen";
import { Row } from "@/components/row";
import { ReportButton } from "@/components/trust/report-button";
import { useJobProgress } from "@/outbox/job-progress";

import { AgreedPrice } from "./agreed-price";
import { CancelJobButton } from "./cancel-job-button";
import { CancelledJobScreen } from "./cancelled-job-screen";
import { EndJobButtons } from "./end-job-buttons";
import { hasJobStarted, listDestinations } from "./job-route";
import { JobStatus } from "./job-status";
import { FailedStep, UnsentCompletion, UnsentPickUp } from "./unsent-step";
import { useOtherParty } from "./use-other-party";

/**
 * What both parties see of a job: map, chat, emergency, status, price and the ways to end it.
 * `children` hold the rest.
 *
 * @param {object} props
 * @param {import("@/api/schema").JobDetail} props.job
 */
export function JobScreen({ job, footer, children }) {
  const { t } = useTranslation("job");
  const { completionEntry, failedEntry, isWaiting } = useJobProgress(job.id);

  if (job.status === "completed") return <Redirect href={`/jobs/${job.id}/rate`} />;
  if (job.status === "cancelled") return <CancelledJobScreen job={job} />;

  function renderFooter() {
    if (failedEntry) return <FailedStep entry={failedEntry} />;
    if (completionEntry) return <UnsentCompletion job={job} isWaiting={isWaiting} />;
    return footer;
  }

  const { pickup, stops, dropoff } = job.request;
  const origin = hasJobStarted(job) ? pickup : (job.providerPosition ?? dropoff);
  return (
    <MapScreen
      hasBackButton
      headerAction={<HeaderActions job={job} />}
      mapProps={{ pickup, stops, dropoff, fitPoints: [origin, ...listDestinations(job)] }}
      mapChildren={<LiveProviderMarker job={job} />}
      offlineMessage={t("offline")}
      footer={renderFooter()}
    >
      {!completionEntry && (
        <>
          <JobStatus job={job} />
          {isWaiting && <UnsentPickUp />}
          {children}
        </>
      )}
      <AgreedPrice job={job} />
      <Row wrap gap={0} style={styles.secondaryActions}>
        {job.allowedActions.includes("cancel") && <CancelJobButton job={job} />}
        {!completionEntry && <EndJobButtons job={job} />}
        <ReportButton job={job} />
      </Row>
    </MapScreen>
  );
}

function HeaderActions({ job }) {
  const { firstName } = useOtherParty(job);
  return (
    <Row>
      <ChatButton floating threadId={job.threadId} name={firstName} />
      <EmergencyButton job={job} />
    </Row>
  );
}

function LiveProviderMarker({ job }) {
  const { ProviderMarker } = useAdapters().map;
  const position = useProviderPosition(job);
  return position && <ProviderMarker position={position} vehicleKind={job.vehicle.kind} />;
}

const styles = StyleSheet.create({
  secondaryActions: { justifyContent: "space-evenly" }
});

import { Redirect } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useAdapters } from "@/adapters";
import { useProviderPosition } from "@/api/track-points";
import { AppText } from "@/components/app-text";
import { MapScreen } from "@/components/map-screen";
import { Row } from "@/components/row";
import { useAnnouncement } from "@/components/use-announcement";
import { spacing } from "@/design/tokens";

import { AgreedPrice } from "./agreed-price";
import { CancelJobButton } from "./cancel-job-button";
import { CancelledJobScreen } from "./cancelled-job-screen";
import { JobEta } from "./job-eta";
import { hasJobStarted, listDestinations } from "./job-route";
import { useOtherParty } from "./use-other-party";

/**
 * What both parties see of a job: map, status, price and cancellation. `children` hold the rest.
 *
 * @param {object} props
 * @param {import("@/api/schema").JobDetail} props.job
 */
export function JobScreen({ job, footer, children }) {
  if (job.status === "completed") return <Redirect href={`/jobs/${job.id}/rate`} />;
  if (job.status === "cancelled") return <CancelledJobScreen job={job} />;

  const { pickup, stops, dropoff } = job.request;
  const origin = hasJobStarted(job) ? pickup : (job.providerPosition ?? dropoff);
  return (
    <MapScreen
      hasBackButton
      headerAction={job.allowedActions.includes("cancel") && <CancelJobButton job={job} />}
      mapProps={{ pickup, stops, dropoff, fitPoints: [origin, ...listDestinations(job)] }}
      mapChildren={<LiveProviderMarker job={job} />}
      footer={footer}
    >
      <JobStatus job={job} />
      {children}
      <AgreedPrice job={job} />
    </MapScreen>
  );
}

function LiveProviderMarker({ job }) {
  const { ProviderMarker } = useAdapters().map;
  const position = useProviderPosition(job);
  return position && <ProviderMarker position={position} />;
}

function JobStatus({ job }) {
  const { t } = useTranslation("job");
  const { firstName } = useOtherParty(job);
  const title = t(`status.${job.role}.${job.status}`, { name: firstName });
  useAnnouncement(title);

  return (
    <Row wrap gap={spacing.xs} style={styles.status}>
      <AppText accessibilityRole="header" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {job.status !== "arrived" && <JobEta job={job} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { justifyContent: "space-between" },
  title: { flexShrink: 1 }
});

import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { useServiceTranslation } from "@/components/request/use-service-translation";
import { Row } from "@/components/row";
import { SchedulePill } from "@/components/shipment/shipment-pills";
import { useAnnouncement } from "@/components/use-announcement";
import { spacing } from "@/design/tokens";

import { JobEta } from "./job-eta";
import { getJobPhase, isProviderEnRoute } from "./job-phase";
import { useOtherParty } from "./use-other-party";

/** The heading of an open job, beside its scheduled time or its ETA. */
export function JobStatus({ job }) {
  const { t } = useServiceTranslation(job.request.service, "job");
  const { firstName } = useOtherParty(job);
  const phase = getJobPhase(job);
  const title = t(`status.${job.role}.${phase}`, { name: firstName });
  useAnnouncement(title);

  return (
    <Row wrap gap={spacing.xs} style={styles.status}>
      <AppText accessibilityRole="header" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {phase === "scheduled" && <SchedulePill request={job.request} />}
      {isProviderEnRoute(job) && <JobEta job={job} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { justifyContent: "space-between" },
  title: { flexShrink: 1 }
});

import dayjs from "dayjs";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Banner } from "@/components/banner";
import { Card } from "@/components/card";
import { IconCircle } from "@/components/icon-circle";
import { hasJobFailed } from "@/components/job/job-phase";
import { useCancellationText } from "@/components/job/use-cancellation-text";
import { ExpandableImage } from "@/components/photo/expandable-image";
import { Row } from "@/components/row";
import { SchedulePill } from "@/components/shipment/shipment-pills";
import { colors, radii, spacing } from "@/design/tokens";
import { formatDateTime, formatTime } from "@/i18n/formats";

import { listTimelineSteps } from "./timeline-steps";

const MARKER_SIZE = 26;

/** Every status of `job` with its time, then the proof photo or the reason for its failure. */
export function TimelineCard({ job }) {
  const { t } = useTranslation("history", { keyPrefix: "timeline" });
  const steps = listTimelineSteps(job);

  return (
    <Card>
      {job.request.scheduledAt && (
        <Row>
          <SchedulePill request={job.request} />
        </Row>
      )}
      <View>
        {steps.map((step, index) => (
          <TimelineStep
            key={step.phase}
            job={job}
            step={step}
            previousStep={steps[index - 1]}
            isLast={index === steps.length - 1}
          />
        ))}
      </View>
      {hasJobFailed(job) && <FailureReason job={job} />}
      {job.proofPhotoUrl && (
        <ExpandableImage url={job.proofPhotoUrl} label={t("proof")} style={styles.proof} />
      )}
    </Card>
  );
}

function TimelineStep({ job, step: { phase, at }, previousStep, isLast }) {
  const { t } = useTranslation("history");
  const name = t(`job:phases.${phase}`, { context: job.request.service });
  const isSameDay = previousStep && dayjs(at).isSame(previousStep.at, "day");
  const time = at && (isSameDay ? formatTime(at) : formatDateTime(at));

  return (
    <Row
      accessible
      role="listitem"
      accessibilityLabel={`${name}: ${time ?? t("timeline.pending")}`}
    >
      <View style={styles.markerColumn}>
        <View style={[styles.line, !previousStep && styles.hiddenLine]} />
        <StepMarker isReached={at !== null} isFailure={isLast && hasJobFailed(job)} />
        <View style={[styles.line, isLast && styles.hiddenLine]} />
      </View>
      <View style={styles.text}>
        <AppText variant={at ? "strong" : "body"} tone={at ? "default" : "muted"}>
          {name}
        </AppText>
        <AppText variant="caption" tone="muted">
          {time}
        </AppText>
      </View>
    </Row>
  );
}

function StepMarker({ isReached, isFailure }) {
  if (!isReached) return <View style={styles.pendingMarker} />;
  if (isFailure) return <IconCircle icon={X} tone="warning" size={MARKER_SIZE} />;
  return <IconCircle icon={Check} tone="success" size={MARKER_SIZE} />;
}

function FailureReason({ job }) {
  const { t } = useTranslation("job");
  const { title, message } = useCancellationText(job);
  if (job.status === "cancelled") return <Banner message={`${title}. ${message}`} />;
  return <Banner message={t("cancelled.reason", { reason: job.outcomeReason })} />;
}

const styles = StyleSheet.create({
  markerColumn: { width: MARKER_SIZE, alignSelf: "stretch", alignItems: "center" },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  hiddenLine: { opacity: 0 },
  pendingMarker: {
    width: 14,
    height: 14,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.borderStrong
  },
  text: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.xs,
    paddingVertical: spacing.xs
  },
  proof: { aspectRatio: 16 / 10 }
});

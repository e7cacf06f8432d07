import { router } from "expo-router";
import Star from "lucide-react-native/icons/star";
import { useTranslation } from "react-i18next";

import { useJob } from "@/api/jobs";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { AgreedPrice } from "@/components/job/agreed-price";
import { isJobClosed, useJobPhase } from "@/components/job/job-phase";
import { QueryScreen } from "@/components/layout/query-screen";
import { Screen } from "@/components/layout/screen";
import { PostAgainButton } from "@/components/request/post-again-button";
import { RequestNotes } from "@/components/request/request-notes";
import { ShipmentCard } from "@/components/shipment/shipment-card";
import { JobTrustMenu } from "@/components/trust/job-trust-menu";
import { useAnnouncement } from "@/components/use-announcement";

import { OtherPartyCard } from "./other-party-card";
import { RouteCard } from "./route-card";
import { TimelineCard } from "./timeline-card";

/** The record of a job, open or closed, for either party. */
export function JobDetailScreen({ jobId }) {
  return <QueryScreen query={useJob(jobId)}>{(job) => <JobDetail job={job} />}</QueryScreen>;
}

function JobDetail({ job }) {
  const { t } = useTranslation();
  const { request } = job;
  const { label: phaseLabel } = useJobPhase(job);
  useAnnouncement(phaseLabel);

  return (
    <Screen
      hasBackButton
      title={t(`services.${request.service}`)}
      subtitle={t("home:destination", { address: request.dropoff.label })}
      footer={hasActions(job) && <JobActions job={job} />}
    >
      <TimelineCard job={job} />
      <Card>
        <AgreedPrice job={job} />
      </Card>
      <OtherPartyCard job={job} />
      <RouteCard request={request} />
      <ShipmentCard request={request} />
      <RequestNotes notes={request.notes} />
      <JobTrustMenu job={job} />
    </Screen>
  );
}

function hasActions(job) {
  return job.role === "customer" || job.allowedActions.length > 0;
}

function JobActions({ job }) {
  const { t } = useTranslation("history");
  if (!isJobClosed(job)) {
    return <Button label={t("showOnMap")} onPress={() => router.dismissTo(`/jobs/${job.id}`)} />;
  }

  const canRate = job.allowedActions.includes("rate");
  return (
    <>
      {canRate && (
        <Button
          icon={Star}
          label={t("rate")}
          onPress={() => router.navigate(`/jobs/${job.id}/rate`)}
        />
      )}
      {job.role === "customer" && (
        <PostAgainButton request={job.request} variant={canRate ? "text" : "primary"} />
      )}
    </>
  );
}

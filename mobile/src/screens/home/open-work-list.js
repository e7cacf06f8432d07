import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useActiveProviderJob, useOpenJobs } from "@/api/jobs";
import { useOpenRequests } from "@/api/requests";
import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { getJobPhase } from "@/components/job/job-phase";
import { LoadErrorBanner } from "@/components/layout/connection-banner";
import { ListRow } from "@/components/list/list-row";
import { SERVICE_ICONS } from "@/components/request/services";
import { useFormats } from "@/components/use-formats";
import { spacing } from "@/design/tokens";

/** One card for each of the customer's open jobs and requests, and for their job as a provider. */
export function OpenWorkList() {
  const { t } = useTranslation("home");
  const jobs = useOpenJobs("customer");
  const requests = useOpenRequests();
  const providerJob = useActiveProviderJob();

  return (
    <>
      <LoadErrorBanner
        error={jobs.error ?? requests.error}
        onRetry={() => Promise.all([jobs.refetch(), requests.refetch()])}
      />
      {providerJob && (
        <OpenWorkCard
          href={`/jobs/${providerJob.id}`}
          request={providerJob.request}
          status={t("providerJob")}
          price={providerJob.agreedPrice}
        />
      )}
      {jobs.data?.map((job) => (
        <OpenWorkCard
          key={job.id}
          href={`/jobs/${job.id}`}
          request={job.request}
          status={t(`jobStatus.${getJobPhase(job)}`, { context: job.request.service })}
          price={job.agreedPrice}
          isScheduled={!job.isActive}
        />
      ))}
      {requests.data?.map((request) => (
        <OpenWorkCard
          key={request.id}
          href={`/requests/${request.id}`}
          request={request}
          status={t("offerCount", { count: request.pendingOfferCount })}
          price={request.offeredPrice}
          isScheduled={request.scheduledAt !== null}
        />
      ))}
    </>
  );
}

function OpenWorkCard({ href, request, status, price, isScheduled }) {
  const { t } = useTranslation("home");
  const { formatDateTime, formatPrice } = useFormats();
  const tone = isScheduled ? "accent" : "live";
  const destination = t("destination", { address: request.dropoff.label });

  return (
    <Card
      tone={tone}
      accessibilityHint={t(`common:services.${request.service}`)}
      onPress={() => router.navigate(href)}
      style={styles.card}
    >
      <ListRow
        icon={SERVICE_ICONS[request.service]}
        tone={tone}
        title={status}
        subtitle={
          isScheduled ? `${formatDateTime(request.scheduledAt)}\n${destination}` : destination
        }
        subtitleLineCount={isScheduled ? 3 : 1}
        trailing={<AppText variant="heading">{formatPrice(price)}</AppText>}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs }
});

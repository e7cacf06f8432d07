import { router } from "expo-router";
import Navigation from "lucide-react-native/icons/navigation";
import Radar from "lucide-react-native/icons/radar";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useOpenJobs } from "@/api/jobs";
import { useOpenRequests } from "@/api/requests";
import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { ErrorBanner } from "@/components/error-banner";
import { ListRow } from "@/components/list-row";
import { useFormats } from "@/components/use-formats";
import { spacing } from "@/design/tokens";

/** One card for each of the customer's open jobs and requests. */
export function OpenWorkList() {
  const { t } = useTranslation("home");
  const jobs = useOpenJobs("customer");
  const requests = useOpenRequests();

  return (
    <>
      <ErrorBanner
        error={jobs.error ?? requests.error}
        onRetry={() => Promise.all([jobs.refetch(), requests.refetch()])}
      />
      {jobs.data?.map((job) => (
        <OpenWorkCard
          key={job.id}
          href={`/jobs/${job.id}`}
          icon={Navigation}
          status={t(`jobStatus.${job.status}`)}
          dropoff={job.request.dropoff}
          price={job.agreedPrice}
        />
      ))}
      {requests.data?.map((request) => (
        <OpenWorkCard
          key={request.id}
          href={`/requests/${request.id}`}
          icon={Radar}
          status={t("offerCount", { count: request.pendingOfferCount })}
          dropoff={request.dropoff}
          price={request.offeredPrice}
        />
      ))}
    </>
  );
}

function OpenWorkCard({ href, icon, status, dropoff, price }) {
  const { t } = useTranslation("home");
  const { formatPrice } = useFormats();

  return (
    <Card tone="live" onPress={() => router.navigate(href)} style={styles.card}>
      <ListRow
        icon={icon}
        tone="live"
        title={status}
        subtitle={t("destination", { address: dropoff.label })}
        trailing={<AppText variant="heading">{formatPrice(price)}</AppText>}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs }
});

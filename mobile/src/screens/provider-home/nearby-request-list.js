import { router } from "expo-router";
import Moon from "lucide-react-native/icons/moon";
import Navigation from "lucide-react-native/icons/navigation";
import Radar from "lucide-react-native/icons/radar";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { useActiveProviderJob } from "@/api/jobs";
import { useNearbyRequests } from "@/api/provider";
import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { TabList } from "@/components/list/tab-list";
import { QueryState } from "@/components/query-state";
import { VerificationNotice } from "@/components/verification/verification-notice";
import { spacing } from "@/design/tokens";
import { useMarkRequestsSeen } from "@/notifications/request-notifications";

import { AvailabilityCard } from "./availability-card";
import { CustomerJobBanner } from "./customer-job-banner";
import { NearbyRequestCard } from "./nearby-request-card";
import { ServiceChips } from "./service-chips";
import { UpcomingJobs } from "./upcoming-jobs";

/** @param {{ provider: import("@/api/schema").ProviderDetail }} props */
export function NearbyRequestList({ provider }) {
  const activeJob = useActiveProviderJob();
  const isAvailable = provider.online && !activeJob;
  // The first services are chosen in onboarding.
  const canChooseServices = provider.services.length > 0 && provider.status !== "suspended";
  const requestsQuery = useNearbyRequests({ enabled: isAvailable });
  useMarkRequestsSeen(requestsQuery.data);

  return (
    <TabList
      // RecyclingList would lose the scroll position whenever a request closes.
      ListComponent={FlatList}
      data={isAvailable ? requestsQuery.data : []}
      renderItem={({ item }) => <NearbyRequestCard request={item} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <CustomerJobBanner />
          <AvailabilityCard provider={provider} />
          <VerificationNotice provider={provider} />
          {canChooseServices && <ServiceChips provider={provider} />}
          <UpcomingJobs />
        </View>
      }
      ListEmptyComponent={
        <EmptyList provider={provider} activeJob={activeJob} requestsQuery={requestsQuery} />
      }
      onRefresh={() => isAvailable && requestsQuery.refetch({ throwOnError: true })}
    />
  );
}

/** Says why there are no requests, and what to do about it. */
function EmptyList({ provider, activeJob, requestsQuery }) {
  const { t } = useTranslation("providerHome", { keyPrefix: "empty" });
  const getText = (key) => ({ title: t(`${key}.title`), message: t(`${key}.message`) });

  if (activeJob) {
    return (
      <EmptyState icon={Navigation} tone="live" {...getText("activeJob")}>
        <Button
          label={t("activeJob.open")}
          onPress={() => router.navigate(`/jobs/${activeJob.id}`)}
        />
      </EmptyState>
    );
  }
  // VerificationNotice explains this case.
  if (provider.eligibleServices.length === 0) return null;
  if (!provider.online) return <EmptyState icon={Moon} {...getText("offline")} />;
  return (
    <QueryState query={requestsQuery}>
      {() => <EmptyState icon={Radar} tone="live" {...getText("online")} />}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.md }
});

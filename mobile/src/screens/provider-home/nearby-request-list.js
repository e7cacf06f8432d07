import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import Moon from "lucide-react-native/icons/moon";
import Navigation from "lucide-react-native/icons/navigation";
import Radar from "lucide-react-native/icons/radar";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useActiveProviderJob } from "@/api/jobs";
import { useNearbyRequests } from "@/api/provider";
import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { useTabBarInset } from "@/components/floating-tab-bar";
import { ListSeparator } from "@/components/list-separator";
import { QueryState } from "@/components/query-state";
import { useAsyncAction } from "@/components/use-async-action";
import { spacing } from "@/design/tokens";

import { AvailabilityCard } from "./availability-card";
import { NearbyRequestCard } from "./nearby-request-card";
import { ServiceChips } from "./service-chips";

/** @param {{ provider: import("@/api/schema").ProviderDetail }} props */
export function NearbyRequestList({ provider }) {
  const tabBarInset = useTabBarInset();
  const activeJob = useActiveProviderJob();
  const isAvailable = provider.online && !activeJob;
  const requestsQuery = useNearbyRequests({ enabled: isAvailable });
  const refresh = useAsyncAction(() => requestsQuery.refetch({ throwOnError: true }));

  return (
    <FlashList
      data={isAvailable ? requestsQuery.data : []}
      keyExtractor={(request) => request.id}
      renderItem={({ item }) => <NearbyRequestCard request={item} />}
      ListHeaderComponent={
        <View style={styles.header}>
          <AvailabilityCard provider={provider} />
          <ServiceChips provider={provider} />
        </View>
      }
      ListEmptyComponent={
        <EmptyList provider={provider} activeJob={activeJob} requestsQuery={requestsQuery} />
      }
      ItemSeparatorComponent={ListSeparator}
      refreshing={refresh.isPending}
      onRefresh={() => isAvailable && refresh.runAction()}
      contentContainerStyle={{ ...styles.content, paddingBottom: tabBarInset + spacing.md }}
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
        <Button label={t("activeJob.open")} onPress={() => router.push(`/jobs/${activeJob.id}`)} />
      </EmptyState>
    );
  }
  if (provider.eligibleServices.length === 0) {
    return <EmptyState icon={ShieldCheck} {...getText("ineligible")} />;
  }
  if (!provider.online) return <EmptyState icon={Moon} {...getText("offline")} />;
  return (
    <QueryState query={requestsQuery}>
      {() => <EmptyState icon={Radar} tone="live" {...getText("online")} />}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  header: { gap: spacing.sm, paddingBottom: spacing.md }
});

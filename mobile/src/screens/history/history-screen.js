import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useJobHistory, useOpenJobs } from "@/api/jobs";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { ErrorBanner } from "@/components/error-banner";
import { JobCard } from "@/components/job/job-card";
import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen";
import { TabList } from "@/components/tab-list";
import { colors, spacing } from "@/design/tokens";
import { useRoleStore } from "@/state/role-store";

export function HistoryScreen() {
  const { t } = useTranslation();
  const role = useRoleStore((state) => state.role);
  const historyQuery = useJobHistory(role);
  const { data: openJobs = [] } = useOpenJobs(role);

  return (
    <Screen hasTabBar scrollable={false} title={t("tabs.history")}>
      <QueryState query={historyQuery}>
        {(closedJobs) =>
          openJobs.length + closedJobs.length > 0 ? (
            <JobList key={role} openJobs={openJobs} historyQuery={historyQuery} />
          ) : (
            <EmptyHistory role={role} />
          )
        }
      </QueryState>
    </Screen>
  );
}

function JobList({ openJobs, historyQuery }) {
  const { t } = useTranslation("history");
  const { data: closedJobs, hasNextPage, isFetchingNextPage, isFetchNextPageError } = historyQuery;

  function handleEndReached() {
    if (hasNextPage && !isFetchingNextPage && !isFetchNextPageError) historyQuery.fetchNextPage();
  }

  return (
    <TabList
      data={closedJobs}
      renderItem={({ item }) => <JobCard job={item} onPress={() => openJobDetail(item)} />}
      ListHeaderComponent={
        openJobs.length > 0 ? (
          <View style={styles.header}>
            <SectionTitle title={t("open")} />
            {openJobs.map((job) => (
              <JobCard key={job.id} job={job} onPress={() => openJobDetail(job)} />
            ))}
            {closedJobs.length > 0 && <SectionTitle title={t("closed")} />}
          </View>
        ) : null
      }
      ListFooterComponent={<NextPageState query={historyQuery} />}
      // A job that closes is inserted at the top, where it must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={handleEndReached}
      onRefresh={() => historyQuery.refetch({ throwOnError: true })}
    />
  );
}

function SectionTitle({ title }) {
  return (
    <AppText accessibilityRole="header" variant="label" tone="muted">
      {title}
    </AppText>
  );
}

function NextPageState({ query }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;

  return (
    <View style={styles.footer}>
      {query.isFetchNextPageError ? (
        <ErrorBanner error={query.error} onRetry={() => query.fetchNextPage()} />
      ) : (
        <ActivityIndicator accessibilityLabel={t("loading")} color={colors.live} />
      )}
    </View>
  );
}

function EmptyHistory({ role }) {
  const { t } = useTranslation("history", { keyPrefix: "empty" });
  return (
    <EmptyState icon={History} title={t("title")} message={t(`${role}.message`)}>
      <Button label={t(`${role}.action`)} onPress={() => router.navigate("/")} />
    </EmptyState>
  );
}

function openJobDetail(job) {
  router.navigate(`/jobs/${job.id}/detail`);
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.md }
});

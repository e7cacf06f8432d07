import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useJobHistory, useOpenJobs } from "@/api/jobs";
import { loadNextPage } from "@/api/paging";
import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { JobCard } from "@/components/job/job-card";
import { Screen } from "@/components/layout/screen";
import { PageStatus } from "@/components/list/page-status";
import { TabList } from "@/components/list/tab-list";
import { QueryState } from "@/components/query-state";
import { SectionTitle } from "@/components/section-title";
import { spacing } from "@/design/tokens";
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
  const closedJobs = historyQuery.data;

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
      ListFooterComponent={<PageStatus query={historyQuery} />}
      // A job that closes is inserted at the top, where it must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => loadNextPage(historyQuery)}
      onRefresh={() => historyQuery.refetch({ throwOnError: true })}
    />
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
  header: { gap: spacing.sm, paddingBottom: spacing.sm }
});

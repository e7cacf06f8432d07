import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useJob, useOpenJobs } from "@/api/jobs";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { isJobUpcoming } from "@/components/job/job-phase";
import { SetOffButton, useCanSetOff } from "@/components/job/set-off-button";
import { ListRow } from "@/components/list/list-row";
import { useFormats } from "@/components/use-formats";
import { spacing } from "@/design/tokens";

// More rows would push today's requests off the screen. History lists them all.
const MAX_ROW_COUNT = 2;

/** The provider's next scheduled jobs. The first has "Set off" once that is possible. */
export function UpcomingJobs() {
  const { t } = useTranslation("providerJob", { keyPrefix: "upcoming" });
  const { data: openJobs = [] } = useOpenJobs("provider");
  const jobs = openJobs.filter(isJobUpcoming);
  const [nextJob, ...laterJobs] = jobs.slice(0, MAX_ROW_COUNT);
  if (!nextJob) return null;

  return (
    <Card tone="accent" style={styles.card}>
      <AppText accessibilityRole="header" variant="label" tone="accent">
        {t("title", { count: jobs.length })}
      </AppText>
      <UpcomingJobRow job={nextJob} />
      {!openJobs.some((job) => job.isActive) && <NextJobAction jobId={nextJob.id} />}
      {laterJobs.map((job) => (
        <UpcomingJobRow key={job.id} job={job} />
      ))}
      {jobs.length > MAX_ROW_COUNT && (
        <Button variant="text" label={t("showAll")} onPress={() => router.navigate("/history")} />
      )}
    </Card>
  );
}

function UpcomingJobRow({ job }) {
  const { t } = useTranslation("providerJob", { keyPrefix: "upcoming" });
  const { formatDateTime, formatPrice } = useFormats();
  return (
    <ListRow
      title={formatDateTime(job.request.scheduledAt)}
      subtitle={t("pickup", { address: job.request.pickup.label })}
      subtitleLineCount={2}
      trailing={<AppText variant="heading">{formatPrice(job.agreedPrice)}</AppText>}
      onPress={() => router.navigate(`/jobs/${job.id}`)}
    />
  );
}

/** A list item lacks `earliestActivationAt`, so this fetches the job. */
function NextJobAction({ jobId }) {
  const { data: job } = useJob(jobId);
  return job ? <DueSetOffButton job={job} /> : null;
}

function DueSetOffButton({ job }) {
  return useCanSetOff(job) ? <SetOffButton job={job} /> : null;
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.sm }
});

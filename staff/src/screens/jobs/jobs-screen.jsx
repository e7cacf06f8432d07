import { Route } from "lucide-react";
import { useTranslation } from "react-i18next";

import { useOpenJobs } from "@/api/jobs";
import { EmptyState } from "@/components/empty-state";
import { JobStatusPill, JobSummary } from "@/components/job/job-cells";
import { ListScreen } from "@/components/list-screen";
import { Person } from "@/components/person";
import { RelativeTimestamp } from "@/components/timestamp";

export function JobsScreen() {
  const { t } = useTranslation();
  const jobsQuery = useOpenJobs();
  const columns = [
    { header: t("jobs.job"), render: (job) => <JobSummary job={job} /> },
    { header: t("roles.customer"), render: (job) => <Person user={job.customer} /> },
    {
      header: t("roles.provider"),
      render: (job) => <Person user={job.provider} detail={job.vehicle?.plate} />
    },
    { header: t("common.status"), render: (job) => <JobStatusPill job={job} /> },
    { header: t("jobs.agreed"), render: (job) => <RelativeTimestamp value={job.assignedAt} /> }
  ];

  return (
    <ListScreen
      title={t("jobs.title")}
      description={t("jobs.description")}
      query={jobsQuery}
      columns={columns}
      emptyState={
        <EmptyState icon={Route} title={t("jobs.empty.title")} message={t("jobs.empty.message")} />
      }
    />
  );
}

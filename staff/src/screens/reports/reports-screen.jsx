import { Banknote, Flag, Hammer, PackageSearch, ShieldAlert } from "lucide-react";
import { useTranslation } from "react-i18next";

import { useReports } from "@/api/reports";
import { EmptyState } from "@/components/empty-state";
import { JobParty, JobSummary } from "@/components/job/job-cells";
import { ListScreen } from "@/components/list-screen";
import { StatusFilter, useStatusFilter } from "@/components/status-filter";
import { RelativeTimestamp } from "@/components/timestamp";

const STATUSES = ["open", "resolved"];
const CATEGORY_ICONS = {
  safety: ShieldAlert,
  lost_item: PackageSearch,
  price_dispute: Banknote,
  damage: Hammer,
  other: Flag
};

export function ReportsScreen() {
  const { t } = useTranslation();
  const status = useStatusFilter(STATUSES);
  const reportsQuery = useReports(status);
  const columns = [
    { header: t("reports.report"), render: (report) => <ReportSummary report={report} /> },
    {
      header: t("reports.reporter"),
      render: ({ job, reporterId }) => <JobParty job={job} userId={reporterId} />
    },
    { header: t("jobs.job"), render: ({ job }) => <JobSummary job={job} /> },
    {
      header: t("reports.sent"),
      render: ({ createdAt }) => <RelativeTimestamp value={createdAt} />
    }
  ];

  return (
    <ListScreen
      title={t("reports.title")}
      description={t(`reports.description.${status}`)}
      toolbar={
        <StatusFilter statuses={STATUSES} getLabel={(value) => t(`reports.filters.${value}`)} />
      }
      query={reportsQuery}
      columns={columns}
      emptyState={
        <EmptyState
          icon={Flag}
          title={t(`reports.empty.${status}`)}
          message={t("reports.empty.message")}
        />
      }
    />
  );
}

function ReportSummary({ report: { category, description } }) {
  const { t } = useTranslation();
  const Icon = CATEGORY_ICONS[category];
  return (
    <span className="media">
      <span className="icon-circle" data-tone={category === "safety" ? "error" : "accent"}>
        <Icon />
      </span>
      <span className="lines">
        <strong>{t(`reports.categories.${category}`)}</strong>
        <span className="caption excerpt">{description}</span>
      </span>
    </span>
  );
}

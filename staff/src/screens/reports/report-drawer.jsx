import { Check } from "lucide-react";
import { useTranslation } from "react-i18next";
import { useParams } from "react-router";

import { isConflict } from "@/api/query-client";
import { useResolveReport } from "@/api/reports";
import { Drawer } from "@/components/drawer";
import { JobParty } from "@/components/job/job-cells";
import { JobDetail } from "@/components/job/job-detail";
import { MissingListItem, useListItem } from "@/components/list-item-state";
import { Property, PropertyList } from "@/components/property-list";
import { ReasonAction } from "@/components/reason-action";
import { Section } from "@/components/section";
import { StatusPill } from "@/components/status-pill";
import { Timestamp } from "@/components/timestamp";
import { useRegionFormats } from "@/components/use-region-formats";

const MAX_NOTE_LENGTH = 2000;

export function ReportDrawer() {
  const { t } = useTranslation();
  const listedReport = useListItem();
  const resolveReport = useResolveReport(useParams().id);
  const report = resolveReport.data ?? listedReport;
  const status = isConflict(resolveReport.error) ? "resolved" : report?.status;
  const title = t(report ? `reports.categories.${report.category}` : "reports.report");
  const resolveAction = (
    <ReasonAction
      textKey="reports.resolve"
      subject={title}
      maxLength={MAX_NOTE_LENGTH}
      variant="primary"
      icon={Check}
      mutation={resolveReport}
      isAvailable={status === "open"}
      successMessage={t("reports.resolve.done")}
    />
  );

  return (
    <Drawer title={title} status={status && <StatusPill kind="reportStatus" status={status} />}>
      {report ? (
        <JobDetail jobId={report.jobId} action={resolveAction}>
          <ReportSection report={report} />
        </JobDetail>
      ) : (
        <MissingListItem />
      )}
    </Drawer>
  );
}

function ReportSection({ report }) {
  const { t } = useTranslation();
  const { formatDateTime } = useRegionFormats();
  return (
    <Section title={t("reports.report")}>
      <div className="split-row">
        <JobParty job={report.job} userId={report.reporterId} />
        <Timestamp value={report.createdAt} />
      </div>
      <p className="user-text">{report.description}</p>
      {report.resolvedAt && (
        <PropertyList>
          <Property
            label={t("reports.resolution", { time: formatDateTime(report.resolvedAt) })}
            isFullWidth
          >
            {report.resolutionNote}
          </Property>
        </PropertyList>
      )}
    </Section>
  );
}

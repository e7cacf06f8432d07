import { CircleOff } from "lucide-react";
import { useTranslation } from "react-i18next";

import { useCloseJob, useJob } from "@/api/jobs";
import { JobChat } from "@/components/job/job-chat";
import { JobOverview } from "@/components/job/job-overview";
import { JobParties } from "@/components/job/job-parties";
import { JobTimeline } from "@/components/job/job-timeline";
import { QueryState } from "@/components/query-state";
import { ReasonAction } from "@/components/reason-action";
import { Section } from "@/components/section";
import { formatName } from "@/i18n/formats";

/** The body and footer of a drawer about a job. `children` precede the job's own sections. */
export function JobDetail({ jobId, isClosable = true, action, children }) {
  const { t } = useTranslation();
  const jobQuery = useJob(jobId);
  const closeJob = useCloseJob(jobId);
  return (
    <QueryState query={jobQuery}>
      {(job) => (
        <>
          <div className="drawer-body columns" tabIndex={0}>
            <div className="stack">
              {children}
              <JobParties job={job} />
              <JobOverview job={job} />
            </div>
            <div className="stack">
              <JobTimeline job={job} />
              <Section title={t("chat.title")}>
                {job.hasIncident ? (
                  <JobChat job={job} />
                ) : (
                  <p className="muted">{t("chat.private")}</p>
                )}
              </Section>
            </div>
          </div>
          <footer className="drawer-footer actions">
            <ReasonAction
              textKey="jobs.close"
              subject={`${formatName(job.customer)} · ${formatName(job.provider)}`}
              variant="danger"
              icon={CircleOff}
              mutation={closeJob}
              isAvailable={isClosable && !job.closedAt}
              successMessage={t("jobs.close.done")}
            />
            {action}
          </footer>
        </>
      )}
    </QueryState>
  );
}

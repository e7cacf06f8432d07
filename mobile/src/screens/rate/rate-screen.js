import { Redirect } from "expo-router";

import { useJob } from "@/api/jobs";
import { useJobPhase } from "@/components/job/job-phase";
import { useOtherParty } from "@/components/job/use-other-party";
import { OutcomeScreen } from "@/components/layout/outcome-screen";
import { QueryScreen } from "@/components/layout/query-screen";
import { useServiceTranslation } from "@/components/request/use-service-translation";
import { ReportButton } from "@/components/trust/report-button";

import { HelpActions } from "./help-actions";
import { RatingForm } from "./rating-form";

export function RateScreen({ jobId }) {
  const jobQuery = useJob(jobId);
  return <QueryScreen query={jobQuery}>{(job) => <JobRating job={job} />}</QueryScreen>;
}

function JobRating({ job }) {
  const { t } = useServiceTranslation(job.request.service, "rate");
  const { label, tone, icon } = useJobPhase(job);
  const { firstName } = useOtherParty(job);

  if (job.status !== "completed") return <Redirect href={`/jobs/${job.id}`} />;
  if (job.allowedActions.includes("rate")) return <RatingForm job={job} />;

  const message = job.myRating
    ? t("alreadyRated", { name: firstName, count: job.myRating.stars })
    : t("closed");
  return (
    <OutcomeScreen icon={icon} tone={tone} title={label} message={message}>
      <HelpActions job={job} />
      <ReportButton job={job} />
    </OutcomeScreen>
  );
}

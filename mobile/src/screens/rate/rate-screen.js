import { Redirect } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";

import { useJob } from "@/api/jobs";
import { useOtherParty } from "@/components/job/use-other-party";
import { OutcomeScreen } from "@/components/outcome-screen";
import { QueryScreen } from "@/components/query-screen";

import { RatingForm } from "./rating-form";

export function RateScreen({ jobId }) {
  const jobQuery = useJob(jobId);
  return <QueryScreen query={jobQuery}>{(job) => <JobRating job={job} />}</QueryScreen>;
}

function JobRating({ job }) {
  const { t } = useTranslation("rate");
  const { firstName } = useOtherParty(job);

  if (job.status !== "completed") return <Redirect href={`/jobs/${job.id}`} />;
  if (job.allowedActions.includes("rate")) return <RatingForm job={job} />;

  const message = job.myRating
    ? t("alreadyRated", { name: firstName, count: job.myRating.stars })
    : t("closed");
  return <OutcomeScreen icon={CircleCheck} tone="success" title={t("title")} message={message} />;
}

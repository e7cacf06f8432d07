import { completeJob } from "@/outbox/job-progress";

import { ReasonButton } from "./reason-button";

const END_EARLY_REASON_KEYS = {
  customer: ["plansChanged", "feelsUnsafe", "vehicleProblem"],
  provider: ["customerAsked", "feelsUnsafe", "vehicleProblem"]
};
const UNDELIVERABLE_REASON_KEYS = ["recipientAbsent", "recipientRefused", "wrongAddress"];

/** The ways to close a started job that has failed. It renders nothing before the start. */
export function EndJobButtons({ job }) {
  if (!job.allowedActions.includes("end_early")) return null;

  return (
    <>
      {job.allowedActions.includes("mark_undeliverable") && (
        <ReasonButton
          job={job}
          textKey="undeliverable"
          reasonKeys={UNDELIVERABLE_REASON_KEYS}
          onConfirm={(reason) => completeJob(job.id, { outcome: "undeliverable", reason })}
        />
      )}
      <ReasonButton
        job={job}
        textKey="endEarly"
        reasonKeys={END_EARLY_REASON_KEYS[job.role]}
        onConfirm={(reason) => completeJob(job.id, { outcome: "ended_early", reason })}
      />
    </>
  );
}

import { useJobAction } from "@/api/jobs";

import { ReasonButton } from "./reason-button";

const REASON_KEYS = {
  customer: ["plansChanged", "longWait", "wrongVehicle"],
  provider: ["customerAbsent", "vehicleProblem", "pickupUnreachable"]
};

export function CancelJobButton({ job }) {
  const cancelJob = useJobAction(job.id, "cancel");
  return (
    <ReasonButton
      job={job}
      textKey="cancel"
      reasonKeys={REASON_KEYS[job.role]}
      onConfirm={(reason) => cancelJob.mutateAsync({ reason })}
    />
  );
}

import { useTranslation } from "react-i18next";

import { useJobAction } from "@/api/jobs";
import { Button } from "@/components/button";
import { isJobUpcoming } from "@/components/job/job-phase";
import { SetOffButton } from "@/components/job/set-off-button";
import { markPickedUp } from "@/outbox/job-progress";
import { setPassedStopCount, usePassedStopCount } from "@/state/ride-progress-store";

import { CompleteButton } from "./complete-button";
import { PinForm } from "./pin-form";

/** The control for the forward step that the server allows. A ride's stops precede its completion. */
export function NextAction({ job }) {
  const { allowedActions, request } = job;
  const passedStopCount = usePassedStopCount(job.id);

  if (isJobUpcoming(job)) return <SetOffButton job={job} />;
  if (allowedActions.includes("arrive")) return <ArriveButton job={job} />;
  if (allowedActions.includes("start")) return <PinForm job={job} />;
  if (allowedActions.includes("pick_up")) return <PickUpButton job={job} />;
  if (!allowedActions.includes("complete")) return null;
  if (passedStopCount < request.stops.length) {
    return <PassStopButton job={job} stopNumber={passedStopCount + 1} />;
  }
  return <CompleteButton job={job} />;
}

function ArriveButton({ job }) {
  const { t } = useTranslation("providerJob");
  const markArrived = useJobAction(job.id, "arrive");
  return <Button label={t("arrive")} onPress={() => markArrived.mutateAsync()} />;
}

function PickUpButton({ job }) {
  const { t } = useTranslation("providerJob");
  return <Button label={t("pickUp")} onPress={() => markPickedUp(job.id)} />;
}

function PassStopButton({ job, stopNumber }) {
  const { t } = useTranslation("providerJob");
  return (
    <Button
      label={t("stops.done", { number: stopNumber })}
      onPress={() => setPassedStopCount(job.id, stopNumber)}
    />
  );
}
